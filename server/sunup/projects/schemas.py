from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints, with_config
from typing_extensions import TypedDict

from sunup.core.schemas import MUTATION_FIELDS_CONFIG, ApiModel, Instant, StorableText

MAX_PROJECT_NAME_LENGTH = 60

ProjectName = Annotated[
    StorableText,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_PROJECT_NAME_LENGTH
    ),
]


class ProjectRole(StrEnum):
    OWNER = "owner"
    MEMBER = "member"


class ProjectMember(ApiModel):
    user_id: UUID
    display_name: str
    email: str
    role: ProjectRole
    joined_at: Instant


class Project(ApiModel):
    id: UUID
    owner_id: UUID
    name: str
    members: list[ProjectMember]
    created_at: Instant
    updated_at: Instant


@with_config(MUTATION_FIELDS_CONFIG)
class ProjectFields(TypedDict, total=False):
    name: ProjectName
