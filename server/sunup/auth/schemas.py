import unicodedata
from typing import Annotated

from pydantic import (
    AfterValidator,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from sunup.core.schemas import ApiModel
from sunup.users.schemas import EmailAddress, LanguageTag, TimezoneName, User

MAX_CODE_INPUT_LENGTH = 200


def extract_digits(text: str) -> str:
    """Return the decimal digits of `text`, in any script, as ASCII digits."""
    return "".join(str(unicodedata.decimal(char)) for char in text if char.isdecimal())


def discard_invalid_value(
    value: object, handler: ValidatorFunctionWrapHandler
) -> object:
    try:
        return handler(value)
    except ValidationError:
        return None


SignInCode = Annotated[
    str,
    StringConstraints(max_length=MAX_CODE_INPUT_LENGTH),
    AfterValidator(extract_digits),
]

# The device supplies these and the user cannot correct them, so they never block a
# sign-in.
DeviceLocale = Annotated[LanguageTag | None, WrapValidator(discard_invalid_value)]
DeviceTimezone = Annotated[TimezoneName | None, WrapValidator(discard_invalid_value)]


class CodeRequest(ApiModel):
    email: EmailAddress
    locale: DeviceLocale = None


class VerifyRequest(ApiModel):
    email: EmailAddress
    code: SignInCode
    locale: DeviceLocale = None
    timezone: DeviceTimezone = None


class SessionResponse(ApiModel):
    token: str
    user: User
