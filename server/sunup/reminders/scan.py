"""Finds due reminders and summaries. Both scans read an index range, not a table."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    DateTime,
    Text,
    Uuid,
    cast,
    column,
    extract,
    func,
    select,
    values,
)
from sqlalchemy.orm import Session

from sunup.push.outbox import PUSH_TTL, queue_alerts
from sunup.push.payloads import PushKind
from sunup.reminders.models import SummaryScheduleRow
from sunup.reminders.summary_schedule import (
    get_nearby_summary_instants,
    get_next_summary_instant,
)
from sunup.tasks.models import RESPONSIBLE_USER_ID, TaskRow
from sunup.tasks.schemas import OPEN_STATUSES
from sunup.users.models import UserRow

MAX_SUMMARIES_PER_SCAN = 5000

# The app builds the same key: `<task id>:<reminderAt in whole epoch seconds>`.
REMINDER_OCCURRENCE_KEY = func.concat(
    TaskRow.id, ":", cast(func.floor(extract("epoch", TaskRow.reminder_at)), BigInteger)
)


def build_summary_key(local_date: date) -> str:
    return f"summary:{local_date}"


def queue_due_reminders(session: Session, now: datetime) -> None:
    """Cover the whole TTL, for reminders that were synced late or due in an outage."""
    occurrences = select(
        RESPONSIBLE_USER_ID.label("user_id"),
        REMINDER_OCCURRENCE_KEY.label("occurrence_key"),
        TaskRow.reminder_at.label("occurred_at"),
        TaskRow.id.label("task_id"),
    ).where(
        TaskRow.reminder_at.between(now - PUSH_TTL, now),
        TaskRow.status.in_(OPEN_STATUSES),
    )
    queue_alerts(session, PushKind.REMINDER, occurrences)


def queue_due_summaries(session: Session, now: datetime) -> None:
    due_schedules = session.execute(
        select(SummaryScheduleRow, UserRow)
        .join_from(SummaryScheduleRow, UserRow)
        .where(SummaryScheduleRow.due_at <= now)
        .order_by(SummaryScheduleRow.due_at)
        .limit(MAX_SUMMARIES_PER_SCAN)
        .with_for_update(of=SummaryScheduleRow, skip_locked=True)
    )
    rows: list[tuple[UUID, str, datetime]] = []
    for schedule, user in due_schedules:
        rows.extend(
            (user.id, build_summary_key(local_date), instant)
            for local_date, instant in get_nearby_summary_instants(user, now).items()
            if user.summary_enabled and now - PUSH_TTL < instant <= now
        )
        schedule.due_at = get_next_summary_instant(user, now)

    if rows:
        occurrences = values(
            column("user_id", Uuid),
            column("occurrence_key", Text),
            column("occurred_at", DateTime(timezone=True)),
            name="summaries",
        ).data(rows)
        queue_alerts(session, PushKind.SUMMARY, select(occurrences))
