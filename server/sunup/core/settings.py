from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    """Reads each field from the upper-case environment variable of the same name."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)
