from datetime import timedelta

from sunup.jobs.definition import JobDefinition
from sunup.push.jobs import send_due_pushes
from sunup.reminders.scan import queue_due_reminders, queue_due_summaries
from sunup.services import Services

# A scan replaces ETA tasks, which repeat on Redis beyond its visibility timeout.
SCAN_INTERVAL = timedelta(seconds=2)


def scan_reminders(services: Services) -> None:
    """Queue the due reminders and summaries, then send the due pushes of every kind."""
    now = services.clock.now()
    with services.database.begin_transaction() as session:
        queue_due_reminders(session, now)
        queue_due_summaries(session, now)
    send_due_pushes(services)


REMINDER_JOBS = (JobDefinition(scan_reminders, schedule=SCAN_INTERVAL),)
