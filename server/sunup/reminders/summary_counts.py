from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import Date, Uuid, column, func, or_, select, true, values
from sqlalchemy.orm import Session

from sunup.tasks.models import RESPONSIBLE_USER_ID, TaskRow
from sunup.tasks.schemas import TaskStatus


@dataclass(frozen=True)
class SummaryCounts:
    today_count: int
    inbox_count: int


def count_summary_tasks(
    session: Session, local_dates_by_user: Mapping[UUID, date]
) -> dict[UUID, SummaryCounts]:
    """Count each user's Today, with its carried-over tasks, and Inbox."""
    if not local_dates_by_user:
        return {}
    days = values(
        column("user_id", Uuid), column("local_date", Date), name="days"
    ).data(list(local_dates_by_user.items()))
    today_count = func.count().filter(
        TaskRow.status == TaskStatus.SCHEDULED,
        TaskRow.scheduled_date <= days.c.local_date,
    )
    inbox_count = func.count().filter(TaskRow.status == TaskStatus.INBOX)
    counts = (
        select(today_count.label("today_count"), inbox_count.label("inbox_count"))
        .where(
            days.c.user_id == RESPONSIBLE_USER_ID,
            # Implied by the condition above, but only these columns have indexes.
            or_(
                TaskRow.owner_id == days.c.user_id,
                TaskRow.assignee_id == days.c.user_id,
            ),
        )
        .lateral()
    )
    rows = session.execute(
        select(days.c.user_id, counts).join_from(days, counts, true())
    )
    return {
        row.user_id: SummaryCounts(row.today_count, row.inbox_count) for row in rows
    }
