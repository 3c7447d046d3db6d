from datetime import date, datetime
from uuid import UUID

from mcp.types import ToolAnnotations
from pydantic import Field
from sqlalchemy import select

from sunup.assistants.schemas import AssistantScope
from sunup.assistants.tools.caller import Caller
from sunup.assistants.tools.definition import ToolArguments, ToolDefinition, ToolResult
from sunup.assistants.tools.schedule import (
    ReminderParameter,
    ScheduledDateParameter,
    build_schedule_fields,
    move_reminder,
)
from sunup.core.errors import InvalidRequestError, NotFoundError
from sunup.services import Services
from sunup.sync.transaction import WriteTransaction, begin_write
from sunup.sync.visibility import is_task_visible
from sunup.tasks.models import TaskRow
from sunup.tasks.schemas import OPEN_STATUSES, TaskFields, TaskStatus
from sunup.tasks.service import update_task


class UpdateScheduleArguments(ToolArguments):
    task_id: UUID = Field(description="A task's id, from find_tasks or add_task.")
    scheduled_date: ScheduledDateParameter = None
    reminder_at: ReminderParameter = None
    clear_reminder: bool = Field(default=False, description="Remove the reminder.")


class UpdateScheduleResult(ToolResult):
    """Omits the task's text, which only the `find` scope may read."""

    task_id: UUID
    status: TaskStatus
    scheduled_date: date | None
    reminder_at: datetime | None


def update_schedule(
    services: Services, caller: Caller, arguments: UpdateScheduleArguments
) -> UpdateScheduleResult:
    fields = build_update_fields(caller, arguments)
    with begin_write(services, caller.user_id) as transaction:
        stored_task = get_open_task(transaction, arguments.task_id)
        if stored_task.status is TaskStatus.SCHEDULED:
            # Setting the status again would override a completion made offline.
            fields.pop("status", None)
        if reminder_at := move_reminder(
            stored_task, fields.get("scheduled_date"), caller
        ):
            fields.setdefault("reminder_at", reminder_at)
        task = update_task(transaction, arguments.task_id, fields)
    return UpdateScheduleResult(
        today=caller.today,
        timezone=caller.timezone.key,
        task_id=task.id,
        status=task.status,
        scheduled_date=task.scheduled_date,
        reminder_at=caller.to_local_time(task.reminder_at),
    )


def build_update_fields(
    caller: Caller, arguments: UpdateScheduleArguments
) -> TaskFields:
    if arguments.clear_reminder and arguments.reminder_at:
        raise InvalidRequestError("clearReminder: cannot be combined with reminderAt")
    fields = build_schedule_fields(
        caller, arguments.scheduled_date, arguments.reminder_at
    )
    if arguments.clear_reminder:
        fields["reminder_at"] = None
    if not fields:
        raise InvalidRequestError(
            "scheduledDate, reminderAt or clearReminder: at least one is required"
        )
    return fields


def get_open_task(transaction: WriteTransaction, task_id: UUID) -> TaskRow:
    task = transaction.session.scalar(
        select(TaskRow).where(
            TaskRow.id == task_id, is_task_visible(transaction.actor_id)
        )
    )
    if task is None:
        raise NotFoundError(f"taskId: task {task_id} not found")
    if task.status not in OPEN_STATUSES:
        raise InvalidRequestError(f"taskId: task {task_id} is {task.status}, not open")
    return task


UPDATE_SCHEDULE_TOOL = ToolDefinition(
    name="update_schedule",
    title="Change a task's day or reminder",
    description="Set the day or the reminder of an open task. Setting scheduledDate "
    "moves a task out of the Inbox, and moves a reminder on the old day to the same "
    "time on the new day. Anything else that you omit stays unchanged. This tool "
    "cannot edit, complete or delete a task.",
    scope=AssistantScope.SCHEDULE,
    annotations=ToolAnnotations(idempotent_hint=True, open_world_hint=False),
    arguments_model=UpdateScheduleArguments,
    result_model=UpdateScheduleResult,
    function=update_schedule,
)
