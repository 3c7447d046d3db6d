from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, SkipValidation
from pydantic.json_schema import SkipJsonSchema

from sunup.core.schemas import ApiModel, Instant
from sunup.devices.schemas import DeviceReport
from sunup.focus.schemas import FocusSession, FocusSessionFields
from sunup.projects.schemas import Project, ProjectFields
from sunup.tags.schemas import Tag, TagFields
from sunup.tasks.schemas import Task, TaskFields
from sunup.users.schemas import User, UserFields

MAX_MUTATIONS_PER_PUSH = 500


class MutationType(StrEnum):
    TASK_CREATE = "task.create"
    TASK_UPDATE = "task.update"
    TASK_DELETE = "task.delete"
    PROJECT_CREATE = "project.create"
    PROJECT_UPDATE = "project.update"
    PROJECT_DELETE = "project.delete"
    TAG_CREATE = "tag.create"
    TAG_UPDATE = "tag.update"
    TAG_DELETE = "tag.delete"
    FOCUS_SESSION_CREATE = "focusSession.create"
    FOCUS_SESSION_UPDATE = "focusSession.update"
    USER_UPDATE = "user.update"


class Mutation(ApiModel):
    """One edit. `fields` must match the entity that `type` names."""

    id: UUID
    type: MutationType
    target_id: UUID
    updated_at: Instant
    fields: SkipValidation[
        TaskFields | ProjectFields | TagFields | FocusSessionFields | UserFields
    ] = Field(default_factory=TaskFields)


class MalformedMutation(ApiModel):
    """Has an invalid envelope, and is rejected without failing the whole request."""

    id: UUID


ReceivedMutation = Annotated[
    Mutation | SkipJsonSchema[MalformedMutation], Field(union_mode="left_to_right")
]


class PushRequest(ApiModel):
    mutations: Annotated[
        list[ReceivedMutation], Field(max_length=MAX_MUTATIONS_PER_PUSH)
    ]
    device_report: DeviceReport | None = None


class MutationStatus(StrEnum):
    ACCEPTED = "accepted"
    REJECTED = "rejected"


class MutationResult(ApiModel):
    id: UUID
    status: MutationStatus
    error_code: str | None = None
    canonical_id: UUID | None = None


class PushResponse(ApiModel):
    results: list[MutationResult]


class RemovedEntityType(StrEnum):
    TASK = "task"
    PROJECT = "project"
    TAG = "tag"
    FOCUS_SESSION = "focusSession"


class RemovedEntity(ApiModel):
    type: RemovedEntityType
    id: UUID


class PullResponse(ApiModel):
    cursor: str
    has_more: bool
    server_time: Instant
    user: User | None
    tasks: list[Task]
    projects: list[Project]
    tags: list[Tag]
    focus_sessions: list[FocusSession]
    removed_entities: list[RemovedEntity]


class LiveAuthentication(ApiModel):
    token: str
