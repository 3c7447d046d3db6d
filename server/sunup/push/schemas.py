from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from sunup.core.schemas import ApiModel

MAX_APNS_TOKEN_LENGTH = 512
MAX_ENDPOINT_LENGTH = 2000
MAX_KEY_LENGTH = 128

# The token becomes part of a URL path.
ApnsToken = Annotated[
    str,
    StringConstraints(
        pattern=r"^[0-9A-Fa-f]+$", max_length=MAX_APNS_TOKEN_LENGTH, to_lower=True
    ),
]
PrintableAscii = Annotated[str, StringConstraints(pattern=r"^[!-~]+$")]
EncodedKey = Annotated[PrintableAscii, StringConstraints(max_length=MAX_KEY_LENGTH)]


class ApnsRegistration(ApiModel):
    transport: Literal["apns"]
    token: ApnsToken
    sandbox: bool
    # An AES-256 key: 32 bytes in base64.
    encryption_key: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9+/]{43}=$")]


class WebPushRegistration(ApiModel):
    transport: Literal["webPush"]
    endpoint: Annotated[
        PrintableAscii, StringConstraints(max_length=MAX_ENDPOINT_LENGTH)
    ]
    # The alias generator would write p256Dh.
    p256dh: EncodedKey = Field(alias="p256dh")
    auth: EncodedKey

    @property
    def token(self) -> str:
        return self.endpoint


PushRegistration = ApnsRegistration | WebPushRegistration


class PushConfig(ApiModel):
    """The transports that this server has keys for."""

    vapid_public_key: str | None
    apns_available: bool
