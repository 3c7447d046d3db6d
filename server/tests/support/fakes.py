import re
from datetime import UTC, datetime, timedelta

from kombu.utils import json as broker_json

from dev.mailbox.store import MessageStore
from sunup.jobs.queue import JobQueue
from sunup.jobs.worker import JOBS

# A Monday.
START_TIME = datetime(2027, 3, 1, 9, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.current_time = START_TIME

    def now(self):
        return self.current_time

    def advance_time(self, **duration):
        self.current_time += timedelta(**duration)


class FakeJobQueue(JobQueue):
    """Holds jobs until a test runs them. Arguments are serialised as for Redis."""

    def __init__(self, clock):
        self.services = None
        self.pending_jobs = []
        self._clock = clock

    def send_job(self, job, args, kwargs, delay):
        assert job in [definition.function for definition in JOBS], (
            f"{job} is not registered"
        )
        due_at = self._clock.now() + (delay or timedelta(0))
        self.pending_jobs.append((due_at, job, broker_json.dumps([args, kwargs])))

    def run_due_jobs(self):
        """Run the due jobs and those that they enqueue. Nothing is retried."""
        while due_jobs := [
            entry for entry in self.pending_jobs if entry[0] <= self._clock.now()
        ]:
            self.pending_jobs.remove(due_jobs[0])
            _, job, serialized_arguments = due_jobs[0]
            args, kwargs = broker_json.loads(serialized_arguments)
            job(self.services, *args, **kwargs)


class FakeMailbox:
    """A MailTransport. Reading it first runs the queued jobs, which send the mail."""

    def __init__(self, job_queue):
        self._job_queue = job_queue
        self._store = MessageStore()

    def send_message(self, message):
        self._store.add_message(message["To"], message.as_bytes())

    def list_messages(self, recipient=None):
        self._job_queue.run_due_jobs()
        return self._store.list_messages(recipient)

    def read_code(self, recipient):
        return re.search(r"\b\d{6}\b", self.list_messages(recipient)[0].text)[0]
