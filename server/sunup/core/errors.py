"""Expected failures. Service functions raise them and each interface reports them."""

from http import HTTPStatus


class ServiceError(Exception):
    """The app localises `error_code`. The message must hold no user text."""

    status_code = HTTPStatus.BAD_REQUEST
    error_code: str


class InvalidRequestError(ServiceError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    error_code = "invalidRequest"


class UnauthorizedError(ServiceError):
    """Only for a missing or revoked token: the app signs the user out on a 401."""

    status_code = HTTPStatus.UNAUTHORIZED
    error_code = "unauthorized"


class ForbiddenError(ServiceError):
    status_code = HTTPStatus.FORBIDDEN
    error_code = "forbidden"


class NotFoundError(ServiceError):
    """The entity does not exist, or the caller may not read it."""

    status_code = HTTPStatus.NOT_FOUND
    error_code = "notFound"


class DuplicateNameError(ServiceError):
    status_code = HTTPStatus.CONFLICT
    error_code = "duplicateName"


class PayloadTooLargeError(ServiceError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    error_code = "payloadTooLarge"


class RateLimitedError(ServiceError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    error_code = "rateLimited"


class ServiceUnavailableError(ServiceError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    error_code = "serviceUnavailable"
