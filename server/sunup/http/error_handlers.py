"""Turns every failure into an `ErrorResponse`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from starlette.exceptions import HTTPException

from sunup.core.database import DATABASE_UNAVAILABLE_ERRORS
from sunup.core.errors import (
    InvalidRequestError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceError,
    ServiceUnavailableError,
    UnauthorizedError,
)
from sunup.core.schemas import ErrorResponse

logger = logging.getLogger(__name__)

MAX_REPORTED_PROBLEMS = 5

ERROR_CODE_BY_STATUS: dict[int, str] = {
    error.status_code: error.error_code
    for error in (NotFoundError, PayloadTooLargeError)
}


def build_json_response(
    status_code: int,
    error_code: str,
    message: str,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(error_code=error_code, message=message)
    return JSONResponse(body.model_dump(), status_code, headers)


def build_error_response(error: ServiceError) -> JSONResponse:
    headers = (
        {"WWW-Authenticate": "Bearer"} if isinstance(error, UnauthorizedError) else None
    )
    return build_json_response(error.status_code, error.error_code, str(error), headers)


async def handle_service_error(request: Request, error: ServiceError) -> JSONResponse:
    return build_error_response(error)


async def handle_validation_error(
    request: Request, error: RequestValidationError
) -> JSONResponse:
    problems = error.errors()[:MAX_REPORTED_PROBLEMS]
    for problem in problems:
        cause = problem.get("ctx", {}).get("error")
        if isinstance(cause, ServiceError):
            return build_error_response(cause)
    message = "; ".join(
        f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}"
        for problem in problems
    )
    if any(problem["type"] == "too_long" for problem in problems):
        return build_error_response(PayloadTooLargeError(message))
    return build_error_response(InvalidRequestError(message))


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    error_code = ERROR_CODE_BY_STATUS.get(
        error.status_code, InvalidRequestError.error_code
    )
    return build_json_response(
        error.status_code, error_code, error.detail, error.headers
    )


async def handle_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("dependency unavailable", exc_info=error)
    return build_error_response(
        ServiceUnavailableError("PostgreSQL or Redis is unavailable")
    )


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    return build_json_response(
        HTTPStatus.INTERNAL_SERVER_ERROR, "internalError", "unexpected server error"
    )


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ServiceError)(handle_service_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    for error_class in (*DATABASE_UNAVAILABLE_ERRORS, RedisError, BrokerError):
        app.exception_handler(error_class)(handle_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
