from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints, with_config
from typing_extensions import TypedDict

from sunup.core.schemas import MUTATION_FIELDS_CONFIG, ApiModel, Instant, StorableText

MAX_TAG_NAME_LENGTH = 40

TagName = Annotated[
    StorableText,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_TAG_NAME_LENGTH
    ),
]


class Tag(ApiModel):
    id: UUID
    owner_id: UUID
    name: str
    updated_at: Instant


@with_config(MUTATION_FIELDS_CONFIG)
class TagFields(TypedDict, total=False):
    name: TagName
