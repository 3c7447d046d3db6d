"""Task writes that the server originates: inbound mail, MCP tools, sharing and jobs."""

from datetime import date
from typing import TypedDict
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, delete, func, update

from sunup.core.clock import to_epoch_ms
from sunup.core.models import get_table
from sunup.sync.merge import Edit
from sunup.sync.transaction import WriteTransaction
from sunup.sync.visibility import is_task_visible
from sunup.tasks.batch import open_task_batch
from sunup.tasks.changes import record_bulk_change
from sunup.tasks.models import TaskRow
from sunup.tasks.mutations import apply_task_create, apply_task_update
from sunup.tasks.record import TaskRecord
from sunup.tasks.schemas import TaskFields, TaskStatus


class TaskOverwrite(TypedDict, total=False):
    owner_id: UUID
    project_id: None
    assignee_id: None
    assigned_by_id: None
    status: TaskStatus
    scheduled_date: date | None


def create_task(transaction: WriteTransaction, fields: TaskFields) -> TaskRecord:
    """Create a task as a mutation would. The caller has validated `fields`."""
    edit = Edit(uuid4(), transaction.now, fields)
    with open_task_batch(transaction, [edit.target_id]) as batch:
        return apply_task_create(batch, edit)


def update_task(
    transaction: WriteTransaction, task_id: UUID, fields: TaskFields
) -> TaskRecord:
    """Update a task as a mutation would. The caller has validated `fields`."""
    with open_task_batch(transaction, [task_id]) as batch:
        return apply_task_update(batch, Edit(task_id, transaction.now, fields))


def overwrite_tasks(
    transaction: WriteTransaction, condition: ColumnElement[bool], values: TaskOverwrite
) -> None:
    """Set `values` on the actor's visible tasks that match, ignoring timestamps.

    Changes are recorded for the current members, so call it before removing one.
    """
    if "assignee_id" in values:
        values = values | {"assigned_by_id": None}
    condition = and_(condition, is_task_visible(transaction.actor_id))
    record_bulk_change(transaction, condition)
    timestamps = dict.fromkeys(values, to_epoch_ms(transaction.now))
    transaction.session.execute(
        update(get_table(TaskRow))
        .where(condition)
        .values(
            **values,
            updated_at=func.greatest(TaskRow.updated_at, transaction.now),
            field_timestamps=TaskRow.field_timestamps.concat(timestamps),
        )
    )


def delete_tasks(transaction: WriteTransaction, condition: ColumnElement[bool]) -> None:
    """Delete the actor's visible tasks that match `condition`."""
    condition = and_(condition, is_task_visible(transaction.actor_id))
    record_bulk_change(transaction, condition)
    transaction.session.execute(delete(get_table(TaskRow)).where(condition))
