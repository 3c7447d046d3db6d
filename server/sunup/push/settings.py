from sunup.core.settings import EnvironmentSettings


class PushSettings(EnvironmentSettings):
    """APNs and Web Push."""
