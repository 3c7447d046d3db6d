"""Verifies OpenID Connect identity tokens against a provider's published keys."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from json import JSONDecodeError
from typing import Annotated

import jwt
from pydantic import BaseModel, Field, ValidationError, WrapValidator

from sunup.auth.schemas import discard_invalid_value
from sunup.identities.errors import InvalidIdentityTokenError, ProviderUnavailableError
from sunup.identities.schemas import ProviderDisplayName
from sunup.users.schemas import EmailAddress

IDENTITY_TOKEN_ALGORITHM = "RS256"
MAX_CLOCK_SKEW = timedelta(minutes=1)
PROVIDER_TIMEOUT_SEC = 5

KEY_SET_ERRORS = (
    jwt.PyJWKClientConnectionError,
    jwt.PyJWKSetError,
    JSONDecodeError,
    ConnectionError,
)


class IdentityClaims(BaseModel):
    subject: str = Field(alias="sub", min_length=1)
    audience: str = Field(alias="aud")
    authorized_party: str | None = Field(alias="azp", default=None)
    issued_at: datetime = Field(alias="iat")
    expires_at: datetime = Field(alias="exp")
    nonce_hash: str | None = Field(alias="nonce", default=None)
    email: Annotated[EmailAddress | None, WrapValidator(discard_invalid_value)] = None
    # Apple sends either a boolean or the string "true" or "false".
    email_verified: bool = False
    name: ProviderDisplayName = None


def create_key_client(keys_url: str) -> jwt.PyJWKClient:
    """The client caches the key set, and fetches it again for an unknown key id."""
    return jwt.PyJWKClient(keys_url, timeout=PROVIDER_TIMEOUT_SEC)


class TokenVerifier:
    def __init__(
        self,
        key_client: jwt.PyJWKClient,
        issuers: Sequence[str],
        audiences: Sequence[str],
    ) -> None:
        self._key_client = key_client
        self._issuers = issuers
        self._audiences = audiences

    def verify_token(self, token: str) -> IdentityClaims:
        """Check the signature, issuer, audience and expiry, but not the nonce."""
        try:
            claims = jwt.decode(
                token,
                self._key_client.get_signing_key_from_jwt(token),
                [IDENTITY_TOKEN_ALGORITHM],
                issuer=self._issuers,
                audience=self._audiences,
                leeway=MAX_CLOCK_SKEW,
            )
            return IdentityClaims.model_validate(claims)
        except KEY_SET_ERRORS as error:
            raise ProviderUnavailableError(
                "the identity provider's key set is unavailable"
            ) from error
        except (jwt.PyJWTError, ValidationError) as error:
            raise InvalidIdentityTokenError(
                f"identityToken failed verification with {type(error).__name__}"
            ) from error
