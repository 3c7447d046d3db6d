"""Reads the current state of everything that a batch of deliveries refers to."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from sunup.devices.models import DeviceRow
from sunup.focus.models import FocusSessionRow
from sunup.projects.models import ProjectRow
from sunup.push.leases import Delivery
from sunup.push.payloads import PushKind
from sunup.reminders.scan import REMINDER_OCCURRENCE_KEY
from sunup.reminders.summary_counts import SummaryCounts, count_summary_tasks
from sunup.tasks.models import RESPONSIBLE_USER_ID, TaskRow
from sunup.tasks.schemas import OPEN_STATUSES
from sunup.users.models import UserRow


@dataclass(frozen=True)
class OpenTask:
    id: UUID
    title: str
    responsible_user_id: UUID
    reminder_key: str
    project_name: str | None
    assigner_name: str | None


@dataclass(frozen=True)
class Snapshot:
    """The state that decides whether one delivery is sent, and with what content."""

    delivery: Delivery
    device: DeviceRow
    user: UserRow
    # None unless the task is open and `user` is responsible for it.
    task: OpenTask | None
    summary_counts: SummaryCounts | None
    focus_session: FocusSessionRow | None


def load_snapshots(session: Session, deliveries: Sequence[Delivery]) -> list[Snapshot]:
    """Omit the deliveries whose device has signed out since the claim."""
    recipients = load_recipients(session, {item.device_id for item in deliveries})
    targets = [
        (delivery, *recipients[delivery.device_id])
        for delivery in deliveries
        if delivery.device_id in recipients
    ]
    tasks = load_open_tasks(
        session, {delivery.task_id for delivery in deliveries if delivery.task_id}
    )
    summary_dates = {
        user.id: delivery.occurred_at.astimezone(ZoneInfo(user.timezone)).date()
        for delivery, _, user in targets
        if delivery.kind is PushKind.SUMMARY
    }
    summary_counts = count_summary_tasks(session, summary_dates)
    focus_sessions = {
        user.id: find_latest_focus_session(session, user.id)
        for delivery, _, user in targets
        if delivery.kind is PushKind.LIVE_ACTIVITY
    }
    return [
        Snapshot(
            delivery,
            device,
            user,
            task=tasks.get((user.id, delivery.task_id)) if delivery.task_id else None,
            summary_counts=summary_counts.get(user.id),
            focus_session=focus_sessions.get(user.id),
        )
        for delivery, device, user in targets
    ]


def load_recipients(
    session: Session, device_ids: Collection[UUID]
) -> dict[UUID, tuple[DeviceRow, UserRow]]:
    rows = session.execute(
        select(DeviceRow, UserRow)
        .join_from(DeviceRow, UserRow)
        .where(DeviceRow.id.in_(device_ids))
    )
    return {device.id: (device, user) for device, user in rows}


def load_open_tasks(
    session: Session, task_ids: Collection[UUID]
) -> dict[tuple[UUID, UUID], OpenTask]:
    """Return the tasks by responsible user id and task id."""
    rows = session.execute(
        select(
            TaskRow.id,
            TaskRow.title,
            RESPONSIBLE_USER_ID.label("responsible_user_id"),
            REMINDER_OCCURRENCE_KEY.label("reminder_key"),
            ProjectRow.name.label("project_name"),
            UserRow.display_name.label("assigner_name"),
        )
        .outerjoin(ProjectRow, ProjectRow.id == TaskRow.project_id)
        .outerjoin(UserRow, UserRow.id == TaskRow.assigned_by_id)
        .where(TaskRow.id.in_(task_ids), TaskRow.status.in_(OPEN_STATUSES))
    )
    tasks = (OpenTask(**row) for row in rows.mappings())
    return {(task.responsible_user_id, task.id): task for task in tasks}


def find_latest_focus_session(
    session: Session, user_id: UUID
) -> FocusSessionRow | None:
    return session.scalar(
        select(FocusSessionRow)
        .where(FocusSessionRow.user_id == user_id)
        .order_by(FocusSessionRow.started_at.desc(), FocusSessionRow.updated_at.desc())
        .limit(1)
    )
