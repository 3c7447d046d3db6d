from datetime import datetime, timedelta

from sunup.focus.models import FocusSessionRow
from sunup.focus.schemas import FocusPhase, FocusState
from sunup.push.payloads import ActivityContentState, ActivityPayload


def build_activity_payload(
    focus_session: FocusSessionRow | None, now: datetime
) -> ActivityPayload | None:
    if focus_session is None:
        return None
    is_stopped = focus_session.state is FocusState.STOPPED
    remaining_time = timedelta(seconds=focus_session.remaining_sec)
    end_epoch_sec = int((focus_session.ends_at or now + remaining_time).timestamp())
    return ActivityPayload(
        event="end" if is_stopped else "update",
        timestamp_epoch_sec=int(now.timestamp()),
        content_state=ActivityContentState(
            phase=focus_session.phase,
            # The activity has no stopped state, and ignores a push it cannot decode.
            state=FocusState.FINISHED if is_stopped else focus_session.state,
            start_epoch_sec=end_epoch_sec - focus_session.duration_sec,
            end_epoch_sec=end_epoch_sec,
            remaining_sec=focus_session.remaining_sec,
            duration_sec=focus_session.duration_sec,
            block_number=get_block_number(focus_session),
        ),
    )


def get_block_number(focus_session: FocusSessionRow) -> int:
    """Return the number of the block in progress, or else of the last completed one."""
    is_focus = focus_session.phase is FocusPhase.FOCUS
    if is_focus and focus_session.state is not FocusState.FINISHED:
        return focus_session.completed_focus_count + 1
    return max(1, focus_session.completed_focus_count)
