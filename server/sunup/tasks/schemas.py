from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, FiniteFloat, StringConstraints, with_config
from typing_extensions import TypedDict

from sunup.core.schemas import (
    MUTATION_FIELDS_CONFIG,
    ApiModel,
    CalendarDate,
    Instant,
    StorableText,
)

MAX_TITLE_LENGTH = 500
MAX_NOTES_LENGTH = 20_000
MAX_TAGS_PER_TASK = 500

TaskTitle = Annotated[
    StorableText,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TITLE_LENGTH),
]
TaskNotes = Annotated[StorableText, StringConstraints(max_length=MAX_NOTES_LENGTH)]


class TaskStatus(StrEnum):
    INBOX = "inbox"
    SCHEDULED = "scheduled"
    DONE = "done"
    DROPPED = "dropped"


OPEN_STATUSES = (TaskStatus.INBOX, TaskStatus.SCHEDULED)


class TaskSource(StrEnum):
    TYPED = "typed"
    VOICE = "voice"
    EMAIL = "email"
    ASSISTANT = "assistant"


class Task(ApiModel):
    id: UUID
    owner_id: UUID
    project_id: UUID | None
    title: str
    notes: str | None
    tag_ids: list[UUID]
    status: TaskStatus
    scheduled_date: CalendarDate | None
    reminder_at: Instant | None
    assignee_id: UUID | None
    assigned_by_id: UUID | None
    source: TaskSource
    sort_index: float
    created_at: Instant
    updated_at: Instant
    completed_at: Instant | None
    dropped_at: Instant | None


@with_config(MUTATION_FIELDS_CONFIG)
class TaskFields(TypedDict, total=False):
    title: TaskTitle
    notes: TaskNotes | None
    project_id: UUID | None
    tag_ids: Annotated[list[UUID], Field(max_length=MAX_TAGS_PER_TASK)]
    status: TaskStatus
    # With `status`, restores an earlier `completed_at` or `dropped_at` in an undo.
    closed_at: Instant | None
    scheduled_date: CalendarDate | None
    reminder_at: Instant | None
    assignee_id: UUID | None
    source: TaskSource
    sort_index: FiniteFloat
