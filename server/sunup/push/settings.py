from typing import Annotated, Self

from pydantic import AfterValidator, SecretStr, model_validator

from sunup.core.settings import EnvironmentSettings
from sunup.push.signing import load_private_key

DEFAULT_WEB_PUSH_HOSTS = (
    "fcm.googleapis.com",  # Chrome
    "jmt17.google.com",  # Chromium
    "updates.push.services.mozilla.com",  # Firefox
    "*.push.apple.com",  # Safari
    "*.notify.windows.com",  # Edge
    "ntfy.sh",  # the ntfy distributor for UnifiedPush
)


def validate_private_key(pem: SecretStr) -> SecretStr:
    load_private_key(pem)
    return pem


PrivateKeyPem = Annotated[SecretStr, AfterValidator(validate_private_key)]


class PushSettings(EnvironmentSettings):
    """A transport is available if its private key is set."""

    apns_private_key: PrivateKeyPem | None = None
    apns_key_id: str = ""
    apns_team_id: str = ""
    apns_bundle_id: str = "app.sunup"
    apns_url: str = "https://api.push.apple.com"
    apns_sandbox_url: str = "https://api.sandbox.push.apple.com"

    vapid_private_key: PrivateKeyPem | None = None
    vapid_subject: str = ""
    web_push_allowed_hosts: tuple[str, ...] = DEFAULT_WEB_PUSH_HOSTS

    @model_validator(mode="after")
    def require_key_details(self) -> Self:
        if self.apns_private_key and not (self.apns_key_id and self.apns_team_id):
            raise ValueError("APNS_PRIVATE_KEY requires APNS_KEY_ID and APNS_TEAM_ID")
        has_subject = self.vapid_subject.startswith(("mailto:", "https://"))
        if self.vapid_private_key and not has_subject:
            raise ValueError(
                "VAPID_PRIVATE_KEY requires a mailto: or https: URL in VAPID_SUBJECT"
            )
        return self
