from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from sunup.core.errors import PayloadTooLargeError
from sunup.http.error_handlers import build_error_response

MAX_BODY_BYTES = 2 * 1024 * 1024


class BodyLimitMiddleware:
    """Wraps Starlette's limit, which refuses a large Content-Length in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and get_content_length(scope) > MAX_BODY_BYTES:
            error = PayloadTooLargeError(f"request body exceeds {MAX_BODY_BYTES} bytes")
            await build_error_response(error)(scope, receive, send)
        else:
            await self._app(scope, receive, send)


def get_content_length(scope: Scope) -> int:
    # The HTTP server has already refused a value that is not a number.
    return int(Headers(scope=scope).get("content-length", "0"))
