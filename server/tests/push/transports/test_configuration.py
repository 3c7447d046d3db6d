import pytest
from pydantic import ValidationError

from dev.push.keys import encode_private_key, generate_private_key
from sunup.push.settings import PushSettings
from tests.support.push import Device, create_registration

PRIVATE_KEY = encode_private_key(generate_private_key())


@pytest.fixture
def push_settings():
    return PushSettings(apns_private_key=None, vapid_private_key=None)


def test_server_without_keys_reports_no_transport(owner):
    response = owner.send_request("GET", "/push/config")

    assert response.json() == {"vapidPublicKey": None, "apnsAvailable": False}


@pytest.mark.parametrize(
    "push_settings",
    [PushSettings(apns_private_key=PRIVATE_KEY, apns_key_id="K", apns_team_id="T")],
)
def test_server_with_an_apns_key_reports_apns(owner):
    response = owner.send_request("GET", "/push/config")

    assert response.json() == {"vapidPublicKey": None, "apnsAvailable": True}


@pytest.mark.parametrize("platform", ["ios", "web"])
def test_server_without_keys_refuses_a_registration(owner, platform):
    push = create_registration(platform).model_dump()

    response = Device(owner, platform).send_registration(push)

    assert response.json()["errorCode"] == "pushUnsupported"


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"apns_private_key": PRIVATE_KEY}, "APNS_KEY_ID"),
        ({"vapid_private_key": PRIVATE_KEY}, "VAPID_SUBJECT"),
        ({"vapid_private_key": "not a key"}, "PEM"),
    ],
)
def test_incomplete_settings_name_the_cause(fields, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        PushSettings(**fields)
