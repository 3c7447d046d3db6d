"""The device's side of each transport: its registration, and decryption."""

import json
import secrets
from base64 import b64decode, b64encode

import http_ece
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from jwt.utils import base64url_encode

from dev.push.keys import generate_private_key
from dev.push.mock_endpoint import ReceivedRequest
from sunup.push.schemas import ApnsRegistration, WebPushRegistration
from sunup.push.web_push import encode_public_key


class ApnsReceiver:
    def __init__(self) -> None:
        self._key = secrets.token_bytes(32)

    def create_registration(self) -> ApnsRegistration:
        return ApnsRegistration(
            transport="apns",
            token=secrets.token_hex(32),
            sandbox=False,
            encryption_key=b64encode(self._key).decode(),
        )

    def decrypt_payload(self, request: ReceivedRequest) -> dict[str, object]:
        sealed_box = b64decode(json.loads(request.body)["encryptedPayload"])
        nonce, ciphertext = sealed_box[:12], sealed_box[12:]
        return dict(json.loads(AESGCM(self._key).decrypt(nonce, ciphertext, None)))


class WebPushReceiver:
    def __init__(self, service_url: str) -> None:
        self._service_url = service_url
        self._private_key = generate_private_key()
        self._auth_secret = secrets.token_bytes(16)

    def create_registration(self) -> WebPushRegistration:
        return WebPushRegistration(
            transport="webPush",
            endpoint=f"{self._service_url}/subscriptions/{secrets.token_hex(16)}",
            p256dh=encode_public_key(self._private_key.public_key()),
            auth=base64url_encode(self._auth_secret).decode(),
        )

    def decrypt_payload(self, request: ReceivedRequest) -> dict[str, object]:
        plaintext = http_ece.decrypt(
            request.body, private_key=self._private_key, auth_secret=self._auth_secret
        )
        return dict(json.loads(plaintext))
