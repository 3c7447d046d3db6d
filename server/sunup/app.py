from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from sunup.api import create_api
from sunup.assistants.mcp_endpoint import serve_mcp
from sunup.http.body_limit import BodyLimitMiddleware
from sunup.http.error_handlers import add_error_handlers
from sunup.http.request_log import RequestLogMiddleware
from sunup.services import Services
from sunup.settings import Settings
from sunup.sync.broadcaster import ChangeBroadcaster

CORS_MAX_AGE_SEC = 2 * 60 * 60
GZIP_MIN_SIZE_BYTES = 4096
# A page of tasks is repetitive enough for the fastest level.
GZIP_LEVEL = 1


def create_app(settings: Settings, services: Services) -> FastAPI:
    broadcaster = ChangeBroadcaster(settings)

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with broadcaster.run_listener(), serve_mcp(app, services):
            yield

    app = create_api(lifespan)
    app.state.services = services
    app.state.broadcaster = broadcaster
    add_error_handlers(app)
    # The middleware added last runs first.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, GZIP_MIN_SIZE_BYTES, GZIP_LEVEL)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=[settings.web_url, *settings.extra_cors_origins],
        allow_methods=["*"],
        allow_headers=["*"],
        max_age=CORS_MAX_AGE_SEC,
    )
    return app
