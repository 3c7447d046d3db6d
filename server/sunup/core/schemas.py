"""The base model and the field types that all API schemas share."""

import re
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from sunup.core.clock import truncate_to_milliseconds

ISO_DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}")

# Any instant in this range converts to every timezone without overflow.
MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(9999, 12, 30, tzinfo=UTC)

# For the TypedDicts of a mutation's `fields`, where an absent key means "unchanged".
MUTATION_FIELDS_CONFIG = ConfigDict(alias_generator=to_camel, extra="forbid")


class ApiModel(BaseModel):
    """Attributes are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
        hide_input_in_errors=True,
    )


class ErrorResponse(ApiModel):
    error_code: str
    message: str


def require_iso_format(value: object) -> object:
    """Stop Pydantic from reading a number or a string of digits as a Unix timestamp."""
    is_iso_text = isinstance(value, str) and ISO_DATE_PATTERN.match(value)
    if not is_iso_text and not isinstance(value, date):
        raise ValueError("value must be an ISO 8601 string that starts with YYYY-MM-DD")
    return value


def normalize_instant(instant: datetime) -> datetime:
    if not MIN_INSTANT <= instant <= MAX_INSTANT:
        raise ValueError(
            f"instant must be between {MIN_INSTANT.date()} and {MAX_INSTANT.date()}"
        )
    return truncate_to_milliseconds(instant.astimezone(UTC))


def format_instant(instant: datetime) -> str:
    """Format `instant` as JavaScript's `Date.toISOString` does."""
    return (
        instant.astimezone(UTC)
        .isoformat(timespec="milliseconds")
        .replace("+00:00", "Z")
    )


Instant = Annotated[
    AwareDatetime,
    BeforeValidator(require_iso_format),
    AfterValidator(normalize_instant),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

CalendarDate = Annotated[date, BeforeValidator(require_iso_format)]

# PostgreSQL stores neither NUL nor a lone surrogate. Pydantic rejects the latter in any
# constrained string.
StorableText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
