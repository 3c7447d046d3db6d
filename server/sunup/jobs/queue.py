"""A job is a module-level function whose first parameter is `Services`."""

from abc import ABC, abstractmethod
from collections.abc import Callable, Mapping, Sequence
from datetime import timedelta
from typing import TYPE_CHECKING, Concatenate, ParamSpec

from celery import Celery

from sunup.settings import Settings

if TYPE_CHECKING:
    from sunup.services import Services

BROKER_TIMEOUT_SEC = 5

P = ParamSpec("P")
Job = Callable[Concatenate["Services", P], object]


def get_job_name(job: Job[...]) -> str:
    return f"{job.__module__}.{job.__name__}"


class JobQueue(ABC):
    """Arguments are JSON values, UUIDs or datetimes. Redis holds them unencrypted."""

    def enqueue_job(self, job: Job[P], *args: P.args, **kwargs: P.kwargs) -> None:
        self.send_job(job, args, kwargs, delay=None)

    def enqueue_delayed_job(
        self, delay: timedelta, job: Job[P], *args: P.args, **kwargs: P.kwargs
    ) -> None:
        """A `delay` near Redis's one-hour visibility timeout makes the job repeat."""
        self.send_job(job, args, kwargs, delay)

    @abstractmethod
    def send_job(
        self,
        job: Job[...],
        args: Sequence[object],
        kwargs: Mapping[str, object],
        delay: timedelta | None,
    ) -> None: ...


class CeleryJobQueue(JobQueue):
    def __init__(self, celery: Celery) -> None:
        self._celery = celery

    def send_job(
        self,
        job: Job[...],
        args: Sequence[object],
        kwargs: Mapping[str, object],
        delay: timedelta | None,
    ) -> None:
        self._celery.send_task(
            get_job_name(job),
            args,
            dict(kwargs),
            countdown=delay.total_seconds() if delay else None,
            # Celery logs these in place of the arguments.
            argsrepr="(redacted)",
            kwargsrepr="(redacted)",
        )


def create_celery_client(settings: Settings) -> Celery:
    celery = Celery("sunup", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_timeout": BROKER_TIMEOUT_SEC,
            "socket_connect_timeout": BROKER_TIMEOUT_SEC,
            # A request fails at once while Redis is down.
            "max_retries": 0,
        },
        task_publish_retry=False,
        task_ignore_result=True,
    )
    return celery
