from contextlib import suppress
from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import select

from sunup.core.errors import UnauthorizedError
from sunup.jobs.definition import JobDefinition
from sunup.services import Services
from sunup.sync.transaction import begin_write
from sunup.tasks.models import TaskRow
from sunup.tasks.schemas import TaskStatus
from sunup.tasks.service import delete_tasks

DROPPED_TASK_RETENTION = timedelta(days=30)


def purge_dropped_tasks(services: Services) -> None:
    cutoff = services.clock.now() - DROPPED_TASK_RETENTION
    is_expired = (TaskRow.status == TaskStatus.DROPPED) & (TaskRow.dropped_at < cutoff)
    with services.database.open_read_session() as session:
        owner_ids = session.scalars(
            select(TaskRow.owner_id).where(is_expired).distinct()
        ).all()
    for owner_id in owner_ids:
        # UnauthorizedError means that the owner has deleted the account since.
        with (
            suppress(UnauthorizedError),
            begin_write(services, owner_id) as transaction,
        ):
            delete_tasks(transaction, is_expired)


TASK_JOBS = (JobDefinition(purge_dropped_tasks, schedule=crontab(minute="49")),)
