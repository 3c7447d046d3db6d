from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import JSONResponse
from fastapi.security.utils import get_authorization_scheme_param
from mcp.server.streamable_http_manager import StreamableHTTPSessionManager
from mcp.types import INVALID_REQUEST, ErrorData, JSONRPCError
from starlette.routing import Route
from starlette.types import Receive, Scope, Send

from sunup.assistants.connections import MCP_PATH, authenticate_connection
from sunup.assistants.mcp_server import create_mcp_server
from sunup.assistants.models import AssistantConnectionRow
from sunup.core.errors import ServiceError, UnauthorizedError
from sunup.services import Services

CALLS_PER_CONNECTION = "600/minute"


class McpEndpoint:
    """An ASGI application that authenticates each request before the SDK reads it.

    The SDK's own authentication advertises OAuth, which this server does not offer.
    """

    def __init__(
        self, services: Services, session_manager: StreamableHTTPSessionManager
    ) -> None:
        self._services = services
        self._session_manager = session_manager

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request = Request(scope)
        try:
            request.state.assistant_connection = await run_in_threadpool(
                self._authorize_call, request.headers.get("Authorization")
            )
        except ServiceError as error:
            await build_rpc_error_response(error)(scope, receive, send)
        else:
            await self._session_manager.handle_request(scope, receive, send)

    def _authorize_call(self, authorization: str | None) -> AssistantConnectionRow:
        scheme, token = get_authorization_scheme_param(authorization)
        if scheme.lower() != "bearer":
            raise UnauthorizedError("Authorization header must hold a bearer token")
        connection = authenticate_connection(self._services, token)
        self._services.rate_limiter.enforce_limit(
            CALLS_PER_CONNECTION, "calls_per_connection", str(connection.id)
        )
        return connection


def build_rpc_error_response(error: ServiceError) -> JSONResponse:
    """The SDK's client shows an HTTP error's message only if the body is JSON-RPC."""
    details = ErrorData(code=INVALID_REQUEST, message=str(error))
    body = JSONRPCError(jsonrpc="2.0", id=None, error=details)
    is_unauthorized = isinstance(error, UnauthorizedError)
    headers = {"WWW-Authenticate": "Bearer"} if is_unauthorized else None
    return JSONResponse(body.model_dump(mode="json"), error.status_code, headers)


@asynccontextmanager
async def serve_mcp(app: FastAPI, services: Services) -> AsyncIterator[None]:
    """Serve /mcp on `app` for the duration of its lifespan."""
    # Stateless, so that any API process can serve any request. The SDK's Host check
    # against DNS rebinding is not needed, because every request needs a bearer token.
    session_manager = StreamableHTTPSessionManager(
        create_mcp_server(services), stateless=True, json_response=True
    )
    route = Route(MCP_PATH, McpEndpoint(services, session_manager), methods=["POST"])
    async with session_manager.run():
        app.routes.append(route)
        yield
        app.routes.remove(route)
