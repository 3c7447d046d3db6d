from uuid import UUID

from mcp.types import ToolAnnotations
from pydantic import Field
from sqlalchemy import ColumnElement, and_
from sqlalchemy.orm import Session

from sunup.assistants.schemas import AssistantScope
from sunup.assistants.tools.caller import Caller
from sunup.assistants.tools.definition import ToolArguments, ToolDefinition, ToolResult
from sunup.assistants.tools.names import find_project_ids, find_tag_id
from sunup.assistants.tools.pagination import load_task_page
from sunup.assistants.tools.task_summaries import (
    NOTES_PREVIEW_LENGTH,
    TaskSummary,
    load_task_summaries,
)
from sunup.assistants.tools.text_search import build_search_condition, has_matching_tag
from sunup.assistants.tools.views import TaskView, is_in_view
from sunup.core.errors import NotFoundError
from sunup.core.schemas import CalendarDate, StorableText
from sunup.projects.schemas import ProjectName
from sunup.services import Services
from sunup.sync.visibility import is_task_visible
from sunup.tags.models import TagRow
from sunup.tags.schemas import TagName
from sunup.tasks.models import TaskRow
from sunup.tasks.schemas import MAX_NOTES_LENGTH

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_QUERY_LENGTH = 200


class FindTasksArguments(ToolArguments):
    query: StorableText = Field(
        default="",
        max_length=MAX_QUERY_LENGTH,
        description="Words that must all occur in the title, notes, project or tags. "
        "Case and accents are ignored. There are no wildcards or operators.",
    )
    view: TaskView = Field(
        default="open",
        description="'open' is every unfinished task, including those of other members "
        "in shared projects. 'inbox' (not yet reviewed), 'today' (including carried "
        "over), 'upcoming' and 'someday' hold only what the user is to do.",
    )
    project: ProjectName | None = Field(default=None, description="A project's name.")
    tag: TagName | None = Field(default=None, description="A tag's name.")
    scheduled_from: CalendarDate | None = Field(
        default=None, description="The earliest scheduledDate, as YYYY-MM-DD."
    )
    scheduled_to: CalendarDate | None = Field(
        default=None, description="The latest scheduledDate, as YYYY-MM-DD."
    )
    task_id: UUID | None = Field(
        default=None,
        description="Return this task with its whole notes. Overrides every filter.",
    )
    limit: int = Field(
        default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE, description="Tasks per page."
    )
    cursor: str | None = Field(
        default=None,
        description="The previous page's nextCursor. Repeat the same filters with it.",
    )


class FindTasksResult(ToolResult):
    total_count: int = Field(description="The number of matches on all pages.")
    next_cursor: str | None = Field(description="Null on the last page.")
    tasks: list[TaskSummary]


def find_tasks(
    services: Services, caller: Caller, arguments: FindTasksArguments
) -> FindTasksResult:
    max_notes_length = MAX_NOTES_LENGTH if arguments.task_id else NOTES_PREVIEW_LENGTH
    with services.database.open_read_session() as session:
        condition = and_(
            is_task_visible(caller.user_id), *build_filters(session, caller, arguments)
        )
        page = load_task_page(session, condition, arguments.limit, arguments.cursor)
        tasks = load_task_summaries(session, caller, page.task_ids, max_notes_length)
    return FindTasksResult(
        today=caller.today,
        timezone=caller.timezone.key,
        total_count=page.total_count,
        next_cursor=page.next_cursor,
        tasks=tasks,
    )


def build_filters(
    session: Session, caller: Caller, arguments: FindTasksArguments
) -> list[ColumnElement[bool]]:
    if arguments.task_id:
        return [TaskRow.id == arguments.task_id]

    user_id = caller.user_id
    filters = [is_in_view(arguments.view, caller)]
    if arguments.project:
        project_ids = find_project_ids(session, user_id, arguments.project)
        if not project_ids:
            raise NotFoundError("project: the user has no project of this name")
        filters.append(TaskRow.project_id.in_(project_ids))
    if arguments.tag:
        tag_id = find_tag_id(session, user_id, arguments.tag)
        if tag_id is None:
            raise NotFoundError("tag: the user has no tag of this name")
        filters.append(has_matching_tag(user_id, TagRow.id == tag_id))
    if arguments.scheduled_from:
        filters.append(TaskRow.scheduled_date >= arguments.scheduled_from)
    if arguments.scheduled_to:
        filters.append(TaskRow.scheduled_date <= arguments.scheduled_to)
    if arguments.query:
        filters.append(build_search_condition(session, user_id, arguments.query))
    return filters


FIND_TASKS_TOOL = ToolDefinition(
    name="find_tasks",
    title="Find tasks",
    description="List or search the user's tasks and those of their shared projects, "
    "newest first. A task must match every filter. Finished tasks need the view "
    "'done', 'dropped' or 'all'. While nextCursor is not null there are more tasks: "
    "pass it as cursor to get them.",
    scope=AssistantScope.FIND,
    annotations=ToolAnnotations(read_only_hint=True, open_world_hint=False),
    arguments_model=FindTasksArguments,
    result_model=FindTasksResult,
    function=find_tasks,
)
