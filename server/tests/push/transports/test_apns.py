import json

import jwt
import pytest

from dev.push.receivers import ApnsReceiver
from sunup.push.signing import load_private_key
from tests.support.fakes import START_TIME
from tests.support.push import (
    REMINDER_TIME,
    build_reminder_key,
    create_reminder,
    register_device,
    run_scan,
    start_focus_activity,
)

START_EPOCH_SEC = int(START_TIME.timestamp())


@pytest.fixture
def receiver():
    return ApnsReceiver()


@pytest.fixture
def registration(receiver):
    return receiver.create_registration()


@pytest.fixture
def iphone(sign_in, owner, registration):
    return register_device(sign_in(owner.email), "ios", registration)


def get_apns_headers(request):
    headers = request.headers
    return {name: headers[name] for name in headers if name.startswith("apns-")}


def push_reminder(services, iphone, title="Call plumber", **offset):
    task_id = create_reminder(iphone.account, title=title)
    run_scan(services, REMINDER_TIME, **offset)
    return task_id


def test_device_key_decrypts_the_alert(services, endpoint, receiver, iphone):
    task_id = push_reminder(services, iphone, "Küche 塗る")

    assert receiver.decrypt_payload(endpoint.requests[0]) == {
        "type": "alert",
        "kind": "reminder",
        "notificationId": task_id,
        "occurrenceKey": build_reminder_key(task_id),
        "title": "Küche 塗る",
        "body": "Reminder",
        "taskId": task_id,
    }


def test_unencrypted_part_of_an_alert_is_generic(services, endpoint, iphone):
    push_reminder(services, iphone)

    body = json.loads(endpoint.requests[0].body)
    del body["encryptedPayload"]
    assert body == {
        "aps": {
            "alert": {"loc-key": "push.genericBody"},
            "sound": "default",
            "mutable-content": 1,
            "category": "reminder",
        }
    }


def test_alert_collapses_by_task_id_and_expires_after_an_hour(
    services, endpoint, iphone
):
    task_id = push_reminder(services, iphone)

    assert get_apns_headers(endpoint.requests[0]) == {
        "apns-push-type": "alert",
        "apns-topic": "app.sunup",
        "apns-priority": "10",
        "apns-expiration": str(int(REMINDER_TIME.timestamp()) + 3600),
        "apns-collapse-id": task_id,
    }


@pytest.mark.parametrize(("sandbox", "prefix"), [(False, ""), (True, "/sandbox")])
def test_registration_selects_the_apns_environment(
    services, endpoint, owner, registration, sandbox, prefix
):
    registration.sandbox = sandbox

    push_reminder(services, register_device(owner, "ios", registration))

    expected_path = f"{prefix}/3/device/{registration.token}"
    assert endpoint.requests[0].headers[":path"] == expected_path


@pytest.mark.parametrize("character", ["😀", "\x01"])
def test_longest_title_fits_the_payload_limit(services, endpoint, iphone, character):
    push_reminder(services, iphone, character * 500)

    assert len(endpoint.requests[0].body) <= 4096


def test_provider_token_is_signed_with_the_team_key(
    services, push_settings, endpoint, iphone
):
    push_reminder(services, iphone)

    public_key = load_private_key(push_settings.apns_private_key).public_key()
    token = jwt.decode_complete(
        endpoint.requests[0].headers["authorization"].removeprefix("bearer "),
        jwt.Key.load(public_key, "ES256"),
        ["ES256"],
        options={"verify_iat": False},
    )
    assert token["header"]["kid"] == "KEY1234567"
    assert token["payload"] == {"iss": "TEAM123456", "iat": REMINDER_TIME.timestamp()}


@pytest.mark.parametrize(("minutes", "expected_count"), [(39, 1), (40, 2)])
def test_provider_token_is_reused_for_40_minutes(
    services, endpoint, iphone, minutes, expected_count
):
    push_reminder(services, iphone)

    push_reminder(services, iphone, minutes=minutes)

    first_request, second_request = endpoint.requests
    tokens = {
        first_request.headers["authorization"],
        second_request.headers["authorization"],
    }
    assert len(tokens) == expected_count


def test_sync_push_is_a_background_push_that_apns_does_not_store(
    services, endpoint, owner, iphone
):
    create_reminder(owner)

    run_scan(services, START_TIME, seconds=10)

    [request] = endpoint.requests
    assert json.loads(request.body) == {"aps": {"content-available": 1}, "type": "sync"}
    assert get_apns_headers(request) == {
        "apns-push-type": "background",
        "apns-topic": "app.sunup",
        "apns-priority": "5",
        "apns-expiration": "0",
    }


def test_activity_push_goes_to_the_activity_token_and_topic(
    services, endpoint, owner, iphone
):
    focus_id = start_focus_activity(iphone, activity_token="ac71")
    owner.push_mutation("focusSession.update", focus_id, state="stopped")

    run_scan(services, START_TIME)

    headers = endpoint.requests[0].headers
    assert headers[":path"] == "/3/device/ac71"
    assert headers["apns-topic"] == "app.sunup.push-type.liveactivity"
    assert headers["apns-push-type"] == "liveactivity"


@pytest.mark.parametrize(
    ("state", "expected_fields"),
    [
        ("running", {"event": "update", "stale-date": START_EPOCH_SEC + 1500}),
        ("paused", {"event": "update"}),
        ("stopped", {"event": "end", "dismissal-date": START_EPOCH_SEC}),
    ],
)
def test_activity_event_and_dates_follow_the_focus_state(
    services, endpoint, owner, iphone, state, expected_fields
):
    focus_id = start_focus_activity(iphone, activity_token="ac71")
    owner.push_mutation("focusSession.update", focus_id, state=state)

    run_scan(services, START_TIME)

    fields = json.loads(endpoint.requests[0].body)["aps"]
    assert fields.pop("content-state")["endEpochSec"] == START_EPOCH_SEC + 1500
    assert fields == {"timestamp": START_EPOCH_SEC, **expected_fields}
