"""Fixtures that connect the server to the local identity provider over HTTP."""

import pytest
from fastapi import FastAPI

from dev.identity.provider import LocalIdentityProvider
from dev.identity.routes import create_router
from dev.identity.wiring import create_dev_identity_services
from sunup.core.clock import SystemClock
from tests.support.http_server import serve_app


@pytest.fixture
def provider():
    return LocalIdentityProvider()


@pytest.fixture
def provider_url(provider, settings):
    app = FastAPI()
    app.include_router(create_router(provider, settings))
    with serve_app(app) as url:
        yield url


@pytest.fixture
def identity_services(settings, provider_url):
    # PyJWT checks token times against the system clock.
    return create_dev_identity_services(
        settings.model_copy(update={"api_url": provider_url}), SystemClock()
    )
