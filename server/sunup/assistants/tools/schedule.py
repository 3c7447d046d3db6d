"""The date and reminder parameters of `add_task` and `update_schedule`."""

from datetime import date, datetime, timedelta
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, WithJsonSchema

from sunup.assistants.tools.caller import Caller
from sunup.core.errors import InvalidRequestError
from sunup.core.schemas import MAX_INSTANT, CalendarDate, normalize_instant
from sunup.tasks.models import TaskRow
from sunup.tasks.schemas import TaskFields, TaskStatus

RelativeDay = Literal["today", "tomorrow", "someday"]


def require_time_of_day(value: object) -> object:
    """Stop Pydantic from reading a date as midnight, or a number as a timestamp."""
    if not isinstance(value, str) or ":" not in value:
        raise ValueError("must be a date with a time, such as 2030-01-31T09:00")
    return value


# The schema omits the date-time format, which would demand an offset.
LocalDateTime = Annotated[
    datetime, BeforeValidator(require_time_of_day), WithJsonSchema({"type": "string"})
]

ScheduledDateParameter = Annotated[
    CalendarDate | RelativeDay | None,
    Field(
        description="The day to do the task: a date (YYYY-MM-DD) that is not in the "
        "past, 'today', 'tomorrow', or 'someday' for no particular day."
    ),
]
ReminderParameter = Annotated[
    LocalDateTime | None,
    Field(
        description="When to notify: a future ISO 8601 date and time. Without a UTC "
        "offset, as in 2030-01-31T09:00, it is in the user's timezone."
    ),
]


def build_schedule_fields(
    caller: Caller, day: date | RelativeDay | None, reminder_at: datetime | None
) -> TaskFields:
    """A parameter that is None sets no field."""
    fields = TaskFields()
    if day is not None:
        fields["status"] = TaskStatus.SCHEDULED
        fields["scheduled_date"] = resolve_date(day, caller.today)
    if reminder_at is not None:
        fields["reminder_at"] = resolve_reminder(reminder_at, caller)
    return fields


def resolve_date(day: date | RelativeDay, today: date) -> date | None:
    match day:
        case "today":
            return today
        case "tomorrow":
            return today + timedelta(days=1)
        case "someday":
            return None
    if day < today:
        raise InvalidRequestError(f"scheduledDate: {day} is before today, {today}")
    return day


def resolve_reminder(reminder_at: datetime, caller: Caller) -> datetime:
    if reminder_at.tzinfo is None:
        reminder_at = reminder_at.replace(tzinfo=caller.timezone)
    if reminder_at <= caller.now:
        local_now = caller.now.astimezone(caller.timezone).isoformat(timespec="seconds")
        raise InvalidRequestError(f"reminderAt: must be later than now, {local_now}")
    try:
        return normalize_instant(reminder_at)
    except ValueError as error:
        raise InvalidRequestError(f"reminderAt: {error}") from error


def move_reminder(
    task: TaskRow, new_date: date | None, caller: Caller
) -> datetime | None:
    """Return the reminder at its wall-clock time on `new_date`, or None if it stays."""
    if task.reminder_at is None or task.scheduled_date is None or new_date is None:
        return None
    reminder = task.reminder_at.astimezone(caller.timezone)
    # A carried-over task is also on today.
    old_dates = {task.scheduled_date, max(task.scheduled_date, caller.today)}
    if reminder.date() not in old_dates or reminder.date() == new_date:
        return None
    moved_at = datetime.combine(new_date, reminder.time(), caller.timezone)
    return normalize_instant(moved_at) if caller.now < moved_at <= MAX_INSTANT else None
