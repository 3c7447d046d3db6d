from datetime import UTC, datetime, timedelta

import pytest

from tests.support.fakes import START_TIME
from tests.support.push import register_device, run_scan

# The first 07:30 after START_TIME for a user in UTC.
SUMMARY_TIME = datetime(2027, 3, 2, 7, 30, tzinfo=UTC)


def update_user(account, **fields):
    result = account.push_mutation("user.update", account.id, **fields)
    assert result["status"] == "accepted", result


def list_push_times(services, gateway, start, hours):
    """Scan every 30 minutes and return the UTC times of the scans that pushed."""
    push_times = []
    for index in range(2 * hours):
        gateway.pushes.clear()
        run_scan(services, start, minutes=30 * index)
        push_times += [f"{services.clock.now():%m-%d %H:%M}"] * len(gateway.pushes)
    return push_times


def test_summary_counts_today_with_carried_over_tasks_and_the_inbox(
    services, gateway, owner, browser
):
    for scheduled_date in ("2027-03-01", "2027-03-02", "2027-03-03", None):
        owner.create_task(status="scheduled", scheduledDate=scheduled_date)
    owner.create_task(status="done", scheduledDate="2027-03-02")
    owner.create_task()

    run_scan(services, SUMMARY_TIME)

    assert gateway.list_alerts(browser) == [
        {
            "type": "alert",
            "kind": "summary",
            "notificationId": "summary:2027-03-02",
            "occurrenceKey": "summary:2027-03-02",
            "title": "Good morning",
            "body": "2 tasks today, 1 waiting in inbox",
            "taskId": None,
        }
    ]


def test_summary_is_skipped_when_both_counts_are_0(services, gateway, owner, browser):
    owner.create_task(status="scheduled", scheduledDate="2027-03-03")

    run_scan(services, SUMMARY_TIME)

    assert gateway.pushes == []


def test_task_added_after_a_skipped_summary_does_not_cause_one(
    services, gateway, owner, browser
):
    run_scan(services, SUMMARY_TIME)
    owner.create_task()

    run_scan(services, SUMMARY_TIME, minutes=1)

    assert gateway.pushes == []


def test_handed_off_task_counts_only_for_its_assignee(
    services, gateway, owner, member, shared_project_id, browser, member_phone
):
    owner.create_task(projectId=shared_project_id, assigneeId=member.id)

    run_scan(services, SUMMARY_TIME)

    assert [str(push.device_id) for push in gateway.pushes] == [member_phone.id]


def test_disabled_summary_is_not_pushed(services, gateway, owner, browser):
    owner.create_task()
    update_user(owner, summaryEnabled=False)

    run_scan(services, SUMMARY_TIME)

    assert gateway.pushes == []


def test_iphone_that_scheduled_the_summary_gets_no_push(
    services, gateway, owner, iphone
):
    owner.create_task()
    iphone.send_report(scheduledKeys=["summary:2027-03-02"])

    run_scan(services, SUMMARY_TIME)

    assert gateway.pushes == []


def test_summary_is_in_the_language_of_the_user(services, gateway, owner, browser):
    owner.create_task()
    update_user(owner, locale="de-AT")

    run_scan(services, SUMMARY_TIME)

    assert gateway.list_alerts(browser)[0]["title"] == "Guten Morgen"


def test_today_is_the_local_date_when_it_differs_from_the_utc_date(
    services, gateway, owner, browser
):
    owner.create_task(status="scheduled", scheduledDate="2027-03-02")
    update_user(owner, timezone="Pacific/Kiritimati")

    run_scan(services, SUMMARY_TIME, hours=-14)

    [alert] = gateway.list_alerts(browser)
    assert alert["occurrenceKey"] == "summary:2027-03-02"
    assert alert["body"] == "1 task today, 0 waiting in inbox"


def test_summary_follows_a_changed_time_every_day(services, gateway, owner, browser):
    owner.create_task()
    update_user(owner, summaryTime="10:00")

    push_times = list_push_times(services, gateway, START_TIME, hours=27)

    assert push_times == ["03-01 10:00", "03-02 10:00"]


def test_travelling_west_does_not_repeat_the_summary_of_a_date(
    services, gateway, owner, browser
):
    owner.create_task()
    run_scan(services, SUMMARY_TIME)
    update_user(owner, timezone="America/New_York")

    push_times = list_push_times(services, gateway, SUMMARY_TIME, hours=30)

    assert push_times == ["03-03 12:30"]


@pytest.mark.parametrize(
    ("start", "expected_time"),
    [
        pytest.param(datetime(2027, 3, 28, tzinfo=UTC), "03-28 01:30", id="skipped"),
        pytest.param(datetime(2027, 10, 31, tzinfo=UTC), "10-31 00:30", id="repeated"),
    ],
)
def test_summary_in_a_daylight_saving_hour_is_pushed_once(
    services, gateway, owner, browser, start, expected_time
):
    owner.create_task()
    update_user(owner, timezone="Europe/Berlin", summaryTime="02:30")

    push_times = list_push_times(services, gateway, start - timedelta(hours=1), hours=5)

    assert push_times == [expected_time]


def test_registration_between_the_summary_time_and_the_scan_keeps_the_summary(
    services, clock, gateway, owner, browser
):
    owner.create_task()
    clock.current_time = SUMMARY_TIME + timedelta(seconds=1)
    register_device(owner, "ios")

    run_scan(services, SUMMARY_TIME, seconds=2)

    assert gateway.list_alert_keys(browser) == ["summary:2027-03-02"]
