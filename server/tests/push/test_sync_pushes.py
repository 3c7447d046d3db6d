from functools import partial

from tests.support.fakes import START_TIME
from tests.support.push import Device, create_reminder, run_scan

SYNC_PAYLOAD = {"type": "sync"}


def test_changes_within_ten_seconds_share_one_sync_push(
    services, gateway, owner, android
):
    create_reminder(owner)
    run_scan(services, START_TIME, seconds=9)
    create_reminder(owner)

    for seconds in (10, 20):
        run_scan(services, START_TIME, seconds=seconds)

    assert gateway.list_payloads(android, "sync") == [SYNC_PAYLOAD]


def test_change_after_a_sync_push_causes_another(services, gateway, owner, android):
    create_reminder(owner)
    run_scan(services, START_TIME, seconds=10)
    create_reminder(owner)

    run_scan(services, START_TIME, seconds=20)

    assert gateway.list_payloads(android, "sync") == [SYNC_PAYLOAD] * 2


def test_change_during_a_sync_push_causes_another(services, gateway, owner, android):
    create_reminder(owner)
    gateway.on_send = partial(create_reminder, owner)
    run_scan(services, START_TIME, seconds=10)

    run_scan(services, START_TIME, seconds=20)

    assert gateway.list_payloads(android, "sync") == [SYNC_PAYLOAD] * 2


def test_phone_that_made_the_change_gets_no_sync_push(services, gateway, android):
    create_reminder(android.account)

    run_scan(services, START_TIME, minutes=1)

    assert gateway.pushes == []


def test_browser_gets_no_sync_push(services, gateway, owner, browser):
    create_reminder(owner)

    run_scan(services, START_TIME, minutes=1)

    assert gateway.pushes == []


def test_task_without_a_date_or_reminder_causes_no_sync_push(
    services, gateway, owner, android
):
    owner.create_task()

    run_scan(services, START_TIME, minutes=1)

    assert gateway.pushes == []


def test_android_without_a_distributor_gets_no_push(services, gateway, sign_in, owner):
    Device(sign_in(owner.email), "android").send_registration(None).raise_for_status()
    create_reminder(owner, START_TIME)

    run_scan(services, START_TIME, minutes=1)

    assert gateway.pushes == []
