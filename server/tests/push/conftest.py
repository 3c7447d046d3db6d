from dataclasses import replace

import pytest

from tests.support.push import RecordingPushGateway, register_device


@pytest.fixture
def gateway(database):
    return RecordingPushGateway(database)


@pytest.fixture
def push_services(push_services, gateway):
    return replace(push_services, gateway=gateway)


@pytest.fixture
def iphone(sign_in, owner):
    """Each of `owner`'s devices has its own session, so `owner` acts from elsewhere."""
    return register_device(sign_in(owner.email), "ios")


@pytest.fixture
def android(sign_in, owner):
    return register_device(sign_in(owner.email), "android")


@pytest.fixture
def browser(sign_in, owner):
    return register_device(sign_in(owner.email), "web")


@pytest.fixture
def member_phone(member):
    return register_device(member, "ios")
