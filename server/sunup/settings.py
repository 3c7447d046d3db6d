from pydantic import Field, SecretStr, ValidationError, field_validator

from sunup.auth.settings import AuthSettings
from sunup.core.settings import EnvironmentSettings
from sunup.identities.settings import IdentitySettings
from sunup.inbound_mail.settings import InboundMailSettings
from sunup.mail.settings import MailSettings
from sunup.push.settings import PushSettings

MIN_SECRET_KEY_LENGTH = 32


class Settings(EnvironmentSettings):
    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=5, ge=1)
    redis_url: str = Field(repr=False)
    redis_key_prefix: str = "sunup"
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    api_url: str
    web_url: str
    extra_cors_origins: list[str] = Field(default_factory=list)
    inbox_domain: str

    auth: AuthSettings = Field(default_factory=AuthSettings)
    identity: IdentitySettings = Field(default_factory=IdentitySettings)
    inbound_mail: InboundMailSettings = Field(default_factory=InboundMailSettings)
    outbound_mail: MailSettings = Field(default_factory=MailSettings)
    push: PushSettings = Field(default_factory=PushSettings)

    @field_validator("api_url", "web_url")
    @classmethod
    def strip_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")


def load_settings() -> Settings:
    """Read the environment, or exit with one line that names the invalid variables."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            f"{'.'.join(map(str, details['loc'])).upper()}: {details['msg']}"
            for details in error.errors()
        ]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
