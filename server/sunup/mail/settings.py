from typing import Literal

from pydantic import SecretStr

from sunup.core.settings import EnvironmentSettings


class MailSettings(EnvironmentSettings):
    mail_from_address: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
