from typing import Self

import jwt
from pydantic import SecretStr, field_validator, model_validator

from sunup.core.settings import EnvironmentSettings

APPLE_KEY_ALGORITHM = "ES256"


class IdentitySettings(EnvironmentSettings):
    """A provider is enabled by setting all of the variables with its prefix."""

    apple_bundle_id: str = ""
    apple_service_id: str = ""
    apple_sign_in_team_id: str = ""
    apple_sign_in_key_id: str = ""
    apple_sign_in_private_key: SecretStr = SecretStr("")
    google_web_client_id: str = ""
    google_ios_client_id: str = ""

    @field_validator("apple_sign_in_private_key")
    @classmethod
    def validate_private_key(cls, key: SecretStr) -> SecretStr:
        if key:
            try:
                jwt.Key.load(key.get_secret_value(), APPLE_KEY_ALGORITHM)
            except jwt.InvalidKeyError as error:
                raise ValueError("must be the PEM text of a P-256 key") from error
        return key

    @model_validator(mode="after")
    def require_complete_providers(self) -> Self:
        for prefix in ("apple_", "google_"):
            values = {name: value for name, value in self if name.startswith(prefix)}
            missing_names = [name for name, value in values.items() if not value]
            if missing_names and any(values.values()):
                raise ValueError(f"{', '.join(missing_names).upper()} must also be set")
        return self
