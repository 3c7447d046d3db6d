from mcp.types import ToolAnnotations
from pydantic import Field

from sunup.assistants.schemas import AssistantScope
from sunup.assistants.tools.caller import Caller
from sunup.assistants.tools.definition import ToolArguments, ToolDefinition, ToolResult
from sunup.assistants.tools.names import get_or_create_project_id, get_or_create_tag_id
from sunup.assistants.tools.schedule import (
    ReminderParameter,
    ScheduledDateParameter,
    build_schedule_fields,
)
from sunup.assistants.tools.task_summaries import TaskSummary, load_task_summaries
from sunup.projects.schemas import ProjectName
from sunup.services import Services
from sunup.sync.transaction import begin_write
from sunup.tags.schemas import TagName
from sunup.tasks.schemas import TaskFields, TaskNotes, TaskSource, TaskTitle
from sunup.tasks.service import create_task

MAX_TAGS_PER_CALL = 50


class AddTaskArguments(ToolArguments):
    title: TaskTitle = Field(
        description="What to do, in the user's words. It is not parsed: use "
        "the other parameters for the project, tags and dates."
    )
    notes: TaskNotes | None = Field(default=None, description="Details, as plain text.")
    project: ProjectName | None = Field(
        default=None,
        description="A project's name. It is created if the user has none of that "
        "name. The members of a shared project can read its tasks.",
    )
    tags: list[TagName] = Field(
        default=[],
        max_length=MAX_TAGS_PER_CALL,
        description="Tag names. Missing tags are created.",
    )
    scheduled_date: ScheduledDateParameter = None
    reminder_at: ReminderParameter = None


class AddTaskResult(ToolResult):
    task: TaskSummary


def add_task(
    services: Services, caller: Caller, arguments: AddTaskArguments
) -> AddTaskResult:
    fields = TaskFields(
        title=" ".join(arguments.title.split()),
        notes=arguments.notes,
        source=TaskSource.ASSISTANT,
    ) | build_schedule_fields(caller, arguments.scheduled_date, arguments.reminder_at)
    with begin_write(services, caller.user_id) as transaction:
        if project_name := arguments.project:
            fields["project_id"] = get_or_create_project_id(transaction, project_name)
        if arguments.tags:
            fields["tag_ids"] = [
                get_or_create_tag_id(transaction, name) for name in arguments.tags
            ]
        task = create_task(transaction, fields)
        [summary] = load_task_summaries(transaction.session, caller, [task.id])
    return AddTaskResult(today=caller.today, timezone=caller.timezone.key, task=summary)


ADD_TASK_TOOL = ToolDefinition(
    name="add_task",
    title="Add a task",
    description="Add one task to the user's to-do list. Without scheduledDate it goes "
    "to the Inbox, which the user reviews each morning, so set a date only if the "
    "user named one. Every call creates a new task.",
    scope=AssistantScope.ADD,
    annotations=ToolAnnotations(destructive_hint=False, open_world_hint=False),
    arguments_model=AddTaskArguments,
    result_model=AddTaskResult,
    function=add_task,
)
