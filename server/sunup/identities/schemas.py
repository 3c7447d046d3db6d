from typing import Annotated

from pydantic import StringConstraints, WrapValidator

from sunup.auth.schemas import DeviceLocale, DeviceTimezone, discard_invalid_value
from sunup.core.schemas import ApiModel
from sunup.users.schemas import DisplayName

MAX_CREDENTIAL_LENGTH = 8192

Credential = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_CREDENTIAL_LENGTH)
]
# The provider supplies the name, so an unusable one never blocks a sign-in.
ProviderDisplayName = Annotated[
    DisplayName | None, WrapValidator(discard_invalid_value)
]


class IdentitySignInRequest(ApiModel):
    identity_token: Credential
    locale: DeviceLocale = None
    timezone: DeviceTimezone = None


class AppleSignInRequest(IdentitySignInRequest):
    """The token's `nonce` claim must be the hexadecimal SHA-256 of `nonce`."""

    nonce: Credential
    authorization_code: Credential
    display_name: ProviderDisplayName = None


class GoogleSignInRequest(IdentitySignInRequest):
    """A token issued to the web client needs `nonce`, hashed as for Apple."""

    nonce: Credential | None = None
