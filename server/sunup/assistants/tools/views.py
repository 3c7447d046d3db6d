"""The app's task lists, as SQL conditions."""

from typing import Literal

from sqlalchemy import ColumnElement, and_, true

from sunup.assistants.tools.caller import Caller
from sunup.tasks.models import RESPONSIBLE_USER_ID, TaskRow
from sunup.tasks.schemas import OPEN_STATUSES, TaskStatus

TaskView = Literal[
    "open", "inbox", "today", "upcoming", "someday", "done", "dropped", "all"
]


def is_in_view(view: TaskView, caller: Caller) -> ColumnElement[bool]:
    is_responsible = RESPONSIBLE_USER_ID == caller.user_id
    is_scheduled = and_(is_responsible, TaskRow.status == TaskStatus.SCHEDULED)
    conditions: dict[TaskView, ColumnElement[bool]] = {
        "open": TaskRow.status.in_(OPEN_STATUSES),
        "inbox": and_(is_responsible, TaskRow.status == TaskStatus.INBOX),
        "today": and_(is_scheduled, TaskRow.scheduled_date <= caller.today),
        "upcoming": and_(is_scheduled, TaskRow.scheduled_date > caller.today),
        "someday": and_(is_scheduled, TaskRow.scheduled_date.is_(None)),
        "done": TaskRow.status == TaskStatus.DONE,
        "dropped": TaskRow.status == TaskStatus.DROPPED,
        "all": true(),
    }
    return conditions[view]
