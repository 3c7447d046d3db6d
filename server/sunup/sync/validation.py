from datetime import datetime

from pydantic import TypeAdapter, ValidationError

from sunup.core.errors import InvalidRequestError
from sunup.focus.schemas import FocusSessionFields
from sunup.projects.schemas import ProjectFields
from sunup.sync.merge import Edit, FieldsT
from sunup.sync.schemas import Mutation
from sunup.tags.schemas import TagFields
from sunup.tasks.schemas import TaskFields
from sunup.users.schemas import UserFields

TASK_FIELDS = TypeAdapter(TaskFields)
PROJECT_FIELDS = TypeAdapter(ProjectFields)
TAG_FIELDS = TypeAdapter(TagFields)
FOCUS_FIELDS = TypeAdapter(FocusSessionFields)
USER_FIELDS = TypeAdapter(UserFields)


class TextTooLongError(InvalidRequestError):
    error_code = "textTooLong"


def parse_edit(
    mutation: Mutation, adapter: TypeAdapter[FieldsT], now: datetime
) -> Edit[FieldsT]:
    """Validate the fields, so that none can fail in SQL and abort the whole push."""
    try:
        fields = adapter.validate_python(mutation.fields)
    except ValidationError as error:
        if any(problem["type"] == "string_too_long" for problem in error.errors()):
            raise TextTooLongError(
                f"mutation {mutation.id} has text over its limit"
            ) from error
        raise InvalidRequestError(
            f"mutation {mutation.id} has invalid fields"
        ) from error
    # Unclamped, an edit from a clock that runs ahead would beat every later edit.
    return Edit(mutation.target_id, min(mutation.updated_at, now), fields)
