import unicodedata
from typing import Annotated

from pydantic import AfterValidator

from sunup.auth.schemas import VerifyRequest
from sunup.core.errors import InvalidRequestError
from sunup.core.schemas import ApiModel, StorableText
from sunup.users.schemas import EmailAddress

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 256


class PasswordTooShortError(InvalidRequestError, ValueError):
    error_code = "passwordTooShort"


class PasswordTooLongError(InvalidRequestError, ValueError):
    error_code = "passwordTooLong"


def normalize_password(text: str) -> str:
    """Keyboards encode the same character differently, so passwords use NFKC."""
    password = unicodedata.normalize("NFKC", text)
    if len(password) > MAX_PASSWORD_LENGTH:
        raise PasswordTooLongError(f"password length exceeds {MAX_PASSWORD_LENGTH}")
    return password


def require_min_length(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise PasswordTooShortError(f"password length is below {MIN_PASSWORD_LENGTH}")
    return password


Password = Annotated[StorableText, AfterValidator(normalize_password)]
NewPassword = Annotated[Password, AfterValidator(require_min_length)]


class PasswordSignInRequest(ApiModel):
    email: EmailAddress
    password: Password


class SetPasswordRequest(VerifyRequest):
    password: NewPassword
