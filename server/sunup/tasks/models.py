from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sunup.core.models import Base, UserForeignKey, build_sparse_index
from sunup.tasks.schemas import TaskSource, TaskStatus


class TaskRow(Base):
    """Invariant: in a project, the task's owner and assignee are members."""

    __tablename__ = "tasks"
    __table_args__ = (
        build_sparse_index("project_id"),
        build_sparse_index("assignee_id"),
        build_sparse_index("assigned_by_id"),
        build_sparse_index("reminder_at"),
        build_sparse_index("dropped_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UserForeignKey] = mapped_column(index=True)
    # These foreign keys have no ON DELETE action, which would bypass the change log.
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id"))
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    assigned_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    notes: Mapped[str | None]
    status: Mapped[TaskStatus]
    scheduled_date: Mapped[date | None]
    reminder_at: Mapped[datetime | None]
    source: Mapped[TaskSource]
    sort_index: Mapped[float]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
    dropped_at: Mapped[datetime | None]
    field_timestamps: Mapped[dict[str, int]] = mapped_column(JSONB)


# The user whose Inbox, Today and reminders include the task.
RESPONSIBLE_USER_ID = func.coalesce(TaskRow.assignee_id, TaskRow.owner_id)


class TaskTagsRow(Base):
    """One user's `tagIds` for one task. Tags are private to each member."""

    __tablename__ = "task_tags"

    task_id: Mapped[UUID] = mapped_column(
        ForeignKey("tasks.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True, index=True)
    tag_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    updated_at: Mapped[datetime]
