"""Queues pushes as rows of push_deliveries, one for each device."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, literal, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session

from sunup.auth.models import SessionRow
from sunup.devices.models import DeviceRow
from sunup.devices.schemas import DevicePlatform
from sunup.push.models import PushDeliveryRow
from sunup.push.payloads import PushKind
from sunup.sync.events import DeletedProject, HandOff
from sunup.users.models import UserRow

PUSH_TTL = timedelta(hours=1)
# Changes within this time of the first one share a sync push.
SYNC_DEBOUNCE_DELAY = timedelta(seconds=10)


def queue_alerts(
    session: Session, kind: PushKind, occurrences: Select[*tuple[object, ...]]
) -> None:
    """Queue each occurrence once for each device that was signed in at its time.

    `occurrences` selects user_id, occurrence_key, occurred_at, and task_id or
    project_name where `kind` needs one.
    """
    occurrence = occurrences.subquery()
    deliveries = (
        select(
            DeviceRow.id.label("device_id"),
            literal(kind.value).label("kind"),
            occurrence.c.occurred_at.label("next_attempt_at"),
            *(column for column in occurrence.c if column.name != "user_id"),
        )
        .join_from(occurrence, DeviceRow, DeviceRow.user_id == occurrence.c.user_id)
        .join(SessionRow, SessionRow.id == DeviceRow.session_id)
        .where(
            DeviceRow.push_token.is_not(None),
            occurrence.c.occurred_at.between(
                SessionRow.created_at, SessionRow.expires_at
            ),
        )
    )
    session.execute(build_delivery_insert(deliveries).on_conflict_do_nothing())


def queue_hand_off_alert(session: Session, hand_off: HandOff, now: datetime) -> None:
    occurrence_key = f"{PushKind.HAND_OFF}:{hand_off.task_id}:{int(now.timestamp())}"
    occurrence = select(
        literal(hand_off.assignee_id).label("user_id"),
        literal(occurrence_key).label("occurrence_key"),
        literal(now).label("occurred_at"),
        literal(hand_off.task_id).label("task_id"),
    )
    queue_alerts(session, PushKind.HAND_OFF, occurrence)


def queue_project_deleted_alerts(
    session: Session, project: DeletedProject, now: datetime
) -> None:
    occurrence_key = f"{PushKind.PROJECT_DELETED}:{project.project_id}"
    occurrences = select(
        UserRow.id.label("user_id"),
        literal(occurrence_key).label("occurrence_key"),
        literal(now).label("occurred_at"),
        literal(project.name).label("project_name"),
    ).where(UserRow.id.in_(project.member_ids))
    queue_alerts(session, PushKind.PROJECT_DELETED, occurrences)


def queue_sync_pushes(
    session: Session,
    user_ids: Collection[UUID],
    excluded_session_id: UUID | None,
    now: datetime,
) -> None:
    queue_state_pushes(
        session,
        PushKind.SYNC,
        now + SYNC_DEBOUNCE_DELAY,
        DeviceRow.user_id.in_(user_ids),
        DeviceRow.session_id.is_distinct_from(excluded_session_id),
        DeviceRow.push_token.is_not(None),
        # A browser must show a notification for every push.
        DeviceRow.platform != DevicePlatform.WEB,
    )


def queue_activity_pushes(
    session: Session, user_id: UUID, excluded_session_id: UUID | None, now: datetime
) -> None:
    queue_state_pushes(
        session,
        PushKind.LIVE_ACTIVITY,
        now,
        DeviceRow.user_id == user_id,
        DeviceRow.session_id.is_distinct_from(excluded_session_id),
        DeviceRow.activity_push_token.is_not(None),
    )


def queue_state_pushes(
    session: Session,
    kind: PushKind,
    send_at: datetime,
    *device_conditions: ColumnElement[bool],
) -> None:
    """Queue a push of the latest state. A device has one reusable row for `kind`."""
    deliveries = select(
        DeviceRow.id.label("device_id"),
        literal(kind.value).label("occurrence_key"),
        literal(kind.value).label("kind"),
        literal(send_at).label("occurred_at"),
        literal(send_at).label("next_attempt_at"),
    ).where(*device_conditions)
    session.execute(
        build_delivery_insert(deliveries).on_conflict_do_update(
            index_elements=[PushDeliveryRow.device_id, PushDeliveryRow.occurrence_key],
            set_={
                "occurred_at": send_at,
                "next_attempt_at": send_at,
                "attempt_count": 0,
            },
            # A row that awaits its first attempt covers this change too.
            where=PushDeliveryRow.attempt_count > 0,
        )
    )


def build_delivery_insert(deliveries: Select[*tuple[object, ...]]) -> Insert:
    # The common order prevents a deadlock between concurrent inserts.
    return insert(PushDeliveryRow).from_select(
        deliveries.selected_columns.keys(),
        deliveries.order_by("device_id", "occurrence_key"),
    )
