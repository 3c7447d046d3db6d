from dataclasses import dataclass
from datetime import timedelta

from celery.schedules import crontab

from sunup.jobs.queue import Job


@dataclass(frozen=True)
class JobDefinition:
    function: Job[...]
    # A timedelta restarts with the beat process, so use a crontab for anything over a
    # minute.
    schedule: timedelta | crontab | None = None
    # These exceptions cause a retry with exponential backoff.
    retry_on: tuple[type[Exception], ...] = ()
    max_retries: int = 0
