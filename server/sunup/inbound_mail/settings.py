from pydantic import FilePath

from sunup.core.settings import EnvironmentSettings


class InboundMailSettings(EnvironmentSettings):
    inbound_smtp_host: str = "127.0.0.1"
    inbound_smtp_port: int = 2525
    # With a certificate, the receiver offers STARTTLS.
    inbound_smtp_certificate_file: FilePath | None = None
    inbound_smtp_key_file: FilePath | None = None
