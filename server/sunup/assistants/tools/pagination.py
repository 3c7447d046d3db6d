"""Keyset pagination, newest first. Edits between two pages skip and repeat no task."""

import re
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true, tuple_
from sqlalchemy.orm import Session

from sunup.core.clock import UNIX_EPOCH, to_epoch_ms
from sunup.core.errors import InvalidRequestError
from sunup.tasks.models import TaskRow

CURSOR_PATTERN = re.compile(r"(?P<epoch_ms>[0-9]{1,14})-(?P<task_id>[0-9a-f]{32})")


@dataclass(frozen=True)
class TaskPage:
    task_ids: list[UUID]
    total_count: int
    next_cursor: str | None


def format_page_cursor(created_at: datetime, task_id: UUID) -> str:
    return f"{to_epoch_ms(created_at)}-{task_id.hex}"


def parse_page_cursor(cursor: str) -> tuple[datetime, UUID]:
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None:
        raise InvalidRequestError("cursor: must be the nextCursor of a previous result")
    created_at = UNIX_EPOCH + timedelta(milliseconds=int(match["epoch_ms"]))
    return created_at, UUID(match["task_id"])


def load_task_page(
    session: Session, condition: ColumnElement[bool], limit: int, cursor: str | None
) -> TaskPage:
    # PostgreSQL evaluates a CTE that is used twice only once.
    matches = select(TaskRow.created_at, TaskRow.id).where(condition).cte()
    total = select(func.count().label("total_count")).select_from(matches).subquery()
    page = (
        select(matches)
        .where(tuple_(*matches.c) < parse_page_cursor(cursor) if cursor else true())
        .order_by(matches.c.created_at.desc(), matches.c.id.desc())
        # The extra row shows whether another page follows.
        .limit(limit + 1)
        .subquery()
    )
    # The outer join returns the count for an empty page too, in a row of nulls.
    rows = session.execute(
        select(total, page)
        .select_from(total.outerjoin(page, true()))
        .order_by(page.c.created_at.desc(), page.c.id.desc())
    ).all()
    keys = [(row.created_at, row.id) for row in rows[:limit] if row.id]
    return TaskPage(
        task_ids=[task_id for _, task_id in keys],
        total_count=rows[0].total_count,
        next_cursor=format_page_cursor(*keys[-1]) if len(rows) > limit else None,
    )
