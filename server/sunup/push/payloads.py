"""What a push tells the app."""

from enum import StrEnum
from typing import Literal
from uuid import UUID

from sunup.core.schemas import ApiModel
from sunup.focus.schemas import FocusPhase, FocusState


class PushKind(StrEnum):
    REMINDER = "reminder"
    SUMMARY = "summary"
    HAND_OFF = "handOff"
    PROJECT_DELETED = "projectDeleted"
    SYNC = "sync"
    LIVE_ACTIVITY = "liveActivity"


class SyncPayload(ApiModel):
    """Asks a phone to sync in the background."""

    type: Literal["sync"] = "sync"


class AlertPayload(ApiModel):
    """A visible notification. It holds user text, so transports encrypt it."""

    type: Literal["alert"] = "alert"
    kind: PushKind
    notification_id: str
    occurrence_key: str
    title: str
    body: str
    task_id: UUID | None


class ActivityContentState(ApiModel):
    """The `ContentState` of the iOS app's Live Activity. It holds no user text."""

    phase: FocusPhase
    state: FocusState
    start_epoch_sec: int
    end_epoch_sec: int
    remaining_sec: int
    duration_sec: int
    block_number: int


class ActivityPayload(ApiModel):
    type: Literal["liveActivity"] = "liveActivity"
    event: Literal["update", "end"]
    content_state: ActivityContentState
    # ActivityKit ignores a push that is older than the last one it applied.
    timestamp_epoch_sec: int


PushPayload = SyncPayload | AlertPayload | ActivityPayload
