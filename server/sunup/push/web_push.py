"""Web Push (RFC 8030) with encryption (RFC 8291) and VAPID (RFC 8292)."""

from datetime import datetime, timedelta
from fnmatch import fnmatchcase
from http import HTTPStatus

import httpx2
from cryptography.hazmat.primitives.asymmetric.ec import (
    SECP256R1,
    EllipticCurvePrivateKey,
    EllipticCurvePublicKey,
)
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from jwt.utils import base64url_decode, base64url_encode
from pywebpush import WebPusher

from sunup.core.clock import UNIX_EPOCH, Clock
from sunup.core.errors import InvalidRequestError
from sunup.push.errors import PushUnsupportedError
from sunup.push.payloads import PushPayload, SyncPayload
from sunup.push.schemas import WebPushRegistration
from sunup.push.settings import PushSettings
from sunup.push.signing import sign_token

VAPID_TOKEN_LIFETIME = timedelta(hours=12)
VAPID_TOKEN_RENEWAL_INTERVAL = timedelta(hours=6)
AUTH_SECRET_LENGTH = 16


class WebPushTransport:
    def __init__(
        self, settings: PushSettings, private_key: EllipticCurvePrivateKey, clock: Clock
    ) -> None:
        self.public_key = encode_public_key(private_key.public_key())
        self._settings = settings
        self._private_key = private_key
        self._clock = clock
        self._tokens_by_origin: dict[str, str] = {}
        self._token_renewal_at = UNIX_EPOCH

    def validate_registration(self, registration: WebPushRegistration) -> None:
        self._parse_endpoint(registration.endpoint)
        validate_subscription_keys(registration)

    def build_request(
        self,
        registration: WebPushRegistration,
        payload: PushPayload,
        expires_at: datetime,
    ) -> httpx2.Request:
        # The allowlist may have changed since the registration.
        url = self._parse_endpoint(registration.endpoint)
        token = self._get_vapid_token(origin=f"https://{url.netloc.decode()}")
        ttl_sec = max(0, int((expires_at - self._clock.now()).total_seconds()))
        headers = {
            "authorization": f"vapid t={token}, k={self.public_key}",
            "content-encoding": "aes128gcm",
            "content-type": "application/octet-stream",
            "ttl": str(ttl_sec),
            "urgency": "high",
        }
        if isinstance(payload, SyncPayload):
            # A stored message is replaced only by one with the same topic.
            headers |= {"urgency": "normal", "topic": "sync"}
        return httpx2.Request(
            "POST", url, headers=headers, content=encrypt_payload(payload, registration)
        )

    def _parse_endpoint(self, endpoint: str) -> httpx2.URL:
        try:
            url = httpx2.URL(endpoint)
        except httpx2.InvalidURL as error:
            raise InvalidRequestError("push.endpoint is not a URL") from error
        # `netloc` includes any port but 443, so such a port needs its own entry.
        is_allowed_host = any(
            fnmatchcase(url.netloc.decode(), pattern)
            for pattern in self._settings.web_push_allowed_hosts
        )
        if url.scheme != "https" or url.userinfo or not is_allowed_host:
            raise PushUnsupportedError(
                "push.endpoint must be an https URL on a host in WEB_PUSH_ALLOWED_HOSTS"
            )
        return url

    def _get_vapid_token(self, origin: str) -> str:
        now = self._clock.now()
        if now >= self._token_renewal_at:
            self._tokens_by_origin.clear()
            self._token_renewal_at = now + VAPID_TOKEN_RENEWAL_INTERVAL
        if origin not in self._tokens_by_origin:
            claims = {
                "aud": origin,
                "sub": self._settings.vapid_subject,
                "exp": now + VAPID_TOKEN_LIFETIME,
            }
            self._tokens_by_origin[origin] = sign_token(claims, self._private_key)
        return self._tokens_by_origin[origin]


def is_subscription_gone(response: httpx2.Response) -> bool:
    return response.status_code in (HTTPStatus.NOT_FOUND, HTTPStatus.GONE)


def encode_public_key(key: EllipticCurvePublicKey) -> str:
    point = key.public_bytes(Encoding.X962, PublicFormat.UncompressedPoint)
    return base64url_encode(point).decode()


def validate_subscription_keys(registration: WebPushRegistration) -> None:
    try:
        point = base64url_decode(registration.p256dh)
        EllipticCurvePublicKey.from_encoded_point(SECP256R1(), point)
        is_valid = len(base64url_decode(registration.auth)) == AUTH_SECRET_LENGTH
    except ValueError:
        is_valid = False
    if not is_valid:
        raise InvalidRequestError(
            f"push.p256dh must be a P-256 point and push.auth {AUTH_SECRET_LENGTH} "
            "bytes, both in base64url"
        )


def encrypt_payload(payload: PushPayload, registration: WebPushRegistration) -> bytes:
    subscription = {
        "endpoint": registration.endpoint,
        "keys": {"p256dh": registration.p256dh, "auth": registration.auth},
    }
    encrypted = WebPusher(subscription).encode(payload.model_dump_json().encode())
    body: bytes = encrypted["body"]
    return body
