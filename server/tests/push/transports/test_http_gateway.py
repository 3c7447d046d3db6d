import logging
from uuid import uuid4

import pytest

from dev.push.receivers import ApnsReceiver, WebPushReceiver
from sunup.push import http_gateway
from sunup.push.gateway import Push, SendResult
from sunup.push.payloads import SyncPayload
from sunup.push.services import create_push_services
from tests.support.push import (
    REMINDER_TIME,
    create_reminder,
    register_device,
    run_scan,
)


@pytest.fixture
def gateway(push_services):
    return push_services.gateway


@pytest.fixture
def apns_push():
    return build_push(ApnsReceiver().create_registration())


@pytest.fixture
def web_push(endpoint):
    return build_push(WebPushReceiver(endpoint.url).create_registration())


def build_push(registration):
    return Push(uuid4(), registration, SyncPayload(), expires_at=REMINDER_TIME)


@pytest.mark.parametrize(
    ("status_code", "body", "expected_result"),
    [
        (200, b"", SendResult.ACCEPTED),
        (410, b'{"reason":"Unregistered"}', SendResult.TOKEN_GONE),
        (400, b'{"reason":"BadDeviceToken"}', SendResult.TOKEN_GONE),
        (400, b'{"reason":"DeviceTokenNotForTopic"}', SendResult.FAILED),
        (403, b'{"reason":"InvalidProviderToken"}', SendResult.FAILED),
        (404, b'{"reason":"BadPath"}', SendResult.FAILED),
        (503, b"", SendResult.FAILED),
    ],
)
def test_apns_response_decides_the_result(
    gateway, endpoint, apns_push, status_code, body, expected_result
):
    endpoint.status_code, endpoint.response_body = status_code, body

    assert gateway.send([apns_push]) == [expected_result]


@pytest.mark.parametrize(
    ("status_code", "expected_result"),
    [
        (201, SendResult.ACCEPTED),
        (404, SendResult.TOKEN_GONE),
        (410, SendResult.TOKEN_GONE),
        (403, SendResult.FAILED),
        (429, SendResult.FAILED),
        (500, SendResult.FAILED),
    ],
)
def test_web_push_response_decides_the_result(
    gateway, endpoint, web_push, status_code, expected_result
):
    endpoint.status_code = status_code

    assert gateway.send([web_push]) == [expected_result]


def test_redirect_is_not_followed(gateway, endpoint, web_push):
    endpoint.status_code = 307
    endpoint.response_headers = {"location": f"{endpoint.url}/redirected"}

    gateway.send([web_push])

    assert len(endpoint.requests) == 1


def test_response_later_than_the_timeout_is_a_failure(
    gateway, endpoint, apns_push, monkeypatch
):
    monkeypatch.setattr(http_gateway, "REQUEST_TIMEOUT_SEC", 0.05)
    endpoint.latency_sec = 60

    assert gateway.send([apns_push]) == [SendResult.FAILED]


def test_unresponsive_connection_is_replaced(
    settings, clock, database, endpoint, apns_push, monkeypatch
):
    monkeypatch.setattr(http_gateway, "NETWORK_TIMEOUT_SEC", 2)
    gateway = create_push_services(settings, clock, database).gateway
    endpoint.latency_sec = 60
    gateway.send([apns_push])
    endpoint.latency_sec = 0

    results = gateway.send([apns_push])

    assert (results, endpoint.connection_count) == ([SendResult.ACCEPTED], 2)


def test_push_that_waits_too_long_in_the_queue_is_not_attempted(
    gateway, endpoint, apns_push, monkeypatch
):
    monkeypatch.setattr(http_gateway, "MAX_CONCURRENT_REQUESTS_PER_SERVICE", 1)
    monkeypatch.setattr(http_gateway, "QUEUE_TIMEOUT_SEC", 0.01)
    endpoint.latency_sec = 0.1

    results = gateway.send([apns_push] * 2)

    assert results == [SendResult.ACCEPTED, SendResult.NOT_ATTEMPTED]


def test_one_failure_does_not_affect_the_rest_of_a_batch(gateway, apns_push, web_push):
    web_push.registration.p256dh = "AAAA"

    results = gateway.send([web_push, apns_push])

    assert results == [SendResult.FAILED, SendResult.ACCEPTED]


def test_batches_share_one_connection(gateway, endpoint, apns_push):
    gateway.send([apns_push])

    gateway.send([apns_push] * 150)

    assert (len(endpoint.requests), endpoint.connection_count) == (151, 1)


def test_log_of_a_rejected_push_holds_no_task_text(services, endpoint, owner, caplog):
    caplog.set_level(logging.DEBUG)
    register_device(owner, "ios")
    create_reminder(owner, title="Call plumber")
    endpoint.status_code = 500

    run_scan(services, REMINDER_TIME)

    assert "push rejected" in caplog.messages
    assert "plumber" not in repr([vars(record) for record in caplog.records])
