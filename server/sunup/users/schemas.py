import unicodedata
import zoneinfo
from functools import cache
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StrictBool, StringConstraints, with_config
from typing_extensions import TypedDict

from sunup.core.errors import InvalidRequestError
from sunup.core.schemas import MUTATION_FIELDS_CONFIG, ApiModel, Instant, StorableText

MAX_DISPLAY_NAME_LENGTH = 80
MAX_EMAIL_INPUT_LENGTH = 1000


class InvalidEmailError(InvalidRequestError, ValueError):
    """A ValueError, so that Pydantic treats it as a failed validation."""

    error_code = "invalidEmail"


def normalize_email(text: str) -> str:
    """`text` may be padded, full-width, in any case, or of the form `Name <a@b>`."""
    try:
        address = validate_email(
            unicodedata.normalize("NFKC", text).strip(),
            check_deliverability=False,
            allow_display_name=True,
            allow_smtputf8=False,
        )
    except EmailNotValidError as error:
        raise InvalidEmailError("email is not a valid address") from error
    return address.normalized.lower()


@cache
def get_timezone_names() -> frozenset[str]:
    return frozenset(zoneinfo.available_timezones())


def validate_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise ValueError("timezone must be an IANA name such as Europe/Berlin")
    return name


EmailAddress = Annotated[
    str,
    Field(max_length=MAX_EMAIL_INPUT_LENGTH, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
DisplayName = Annotated[
    StorableText,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH
    ),
]
LanguageTag = Annotated[
    str,
    StringConstraints(pattern=r"^[A-Za-z]{2,3}([-_][A-Za-z0-9]{1,8})*$", max_length=64),
]
TimezoneName = Annotated[str, AfterValidator(validate_timezone)]
WallClockTime = Annotated[
    str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")
]


class User(ApiModel):
    id: UUID
    email: str
    display_name: str
    locale: str
    timezone: str
    inbox_address: str
    summary_time: WallClockTime
    summary_enabled: bool
    has_password: bool
    created_at: Instant
    updated_at: Instant


@with_config(MUTATION_FIELDS_CONFIG)
class UserFields(TypedDict, total=False):
    display_name: DisplayName
    locale: LanguageTag
    timezone: TimezoneName
    summary_time: WallClockTime
    summary_enabled: StrictBool
