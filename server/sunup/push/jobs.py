from datetime import timedelta

from celery.schedules import crontab

from sunup.jobs.definition import JobDefinition
from sunup.jobs.retention import delete_old_rows
from sunup.push.leases import claim_deliveries
from sunup.push.models import PushDeliveryRow
from sunup.push.sender import attempt_deliveries
from sunup.services import Services

BATCH_SIZE = 500
# One date's summary key can recur for 50 hours, across timezones and summary times.
DELIVERY_RETENTION = timedelta(days=3)


def send_due_pushes(services: Services) -> None:
    with services.database.begin_transaction() as session:
        deliveries = claim_deliveries(session, services.clock.now(), BATCH_SIZE)
        if len(deliveries) == BATCH_SIZE:
            # Another worker takes the next batch while this one sends. A failure to
            # enqueue rolls the claims back.
            services.job_queue.enqueue_job(send_due_pushes)
    if deliveries:
        attempt_deliveries(services, deliveries)


def delete_old_deliveries(services: Services) -> None:
    delete_old_rows(services, PushDeliveryRow.occurred_at, DELIVERY_RETENTION)


PUSH_JOBS = (
    JobDefinition(send_due_pushes),
    JobDefinition(delete_old_deliveries, schedule=crontab(minute="43")),
)
