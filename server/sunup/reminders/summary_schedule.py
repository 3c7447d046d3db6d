"""Turns a user's wall-clock summary time into instants."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sunup.reminders.models import SummaryScheduleRow
from sunup.users.models import UserRow


def get_nearby_summary_instants(user: UserRow, now: datetime) -> dict[date, datetime]:
    """Return the summary instants of the user's yesterday, today and tomorrow.

    As in the app, a time in a skipped daylight-saving hour moves forward by the gap,
    and a time in a repeated hour is its first occurrence.
    """
    timezone = ZoneInfo(user.timezone)
    summary_time = time.fromisoformat(user.summary_time)
    today = now.astimezone(timezone).date()
    local_dates = [today + timedelta(days=offset) for offset in (-1, 0, 1)]
    return {
        local_date: datetime.combine(local_date, summary_time, timezone).astimezone(UTC)
        for local_date in local_dates
    }


def get_next_summary_instant(user: UserRow, now: datetime) -> datetime:
    instants = get_nearby_summary_instants(user, now).values()
    return min(instant for instant in instants if instant > now)


def schedule_next_summary(session: Session, user: UserRow, now: datetime) -> None:
    due_at = get_next_summary_instant(user, now)
    session.execute(
        insert(SummaryScheduleRow)
        .values(user_id=user.id, due_at=due_at)
        .on_conflict_do_update(
            index_elements=[SummaryScheduleRow.user_id],
            set_={"due_at": due_at},
            # A summary that is already due stays until the scan has queued it.
            where=SummaryScheduleRow.due_at > now,
        )
    )
