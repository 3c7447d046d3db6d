"""The Apple Push Notification service's provider API."""

import secrets
from base64 import b64decode, b64encode
from datetime import datetime, timedelta
from http import HTTPStatus

import httpx2
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from sunup.core.clock import UNIX_EPOCH, Clock
from sunup.focus.schemas import FocusState
from sunup.push.payloads import ActivityPayload, AlertPayload, PushPayload, SyncPayload
from sunup.push.schemas import ApnsRegistration
from sunup.push.settings import PushSettings
from sunup.push.signing import sign_token

# APNs rejects a token older than 60 minutes, and a new one within 20 of the last.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
NONCE_LENGTH = 12


class ApnsTransport:
    def __init__(
        self, settings: PushSettings, private_key: EllipticCurvePrivateKey, clock: Clock
    ) -> None:
        self._settings = settings
        self._private_key = private_key
        self._clock = clock
        self._provider_token = ""
        self._provider_token_expires_at = UNIX_EPOCH

    def build_request(
        self, registration: ApnsRegistration, payload: PushPayload, expires_at: datetime
    ) -> httpx2.Request:
        settings = self._settings
        url = settings.apns_sandbox_url if registration.sandbox else settings.apns_url
        return httpx2.Request(
            "POST",
            f"{url}/3/device/{registration.token}",
            headers={
                "authorization": f"bearer {self._get_provider_token()}",
                **build_headers(payload, settings.apns_bundle_id, expires_at),
            },
            json=build_body(payload, registration.encryption_key),
        )

    def _get_provider_token(self) -> str:
        now = self._clock.now()
        if now >= self._provider_token_expires_at:
            self._provider_token = sign_token(
                {"iss": self._settings.apns_team_id, "iat": now},
                self._private_key,
                headers={"kid": self._settings.apns_key_id},
            )
            self._provider_token_expires_at = now + PROVIDER_TOKEN_LIFETIME
        return self._provider_token


def is_apns_token_gone(response: httpx2.Response) -> bool:
    return response.status_code == HTTPStatus.GONE or "BadDeviceToken" in response.text


def build_headers(
    payload: PushPayload, bundle_id: str, expires_at: datetime
) -> dict[str, str]:
    expiration = str(int(expires_at.timestamp()))
    match payload:
        case AlertPayload():
            return {
                "apns-push-type": "alert",
                "apns-topic": bundle_id,
                "apns-priority": "10",
                "apns-expiration": expiration,
                "apns-collapse-id": payload.notification_id,
            }
        case SyncPayload():
            return {
                "apns-push-type": "background",
                "apns-topic": bundle_id,
                "apns-priority": "5",
                # APNs stores one push for an offline phone. With 0 it does not store
                # this one, which would displace an alert.
                "apns-expiration": "0",
            }
        case ActivityPayload():
            return {
                "apns-push-type": "liveactivity",
                "apns-topic": f"{bundle_id}.push-type.liveactivity",
                "apns-priority": "10",
                "apns-expiration": expiration,
            }


def build_body(payload: PushPayload, encryption_key: str) -> dict[str, object]:
    match payload:
        case AlertPayload():
            return {
                "aps": {
                    "alert": {"loc-key": "push.genericBody"},
                    "sound": "default",
                    "mutable-content": 1,
                    "category": payload.kind,
                },
                "encryptedPayload": encrypt_alert(payload, encryption_key),
            }
        case SyncPayload():
            return {"aps": {"content-available": 1}, "type": payload.type}
        case ActivityPayload():
            return {"aps": build_activity_fields(payload)}


def build_activity_fields(payload: ActivityPayload) -> dict[str, object]:
    fields: dict[str, object] = {
        "event": payload.event,
        "timestamp": payload.timestamp_epoch_sec,
        "content-state": payload.content_state.model_dump(),
    }
    if payload.event == "end":
        fields["dismissal-date"] = payload.timestamp_epoch_sec
    elif payload.content_state.state is FocusState.RUNNING:
        # A stale activity shows its finished state without another push.
        fields["stale-date"] = payload.content_state.end_epoch_sec
    return fields


def encrypt_alert(payload: AlertPayload, encryption_key: str) -> str:
    """Return nonce, ciphertext and tag in base64: CryptoKit's combined form."""
    nonce = secrets.token_bytes(NONCE_LENGTH)
    ciphertext = AESGCM(b64decode(encryption_key)).encrypt(
        nonce, payload.model_dump_json().encode(), associated_data=None
    )
    return b64encode(nonce + ciphertext).decode()
