from sunup.core.settings import EnvironmentSettings


class InboundMailSettings(EnvironmentSettings):
    inbound_smtp_host: str = "127.0.0.1"
    inbound_smtp_port: int = 2525
