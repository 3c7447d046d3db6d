"""These tests use the production gateway, which sends to mock endpoints on loopback."""

import pytest

from dev.push.keys import write_loopback_certificate
from dev.push.mock_endpoint import build_transport_environment, run_mock_endpoint
from sunup.push.services import create_push_services
from sunup.push.settings import PushSettings


@pytest.fixture
def certificate_path(tmp_path):
    return write_loopback_certificate(tmp_path)


@pytest.fixture
def endpoint(certificate_path):
    with run_mock_endpoint(certificate_path) as endpoint:
        yield endpoint


@pytest.fixture
def push_settings(endpoint, certificate_path, monkeypatch):
    environment = build_transport_environment(endpoint, endpoint, certificate_path)
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    return PushSettings()


@pytest.fixture
def settings(settings, push_settings):
    return settings.model_copy(update={"push": push_settings})


@pytest.fixture
def push_services(settings, clock, database):
    return create_push_services(settings, clock, database)
