from sunup.core.settings import EnvironmentSettings


class IdentitySettings(EnvironmentSettings):
    """Sign-in with Apple and Google."""
