import re
from datetime import timedelta

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric.ec import (
    SECP256R1,
    EllipticCurvePublicKey,
)
from jwt.utils import base64url_decode

from dev.push.receivers import WebPushReceiver
from tests.support.fakes import START_TIME
from tests.support.push import (
    REMINDER_TIME,
    Device,
    create_reminder,
    register_device,
    run_scan,
)


@pytest.fixture
def receiver(endpoint):
    return WebPushReceiver(endpoint.url)


@pytest.fixture
def android(sign_in, owner, receiver):
    registration = receiver.create_registration()
    return register_device(sign_in(owner.email), "android", registration)


@pytest.fixture
def alert_request(services, endpoint, android):
    """The request for the reminder "Call plumber", sent ten seconds after its time."""
    create_reminder(android.account, title="Call plumber")
    run_scan(services, REMINDER_TIME, seconds=10)
    [request] = endpoint.requests
    return request


def send_registration(account, receiver, **fields):
    push = receiver.create_registration().model_dump() | fields
    return Device(account, "web").send_registration(push)


def test_subscription_key_decrypts_the_alert(receiver, alert_request):
    assert receiver.decrypt_payload(alert_request)["title"] == "Call plumber"


def test_request_holds_no_unencrypted_task_text(alert_request):
    assert "plumber" not in repr(alert_request)


def test_alert_is_urgent(alert_request):
    assert alert_request.headers["urgency"] == "high"


def test_alert_expires_an_hour_after_the_reminder(alert_request):
    assert alert_request.headers["ttl"] == "3590"


def test_published_key_verifies_the_vapid_token(owner, endpoint, alert_request):
    authorization = alert_request.headers["authorization"]
    token, key = re.fullmatch(r"vapid t=(\S+), k=(\S+)", authorization).groups()
    point = base64url_decode(key)
    public_key = EllipticCurvePublicKey.from_encoded_point(SECP256R1(), point)

    claims = jwt.decode(
        token,
        jwt.Key.load(public_key, "ES256"),
        ["ES256"],
        audience=endpoint.url,
        options={"verify_exp": False},
    )

    assert key == owner.send_request("GET", "/push/config").json()["vapidPublicKey"]
    assert claims == {
        "aud": endpoint.url,
        "sub": "mailto:ops@sunup.example",
        "exp": (REMINDER_TIME + timedelta(hours=12, seconds=10)).timestamp(),
    }


def test_sync_push_has_its_own_topic(services, endpoint, receiver, owner, android):
    create_reminder(owner)

    run_scan(services, START_TIME, seconds=10)

    [request] = endpoint.requests
    assert receiver.decrypt_payload(request) == {"type": "sync"}
    assert request.headers["topic"] == "sync"


@pytest.mark.parametrize(
    "url",
    [
        "https://push.example/1",
        "https://PUSH.example:443/1",
        "https://eu.notify.example/w/?token=a%2Fb",
    ],
)
def test_endpoint_on_an_allowed_host_is_accepted(push_settings, owner, receiver, url):
    push_settings.web_push_allowed_hosts = ("push.example", "*.notify.example")

    assert send_registration(owner, receiver, endpoint=url).status_code == 204


@pytest.mark.parametrize(
    "url",
    [
        "http://push.example/1",
        "https://other.example/1",
        "https://push.example:8443/1",
        "https://push.example.other.example/1",
        "https://push.example@other.example/1",
        "https://user@push.example/1",
        "https://other.example/.notify.example",
        "https://othernotify.example/1",
        "push.example",
    ],
)
def test_endpoint_outside_the_allowlist_is_refused(push_settings, owner, receiver, url):
    push_settings.web_push_allowed_hosts = ("push.example", "*.notify.example")

    response = send_registration(owner, receiver, endpoint=url)

    assert response.json()["errorCode"] == "pushUnsupported"


@pytest.mark.parametrize(
    "fields",
    [
        {"p256dh": "AAAA"},
        {"p256dh": "A"},
        {"auth": "AAAA"},
        {"endpoint": "https://push.example:port/"},
    ],
)
def test_malformed_subscription_is_refused(owner, receiver, fields):
    response = send_registration(owner, receiver, **fields)

    assert response.json()["errorCode"] == "invalidRequest"


def test_host_removed_from_the_allowlist_gets_no_request(
    services, push_settings, endpoint, android
):
    create_reminder(android.account)
    push_settings.web_push_allowed_hosts = ()

    run_scan(services, REMINDER_TIME)

    assert endpoint.requests == []
