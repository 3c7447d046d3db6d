"""The list of jobs, and the Celery application of the worker and beat processes."""

from datetime import timedelta

from celery import Celery

from sunup.auth.jobs import AUTH_JOBS
from sunup.identities.jobs import IDENTITY_JOBS
from sunup.inbound_mail.jobs import INBOUND_MAIL_JOBS
from sunup.jobs.definition import JobDefinition
from sunup.jobs.queue import create_celery_client, get_job_name
from sunup.mail.jobs import MAIL_JOBS
from sunup.push.jobs import PUSH_JOBS
from sunup.reminders.jobs import REMINDER_JOBS
from sunup.services import Services
from sunup.sharing.jobs import SHARING_JOBS
from sunup.sync.jobs import SYNC_JOBS
from sunup.tasks.jobs import TASK_JOBS

WORKER_THREAD_COUNT = 4

JOBS = (
    *AUTH_JOBS,
    *IDENTITY_JOBS,
    *INBOUND_MAIL_JOBS,
    *MAIL_JOBS,
    *PUSH_JOBS,
    *REMINDER_JOBS,
    *SHARING_JOBS,
    *SYNC_JOBS,
    *TASK_JOBS,
)


def create_celery_app(services: Services) -> Celery:
    celery = create_celery_client(services.settings)
    celery.conf.update(
        # The schedule is fixed in code, so beat needs no state file.
        beat_scheduler="celery.beat:Scheduler",
        broker_connection_max_retries=None,
        # Redis delivers the job of a killed worker again after its visibility timeout.
        task_acks_late=True,
        # Jobs wait on I/O, and threads can share the connection pools of `services`.
        worker_pool="threads",
        worker_concurrency=WORKER_THREAD_COUNT,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_prefetch_multiplier=1,
    )
    for definition in JOBS:
        register_job(celery, services, definition)
    return celery


def register_job(celery: Celery, services: Services, definition: JobDefinition) -> None:
    name = get_job_name(definition.function)

    @celery.task(
        name=name,
        shared=False,
        autoretry_for=definition.retry_on,
        max_retries=definition.max_retries,
        retry_backoff=True,
    )
    def run_job(*args: object, **kwargs: object) -> None:
        definition.function(services, *args, **kwargs)

    schedule = definition.schedule
    if schedule is not None:
        # Runs that were queued while no worker was up expire, as the next run does
        # their work.
        expires_sec = (
            10 * schedule.total_seconds() if isinstance(schedule, timedelta) else None
        )
        celery.conf.beat_schedule[name] = {
            "task": name,
            "schedule": schedule,
            "options": {"expires": expires_sec},
        }
