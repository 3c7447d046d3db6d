from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from sunup.services import Services


@asynccontextmanager
async def serve_mcp(app: FastAPI, services: Services) -> AsyncIterator[None]:
    """Serve /mcp on `app` for the duration of its lifespan."""
    yield
