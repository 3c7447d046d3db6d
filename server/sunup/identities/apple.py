"""A client of the Sign in with Apple REST API."""

from datetime import timedelta

import httpx2
import jwt
from pydantic import BaseModel

from sunup.core.clock import Clock
from sunup.identities.settings import APPLE_KEY_ALGORITHM
from sunup.identities.verifier import PROVIDER_TIMEOUT_SEC, TokenVerifier
from sunup.settings import Settings

APPLE_ISSUER = "https://appleid.apple.com"
APPLE_API_URL = f"{APPLE_ISSUER}/auth"
APPLE_KEYS_URL = f"{APPLE_API_URL}/keys"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleGrant(BaseModel):
    """An authorisation code or a refresh token, and the client it was issued to."""

    client_id: str
    secret: str


class AppleProvider:
    """iOS signs in as the bundle id. Android and the web use the service id."""

    def __init__(
        self,
        settings: Settings,
        clock: Clock,
        key_client: jwt.PyJWKClient,
        api_url: str,
    ) -> None:
        identity = settings.identity
        self.verifier = TokenVerifier(
            key_client,
            issuers=[APPLE_ISSUER],
            audiences=[identity.apple_bundle_id, identity.apple_service_id],
        )
        self._settings = identity
        self._redirect_uri = settings.web_url
        self._clock = clock
        self._api_url = api_url

    def exchange_code(self, code: AppleGrant) -> AppleGrant:
        """Return the refresh token for `code`, which works once, for five minutes."""
        fields = {"grant_type": "authorization_code", "code": code.secret}
        if code.client_id == self._settings.apple_service_id:
            fields["redirect_uri"] = self._redirect_uri
        tokens = self._post_form("token", code.client_id, fields).json()
        return AppleGrant(client_id=code.client_id, secret=tokens["refresh_token"])

    def revoke_token(self, refresh_token: AppleGrant) -> None:
        fields = {"token": refresh_token.secret, "token_type_hint": "refresh_token"}
        self._post_form("revoke", refresh_token.client_id, fields)

    def _post_form(
        self, endpoint: str, client_id: str, fields: dict[str, str]
    ) -> httpx2.Response:
        client_secret = self._create_client_secret(client_id)
        return httpx2.post(
            f"{self._api_url}/{endpoint}",
            data={"client_id": client_id, "client_secret": client_secret, **fields},
            timeout=PROVIDER_TIMEOUT_SEC,
        ).raise_for_status()

    def _create_client_secret(self, client_id: str) -> str:
        now = self._clock.now()
        claims = {
            "iss": self._settings.apple_sign_in_team_id,
            "sub": client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        private_key = self._settings.apple_sign_in_private_key.get_secret_value()
        return jwt.encode(
            claims,
            jwt.Key.load(private_key, APPLE_KEY_ALGORITHM),
            headers={"kid": self._settings.apple_sign_in_key_id},
        )
