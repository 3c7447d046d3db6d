from sunup.core.settings import EnvironmentSettings


class AuthSettings(EnvironmentSettings):
    code_requests_per_address: str = "10/hour"
    code_requests_per_ip: str = "60/hour"
    sign_in_attempts_per_address: str = "30/hour"
    sign_in_attempts_per_ip: str = "300/hour"
