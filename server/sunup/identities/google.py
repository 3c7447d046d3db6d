import jwt

from sunup.identities.verifier import IdentityClaims, TokenVerifier
from sunup.settings import Settings

GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"


class GoogleProvider:
    def __init__(self, settings: Settings, key_client: jwt.PyJWKClient) -> None:
        identity = settings.identity
        self._web_client_id = identity.google_web_client_id
        # On Android the audience is the web client.
        self.verifier = TokenVerifier(
            key_client,
            issuers=GOOGLE_ISSUERS,
            audiences=[identity.google_web_client_id, identity.google_ios_client_id],
        )

    def requires_nonce(self, claims: IdentityClaims) -> bool:
        """Only a browser can set one: the phones' library has no nonce option."""
        requesting_client_id = claims.authorized_party or claims.audience
        return requesting_client_id == self._web_client_id
