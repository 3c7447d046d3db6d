from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from sunup.core.schemas import MUTATION_FIELDS_CONFIG, ApiModel, Instant

MAX_DURATION_SEC = 24 * 60 * 60
MAX_COMPLETED_FOCUS_COUNT = 1_000_000


class FocusPhase(StrEnum):
    FOCUS = "focus"
    SHORT_BREAK = "shortBreak"
    LONG_BREAK = "longBreak"


class FocusState(StrEnum):
    RUNNING = "running"
    PAUSED = "paused"
    FINISHED = "finished"
    STOPPED = "stopped"


class FocusSession(ApiModel):
    id: UUID
    user_id: UUID
    task_id: UUID | None
    device_id: UUID
    phase: FocusPhase
    state: FocusState
    started_at: Instant
    duration_sec: int
    ends_at: Instant | None
    remaining_sec: int
    completed_focus_count: int
    updated_at: Instant


@with_config(MUTATION_FIELDS_CONFIG)
class FocusSessionFields(TypedDict, total=False):
    task_id: UUID | None
    device_id: UUID
    phase: FocusPhase
    state: FocusState
    started_at: Instant
    duration_sec: Annotated[int, Field(ge=1, le=MAX_DURATION_SEC)]
    ends_at: Instant | None
    remaining_sec: Annotated[int, Field(ge=0, le=MAX_DURATION_SEC)]
    completed_focus_count: Annotated[int, Field(ge=0, le=MAX_COMPLETED_FOCUS_COUNT)]
