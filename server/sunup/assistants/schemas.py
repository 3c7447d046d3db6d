from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from sunup.core.schemas import ApiModel, Instant, StorableText

MAX_LABEL_LENGTH = 60

AssistantLabel = Annotated[
    StorableText,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_LABEL_LENGTH),
]


class AssistantScope(StrEnum):
    ADD = "add"
    FIND = "find"
    SCHEDULE = "schedule"


class ConnectAssistantRequest(ApiModel):
    """Without `scopes`, the connection has all of them."""

    label: AssistantLabel
    scopes: list[AssistantScope] = Field(default=list(AssistantScope), min_length=1)


class AssistantCredentials(ApiModel):
    """The only response that holds the token."""

    id: UUID
    token: str
    url: str


class Assistant(ApiModel):
    id: UUID
    label: str
    scopes: list[AssistantScope]
    created_at: Instant
    last_used_at: Instant | None


class AssistantList(ApiModel):
    assistants: list[Assistant]
