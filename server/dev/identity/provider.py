"""A local identity provider that signs tokens in the formats of Apple and Google."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from sunup.core.schemas import ApiModel
from sunup.core.tokens import generate_token, hash_token
from sunup.identities.apple import APPLE_ISSUER
from sunup.identities.google import GOOGLE_ISSUERS
from sunup.identities.verifier import IDENTITY_TOKEN_ALGORITHM
from sunup.users.schemas import EmailAddress

APPLE_BUNDLE_ID = "app.sunup"
APPLE_SERVICE_ID = "app.sunup.web"
GOOGLE_WEB_CLIENT_ID = "web.google.sunup.example"
GOOGLE_IOS_CLIENT_ID = "ios.google.sunup.example"
TOKEN_LIFETIME = timedelta(minutes=10)


class Profile(ApiModel):
    """The provider account to sign in as. The provider asks for no proof."""

    email: EmailAddress
    email_verified: bool = True
    display_name: str | None = None


class LocalIdentityProvider:
    """The `authorize_*` methods return the body of the matching sign-in request."""

    def __init__(self) -> None:
        # Both map a secret to the id of the client that it was issued to.
        self.authorization_codes: dict[str, object] = {}
        self.refresh_tokens: dict[str, str] = {}
        self.rotate_key()

    def rotate_key(self) -> None:
        self._key_id = uuid4().hex
        self._key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    def get_public_key(self) -> dict[str, object]:
        key = RSAAlgorithm.to_jwk(self._key.public_key(), as_dict=True)
        return {**key, "kid": self._key_id, "alg": IDENTITY_TOKEN_ALGORITHM}

    def authorize_apple(self, profile: Profile, **overrides: object) -> dict[str, str]:
        claims = {"iss": APPLE_ISSUER, "aud": APPLE_BUNDLE_ID, **overrides}
        code = generate_token()
        self.authorization_codes[code] = claims["aud"]
        return {**self._issue_token(profile, claims), "authorizationCode": code}

    def authorize_google(self, profile: Profile, **overrides: object) -> dict[str, str]:
        claims = {
            "iss": GOOGLE_ISSUERS[0],
            "aud": GOOGLE_WEB_CLIENT_ID,
            "azp": GOOGLE_WEB_CLIENT_ID,
            "name": profile.display_name,
            **overrides,
        }
        return self._issue_token(profile, claims)

    def _issue_token(
        self, profile: Profile, provider_claims: dict[str, object]
    ) -> dict[str, str]:
        """A claim whose value is None is omitted."""
        now, nonce = datetime.now(UTC), generate_token()
        claims = {
            "sub": hash_token(profile.email),
            "email": profile.email,
            "email_verified": profile.email_verified,
            "nonce": hash_token(nonce),
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
            **provider_claims,
        }
        token = jwt.encode(
            {name: value for name, value in claims.items() if value is not None},
            jwt.Key.load(self._key, IDENTITY_TOKEN_ALGORITHM),
            headers={"kid": self._key_id},
        )
        return {"identityToken": token, "nonce": nonce}
