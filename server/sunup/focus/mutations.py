from uuid import UUID

from sqlalchemy import select

from sunup.core.errors import NotFoundError
from sunup.focus.models import FocusSessionRow
from sunup.focus.schemas import FocusSessionFields, FocusState
from sunup.sync.merge import Edit, merge_fields, require_fields, select_winning_fields
from sunup.sync.models import EntityType
from sunup.sync.transaction import WriteTransaction
from sunup.sync.visibility import is_focus_session_visible

ACTIVE_STATES = (FocusState.RUNNING, FocusState.PAUSED)


def apply_focus_create(
    transaction: WriteTransaction, edit: Edit[FocusSessionFields]
) -> None:
    require_fields(edit, "device_id", "phase", "state", "started_at", "duration_sec")
    if transaction.session.get(FocusSessionRow, edit.target_id):
        get_focus_session(transaction, edit.target_id)
        return
    focus_session = FocusSessionRow(
        id=edit.target_id,
        user_id=transaction.actor_id,
        remaining_sec=edit.fields["duration_sec"],
        completed_focus_count=0,
        updated_at=edit.updated_at,
        field_timestamps={},
    )
    merge_focus_edit(transaction, focus_session, edit)


def apply_focus_update(
    transaction: WriteTransaction, edit: Edit[FocusSessionFields]
) -> None:
    merge_focus_edit(transaction, get_focus_session(transaction, edit.target_id), edit)


def get_focus_session(
    transaction: WriteTransaction, focus_session_id: UUID
) -> FocusSessionRow:
    focus_session = transaction.session.scalar(
        select(FocusSessionRow).where(
            FocusSessionRow.id == focus_session_id,
            is_focus_session_visible(transaction.actor_id),
        )
    )
    if focus_session is None:
        raise NotFoundError(f"focus session {focus_session_id} not found")
    return focus_session


def merge_focus_edit(
    transaction: WriteTransaction,
    focus_session: FocusSessionRow,
    edit: Edit[FocusSessionFields],
) -> None:
    merge_fields(
        focus_session, select_winning_fields(focus_session, edit), edit.updated_at
    )
    transaction.session.add(focus_session)
    transaction.record_private_change(EntityType.FOCUS_SESSION, focus_session.id)
    transaction.events.focus_changed = True
    stop_superseded_sessions(transaction, edited_id=focus_session.id)


def stop_superseded_sessions(transaction: WriteTransaction, edited_id: UUID) -> None:
    """Only the session that started last may be active. `edited_id` wins a tie."""
    own_sessions = select(FocusSessionRow).where(
        is_focus_session_visible(transaction.actor_id)
    )
    latest_session = transaction.session.scalars(
        own_sessions.order_by(
            FocusSessionRow.started_at.desc(), (FocusSessionRow.id == edited_id).desc()
        ).limit(1)
    ).one()
    superseded_sessions = transaction.session.scalars(
        own_sessions.where(
            FocusSessionRow.state.in_(ACTIVE_STATES),
            FocusSessionRow.id != latest_session.id,
        )
    )
    for focus_session in superseded_sessions:
        focus_session.state = FocusState.STOPPED
        focus_session.ends_at = None
        transaction.record_private_change(EntityType.FOCUS_SESSION, focus_session.id)
