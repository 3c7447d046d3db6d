from sunup.core.errors import ServiceError, ServiceUnavailableError


class InvalidIdentityTokenError(ServiceError):
    error_code = "invalidIdentityToken"


class EmailNotVerifiedError(ServiceError):
    error_code = "emailNotVerified"


class ProviderNotConfiguredError(ServiceError):
    error_code = "providerNotConfigured"


class ProviderUnavailableError(ServiceUnavailableError):
    error_code = "providerUnavailable"
