"""A task as an assistant reads it: with names in place of ids, and local times."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, Text, any_, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from sunup.assistants.tools.caller import Caller
from sunup.core.schemas import ApiModel
from sunup.projects.models import ProjectRow
from sunup.sync.visibility import is_task_visible
from sunup.tags.models import TagRow
from sunup.tasks.models import RESPONSIBLE_USER_ID, TaskRow, TaskTagsRow
from sunup.tasks.schemas import TaskSource, TaskStatus
from sunup.users.models import UserRow

NOTES_PREVIEW_LENGTH = 300


class TaskSummary(ApiModel):
    id: UUID
    title: str
    notes: str | None
    notes_truncated: bool = Field(
        description="If true, call find_tasks with taskId to read the whole notes."
    )
    status: TaskStatus
    scheduled_date: date | None = Field(
        description="Null with status 'scheduled' means someday. An open task with a "
        "past date is carried over to today."
    )
    reminder_at: datetime | None
    project: str | None
    tags: list[str]
    responsible_member: str | None = Field(
        description="Who is to do a shared project's task. Null means the user."
    )
    source: TaskSource
    created_date: date


def select_tag_names(user_id: UUID) -> ColumnElement[Sequence[str]]:
    names = (
        select(TagRow.name)
        .join(TaskTagsRow, TagRow.id == any_(TaskTagsRow.tag_ids))
        .where(TaskTagsRow.task_id == TaskRow.id, TaskTagsRow.user_id == user_id)
        .order_by(TagRow.name_key)
    )
    return func.array(names.scalar_subquery(), type_=ARRAY(Text))


def load_task_summaries(
    session: Session,
    caller: Caller,
    task_ids: Sequence[UUID],
    max_notes_length: int = NOTES_PREVIEW_LENGTH,
) -> list[TaskSummary]:
    """Return the visible tasks among `task_ids`, in that order."""
    rows = session.execute(
        select(
            TaskRow,
            ProjectRow.name,
            select_tag_names(caller.user_id),
            UserRow.display_name,
        )
        .outerjoin(ProjectRow, ProjectRow.id == TaskRow.project_id)
        .outerjoin(
            UserRow, UserRow.id == func.nullif(RESPONSIBLE_USER_ID, caller.user_id)
        )
        .where(TaskRow.id.in_(task_ids), is_task_visible(caller.user_id))
    )
    summaries = {
        task.id: TaskSummary(
            id=task.id,
            title=task.title,
            notes=task.notes[:max_notes_length] if task.notes else None,
            notes_truncated=len(task.notes or "") > max_notes_length,
            status=task.status,
            scheduled_date=task.scheduled_date,
            reminder_at=caller.to_local_time(task.reminder_at),
            project=project_name,
            tags=list(tag_names),
            responsible_member=other_member_name,
            source=task.source,
            created_date=task.created_at.astimezone(caller.timezone).date(),
        )
        for task, project_name, tag_names, other_member_name in rows
    }
    return [summaries[task_id] for task_id in task_ids if task_id in summaries]
