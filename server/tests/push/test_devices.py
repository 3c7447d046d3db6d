import pytest

from tests.support.push import (
    REMINDER_TIME,
    Device,
    build_reminder_key,
    create_registration,
    create_reminder,
    register_device,
    run_scan,
)


def test_new_registration_replaces_the_token(services, gateway, browser):
    registration = create_registration("web")
    browser.send_registration(registration.model_dump())
    create_reminder(browser.account)

    run_scan(services, REMINDER_TIME)

    assert [push.registration for push in gateway.pushes] == [registration]


def test_null_registration_stops_pushes(services, gateway, browser):
    browser.send_registration(None)
    create_reminder(browser.account)

    run_scan(services, REMINDER_TIME)

    assert gateway.pushes == []


def test_registration_keeps_an_earlier_report(services, gateway, owner):
    iphone = Device(owner, "ios")
    iphone.send_report(scheduledKeys=[build_reminder_key(create_reminder(owner))])
    iphone.send_registration(create_registration("ios").model_dump()).raise_for_status()

    run_scan(services, REMINDER_TIME)

    assert gateway.pushes == []


def test_token_registered_by_the_next_user_of_a_phone_leaves_the_previous_user(
    services, gateway, owner, stranger
):
    registration = create_registration("ios")
    register_device(owner, "ios", registration)
    register_device(stranger, "ios", registration)
    create_reminder(owner)

    run_scan(services, REMINDER_TIME)

    assert gateway.pushes == []


def test_new_device_id_replaces_the_device_of_its_session(services, gateway, iphone):
    reinstalled_app = register_device(iphone.account, "ios")
    create_reminder(iphone.account)

    run_scan(services, REMINDER_TIME)

    assert [str(push.device_id) for push in gateway.pushes] == [reinstalled_app.id]


def test_registration_for_the_device_of_another_user_is_404(stranger, iphone):
    response = Device(stranger, "ios", iphone.id).send_registration(None)

    assert response.status_code == 404


def test_activity_token_for_the_device_of_another_user_is_404(stranger, iphone):
    response = Device(stranger, "ios", iphone.id).send_activity_token("ac71")

    assert response.status_code == 404


def test_report_for_the_device_of_another_user_is_ignored(
    services, gateway, stranger, iphone
):
    key = build_reminder_key(create_reminder(iphone.account))
    Device(stranger, "ios", iphone.id).send_report(deliveredKeys=[key])

    run_scan(services, REMINDER_TIME)

    assert gateway.list_alert_keys(iphone) == [key]


@pytest.mark.parametrize(
    "fields",
    [
        {"token": ""},
        {"token": "ab/../cd"},
        {"token": "ab" * 257},
        {"encryptionKey": "c2hvcnQ="},
        {"transport": "sms"},
    ],
)
def test_invalid_apns_registration_is_422(owner, fields):
    push = create_registration("ios").model_dump() | fields

    response = Device(owner, "ios").send_registration(push)

    assert response.status_code == 422
