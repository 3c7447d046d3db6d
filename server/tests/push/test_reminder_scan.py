"""Which reminders are due, and for whom."""

from datetime import timedelta

import pytest

from sunup.core.schemas import format_instant
from sunup.push.jobs import BATCH_SIZE
from tests.support.push import (
    REMINDER_TIME,
    build_reminder_key,
    create_reminder,
    register_device,
    run_scan,
)

LATER_TIME = REMINDER_TIME + timedelta(minutes=10)


def create_reminders(account, instants):
    """Return the occurrence keys."""
    mutations = [
        account.build_mutation(
            "task.create", title="Stretch", reminderAt=format_instant(instant)
        )
        for instant in instants
    ]
    account.push_mutations(*mutations)
    return [
        build_reminder_key(mutation["targetId"], instant)
        for mutation, instant in zip(mutations, instants, strict=True)
    ]


def test_reminder_is_not_pushed_before_its_time(services, gateway, owner, browser):
    create_reminder(owner)

    run_scan(services, REMINDER_TIME, milliseconds=-1)

    assert gateway.pushes == []


def test_reminder_ten_years_ahead_is_not_pushed(services, gateway, owner, browser):
    create_reminder(owner, REMINDER_TIME.replace(year=2037))

    run_scan(services, REMINDER_TIME, days=30)

    assert gateway.pushes == []


def test_later_scan_does_not_repeat_the_push(services, gateway, owner, browser):
    task_id = create_reminder(owner)
    run_scan(services, REMINDER_TIME)

    run_scan(services, LATER_TIME)

    assert gateway.list_alert_keys(browser) == [build_reminder_key(task_id)]


@pytest.mark.parametrize(("outage_minutes", "expected_count"), [(59, 1), (60, 0)])
def test_reminder_due_during_an_outage_is_pushed_for_an_hour(
    services, gateway, owner, browser, outage_minutes, expected_count
):
    create_reminder(owner)

    run_scan(services, REMINDER_TIME, minutes=outage_minutes)

    assert len(gateway.pushes) == expected_count


def test_second_reminder_on_a_task_is_pushed(services, gateway, owner, browser):
    task_id = create_reminder(owner)
    run_scan(services, REMINDER_TIME)
    owner.update_task(task_id, reminderAt=format_instant(LATER_TIME))

    run_scan(services, LATER_TIME)

    assert gateway.list_alert_keys(browser) == [
        build_reminder_key(task_id),
        build_reminder_key(task_id, LATER_TIME),
    ]


def test_snoozed_reminder_does_not_repeat_early(services, gateway, owner, browser):
    task_id = create_reminder(owner)
    run_scan(services, REMINDER_TIME)
    browser.account.update_task(task_id, reminderAt=format_instant(LATER_TIME))

    run_scan(services, LATER_TIME, seconds=-1)

    assert gateway.list_alert_keys(browser) == [build_reminder_key(task_id)]


def test_reminder_moved_and_moved_back_is_pushed_only_at_its_first_time(
    services, gateway, owner, browser
):
    task_id = create_reminder(owner)
    owner.update_task(task_id, reminderAt=format_instant(LATER_TIME))
    owner.update_task(task_id, reminderAt=format_instant(REMINDER_TIME))

    run_scan(services, LATER_TIME)

    assert gateway.list_alert_keys(browser) == [build_reminder_key(task_id)]


def test_title_edit_after_the_push_does_not_repeat_it(
    services, gateway, owner, browser
):
    task_id = create_reminder(owner, title="Call")
    run_scan(services, REMINDER_TIME)
    owner.update_task(task_id, title="Call plumber")

    run_scan(services, LATER_TIME)

    assert [alert["title"] for alert in gateway.list_alerts(browser)] == ["Call"]


@pytest.mark.parametrize("status", ["done", "dropped"])
def test_closed_task_is_not_pushed(services, gateway, owner, browser, status):
    create_reminder(owner, status=status)

    run_scan(services, REMINDER_TIME)

    assert gateway.pushes == []


def test_reminder_of_a_handed_off_task_goes_only_to_the_assignee(
    services, gateway, owner, member, shared_project_id, browser, member_phone
):
    create_reminder(owner, projectId=shared_project_id, assigneeId=member.id)
    run_scan(services, REMINDER_TIME, minutes=-1)
    gateway.pushes.clear()

    run_scan(services, REMINDER_TIME)

    assert [str(push.device_id) for push in gateway.pushes] == [member_phone.id]


def test_alert_body_is_the_project_name(services, gateway, owner, browser):
    create_reminder(owner, projectId=owner.create_project("Garden"))

    run_scan(services, REMINDER_TIME)

    assert gateway.list_alerts(browser)[0]["body"] == "Garden"


def test_of_200_reminders_the_150_that_the_iphone_did_not_schedule_are_pushed(
    services, gateway, iphone
):
    instants = [REMINDER_TIME + timedelta(seconds=index) for index in range(200)]
    keys = create_reminders(iphone.account, instants)
    iphone.send_report(scheduledKeys=keys[:50])

    run_scan(services, instants[-1])

    assert sorted(gateway.list_alert_keys(iphone)) == sorted(keys[50:])


def test_more_reminders_in_one_minute_than_a_batch_holds_are_each_pushed_once(
    services, gateway, owner, browser
):
    keys = create_reminders(owner, [REMINDER_TIME] * BATCH_SIZE)
    keys += create_reminders(owner, [REMINDER_TIME])

    run_scan(services, REMINDER_TIME)

    assert sorted(gateway.list_alert_keys(browser)) == sorted(keys)


def test_reminder_from_before_the_sign_in_is_not_pushed(
    services, clock, gateway, sign_in, owner
):
    create_reminder(owner)
    clock.current_time = LATER_TIME
    register_device(sign_in(owner.email), "web")

    run_scan(services, LATER_TIME)

    assert gateway.pushes == []


@pytest.mark.parametrize("path", ["/auth/session", "/account"])
def test_nothing_is_pushed_after_sign_out_or_account_deletion(
    services, gateway, owner, iphone, path
):
    create_reminder(owner)
    iphone.account.send_request("DELETE", path).raise_for_status()

    run_scan(services, REMINDER_TIME)

    assert gateway.pushes == []


def test_nothing_is_pushed_to_an_expired_session(services, gateway, owner, browser):
    reminder_at = REMINDER_TIME + timedelta(days=366)
    create_reminder(owner, reminder_at)

    run_scan(services, reminder_at)

    assert gateway.pushes == []
