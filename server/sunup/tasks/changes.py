"""Records the changes and commit events that a write to tasks causes."""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from sunup.projects.access import ProjectAccess, load_accessible_projects
from sunup.sync.events import HandOff
from sunup.sync.models import EntityType
from sunup.sync.transaction import WriteTransaction
from sunup.tasks.models import TaskRow
from sunup.tasks.record import TaskRecord
from sunup.tasks.schemas import OPEN_STATUSES


def get_reader_ids(
    task: TaskRecord, projects: Mapping[UUID, ProjectAccess]
) -> Collection[UUID]:
    """Return the users for whom `is_task_visible` holds."""
    return (
        [task.owner_id]
        if task.project_id is None
        else projects[task.project_id].member_ids
    )


def get_schedule_key(task: TaskRecord | None) -> object:
    """Return the values that a device's notifications and widget depend on."""
    if task is None or task.status not in OPEN_STATUSES:
        return None
    if task.reminder_at is None and task.scheduled_date is None:
        return None
    return task.responsible_user_id, task.title, task.reminder_at, task.scheduled_date


def record_task_change(
    transaction: WriteTransaction,
    before: TaskRecord | None,
    after: TaskRecord | None,
    projects: Mapping[UUID, ProjectAccess],
) -> None:
    """`before` is None for a created task, and `after` is None for a deleted one."""
    is_schedule_changed = get_schedule_key(before) != get_schedule_key(after)
    for task in filter(None, (before, after)):
        transaction.record_changes(
            EntityType.TASK, [task.id], get_reader_ids(task, projects)
        )
        if is_schedule_changed:
            transaction.events.schedule_changed_user_ids.add(task.responsible_user_id)

    previous_user_id = before.responsible_user_id if before else None
    if after and after.assignee_id not in (
        None,
        previous_user_id,
        transaction.actor_id,
    ):
        transaction.events.hand_offs.append(
            HandOff(after.id, after.responsible_user_id)
        )


def record_bulk_change(
    transaction: WriteTransaction, condition: ColumnElement[bool]
) -> None:
    """Call it before a statement that changes visible tasks and adds no reader."""
    projects = load_accessible_projects(transaction.session, transaction.actor_id)
    groups = transaction.session.execute(
        select(TaskRow.project_id, func.bool_or(TaskRow.status.in_(OPEN_STATUSES)))
        .where(condition)
        .group_by(TaskRow.project_id)
    )
    for project_id, has_open_task in groups:
        reader_ids = (
            projects[project_id].member_ids if project_id else {transaction.actor_id}
        )
        task_ids = select(TaskRow.id).where(condition, TaskRow.project_id == project_id)
        transaction.record_selected_changes(EntityType.TASK, task_ids, reader_ids)
        if has_open_task:
            transaction.events.schedule_changed_user_ids |= reader_ids
