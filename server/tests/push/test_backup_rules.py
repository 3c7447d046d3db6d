"""Whether and when a device gets a push, given its report."""

from uuid import uuid4

from sunup.core.schemas import format_instant
from tests.support.push import (
    REMINDER_TIME,
    build_reminder_key,
    create_reminder,
    run_scan,
)


def test_phone_that_never_synced_the_reminder_gets_its_alert(
    services, gateway, owner, iphone
):
    task_id = create_reminder(owner, title="Call plumber")

    run_scan(services, REMINDER_TIME)

    assert gateway.list_alerts(iphone) == [
        {
            "type": "alert",
            "kind": "reminder",
            "notificationId": task_id,
            "occurrenceKey": f"{task_id}:1803895200",
            "title": "Call plumber",
            "body": "Reminder",
            "taskId": task_id,
        }
    ]


def test_iphone_that_scheduled_the_reminder_gets_no_push(services, gateway, iphone):
    task_id = create_reminder(iphone.account)
    iphone.send_report(scheduledKeys=[build_reminder_key(task_id)])

    run_scan(services, REMINDER_TIME, minutes=5)

    assert gateway.list_alerts(iphone) == []


def test_after_a_lost_report_the_push_has_the_key_of_the_local_notification(
    services, gateway, iphone
):
    task_id = create_reminder(iphone.account, REMINDER_TIME.replace(microsecond=999000))

    run_scan(services, REMINDER_TIME, seconds=1)

    assert gateway.list_alert_keys(iphone) == [build_reminder_key(task_id)]


def test_report_of_one_device_does_not_affect_another(
    services, gateway, iphone, browser
):
    key = build_reminder_key(create_reminder(iphone.account))
    iphone.send_report(scheduledKeys=[key])

    run_scan(services, REMINDER_TIME)

    assert gateway.list_alert_keys(browser) == [key]


def test_android_with_an_exact_alarm_gets_no_push_for_a_minute(
    services, gateway, android
):
    key = build_reminder_key(create_reminder(android.account))
    android.send_report(scheduledKeys=[key])

    run_scan(services, REMINDER_TIME, seconds=59)

    assert gateway.list_alerts(android) == []


def test_android_with_an_exact_alarm_gets_the_push_after_a_minute(
    services, gateway, android
):
    key = build_reminder_key(create_reminder(android.account))
    android.send_report(scheduledKeys=[key])
    run_scan(services, REMINDER_TIME)

    run_scan(services, REMINDER_TIME, seconds=60)

    assert gateway.list_alert_keys(android) == [key]


def test_android_that_reports_delivery_within_the_minute_gets_no_push(
    services, gateway, android
):
    key = build_reminder_key(create_reminder(android.account))
    android.send_report(scheduledKeys=[key])
    run_scan(services, REMINDER_TIME)
    android.send_report(deliveredKeys=[key])

    run_scan(services, REMINDER_TIME, seconds=60)

    assert gateway.list_alerts(android) == []


def test_android_with_an_inexact_alarm_gets_the_push_on_time(
    services, gateway, android
):
    key = build_reminder_key(create_reminder(android.account))
    android.send_report(scheduledKeys=[key], exactAlarmsAllowed=False)

    run_scan(services, REMINDER_TIME)

    assert gateway.list_alert_keys(android) == [key]


def test_browser_gets_the_push_even_if_it_scheduled_the_reminder(
    services, gateway, browser
):
    key = build_reminder_key(create_reminder(browser.account))
    browser.send_report(scheduledKeys=[key])

    run_scan(services, REMINDER_TIME)

    assert gateway.list_alert_keys(browser) == [key]


def test_schedule_without_notification_permission_does_not_prevent_the_push(
    services, gateway, iphone
):
    key = build_reminder_key(create_reminder(iphone.account))
    iphone.send_report(scheduledKeys=[key], notificationsAllowed=False)

    run_scan(services, REMINDER_TIME)

    assert gateway.list_alert_keys(iphone) == [key]


def test_reminder_created_and_fired_offline_is_not_pushed_after_reconnecting(
    services, clock, gateway, android
):
    task_id = str(uuid4())
    mutation = android.account.build_mutation(
        "task.create", task_id, title="Call", reminderAt=format_instant(REMINDER_TIME)
    )
    clock.advance_time(minutes=70)
    android.send_report(mutation, deliveredKeys=[build_reminder_key(task_id)])

    run_scan(services, clock.now())

    assert gateway.list_alerts(android) == []
