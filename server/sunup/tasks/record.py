from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID

from sunup.tasks.schemas import TaskSource, TaskStatus


@dataclass(kw_only=True)
class TaskRecord:
    """A row of the tasks table, without the cost of ORM instrumentation."""

    id: UUID
    owner_id: UUID
    project_id: UUID | None = None
    assignee_id: UUID | None = None
    assigned_by_id: UUID | None = None
    title: str
    notes: str | None = None
    status: TaskStatus = TaskStatus.INBOX
    scheduled_date: date | None = None
    reminder_at: datetime | None = None
    source: TaskSource = TaskSource.TYPED
    sort_index: float
    created_at: datetime
    updated_at: datetime
    completed_at: datetime | None = None
    dropped_at: datetime | None = None
    field_timestamps: dict[str, int] = field(default_factory=dict)

    @property
    def responsible_user_id(self) -> UUID:
        return self.assignee_id or self.owner_id


@dataclass(frozen=True)
class TaskTagsRecord:
    """A row of the task_tags table."""

    task_id: UUID
    user_id: UUID
    tag_ids: list[UUID]
    updated_at: datetime
