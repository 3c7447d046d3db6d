"""Leases, retries, gone tokens and cleanup."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from sqlalchemy import func, select

from sunup.push.gateway import SendResult
from sunup.push.jobs import delete_old_deliveries
from sunup.push.models import PushDeliveryRow
from sunup.reminders.jobs import scan_reminders
from tests.support.push import (
    REMINDER_TIME,
    build_reminder_key,
    create_reminder,
    run_scan,
)


@pytest.fixture
def task_id(owner, browser):
    return create_reminder(owner)


def run_failing_scan(services, gateway):
    """Leave the due deliveries waiting for their first retry."""
    gateway.result = SendResult.FAILED
    run_scan(services, REMINDER_TIME)
    gateway.result = SendResult.ACCEPTED
    gateway.pushes.clear()


def exit_worker():
    raise SystemExit


def run_interrupted_scan(services, gateway, **offset):
    gateway.on_send = exit_worker
    with pytest.raises(SystemExit):
        run_scan(services, REMINDER_TIME, **offset)


def test_concurrent_scans_push_each_reminder_once(
    services, clock, gateway, owner, browser
):
    keys = [build_reminder_key(create_reminder(owner)) for _ in range(20)]
    clock.current_time = REMINDER_TIME

    with ThreadPoolExecutor() as executor:
        list(executor.map(scan_reminders, [services] * 4))

    assert sorted(gateway.list_alert_keys(browser)) == sorted(keys)


def test_scan_skips_a_delivery_that_another_worker_is_sending(
    services, gateway, task_id
):
    gateway.on_send = partial(run_scan, services, REMINDER_TIME, seconds=29)

    run_scan(services, REMINDER_TIME)

    assert len(gateway.pushes) == 1


def test_delivery_of_a_dead_worker_is_sent_when_its_lease_expires(
    services, gateway, task_id
):
    run_interrupted_scan(services, gateway)

    run_scan(services, REMINDER_TIME, seconds=30)

    assert len(gateway.pushes) == 1


def test_delivery_is_dropped_after_three_workers_died_sending_it(
    services, gateway, task_id
):
    for minutes in range(3):
        run_interrupted_scan(services, gateway, minutes=minutes)

    run_scan(services, REMINDER_TIME, minutes=3)

    assert gateway.pushes == []


def test_failed_push_is_retried_until_it_is_accepted(services, gateway, task_id):
    run_failing_scan(services, gateway)

    for minutes in range(1, 5):
        run_scan(services, REMINDER_TIME, minutes=minutes)

    assert len(gateway.pushes) == 1


def test_push_is_dropped_after_three_failures(services, gateway, task_id):
    gateway.result = SendResult.FAILED

    for minutes in range(6):
        run_scan(services, REMINDER_TIME, minutes=minutes)

    assert len(gateway.pushes) == 3


def test_push_that_a_busy_gateway_did_not_attempt_is_not_dropped(
    services, gateway, task_id
):
    gateway.result = SendResult.NOT_ATTEMPTED

    for minutes in range(6):
        run_scan(services, REMINDER_TIME, minutes=minutes)

    assert len(gateway.pushes) == 6


def test_android_backup_delay_does_not_count_as_an_attempt(services, gateway, android):
    key = build_reminder_key(create_reminder(android.account))
    android.send_report(scheduledKeys=[key])
    gateway.result = SendResult.FAILED

    for minutes in range(6):
        run_scan(services, REMINDER_TIME, minutes=minutes)

    assert len(gateway.pushes) == 3


def test_retry_has_the_current_title(services, gateway, owner, browser, task_id):
    run_failing_scan(services, gateway)
    owner.update_task(task_id, title="Buy blue paint")

    run_scan(services, REMINDER_TIME, minutes=1)

    assert gateway.list_alerts(browser)[0]["title"] == "Buy blue paint"


@pytest.mark.parametrize(
    ("mutation_type", "fields"),
    [
        ("task.update", {"status": "done"}),
        ("task.update", {"status": "dropped"}),
        ("task.update", {"reminderAt": None}),
        ("task.update", {"reminderAt": "2027-03-02T10:00:00Z"}),
        ("task.delete", {}),
    ],
)
def test_retry_is_cancelled_with_the_reminder(
    services, gateway, owner, task_id, mutation_type, fields
):
    run_failing_scan(services, gateway)
    owner.push_mutation(mutation_type, task_id, **fields)

    run_scan(services, REMINDER_TIME, minutes=1)

    assert gateway.pushes == []


def test_retry_is_cancelled_by_a_hand_off(
    services, gateway, owner, member, shared_project_id, task_id
):
    run_failing_scan(services, gateway)
    owner.update_task(task_id, projectId=shared_project_id, assigneeId=member.id)

    run_scan(services, REMINDER_TIME, minutes=1)

    assert gateway.pushes == []


def test_token_that_is_gone_gets_no_further_push(
    services, gateway, owner, browser, task_id
):
    gateway.result = SendResult.TOKEN_GONE
    run_scan(services, REMINDER_TIME)
    create_reminder(owner)

    run_scan(services, REMINDER_TIME, minutes=1)

    assert gateway.list_alert_keys(browser) == [build_reminder_key(task_id)]


@pytest.mark.parametrize(("age_hours", "expected_count"), [(71, 1), (72, 0)])
def test_cleanup_deletes_deliveries_after_three_days(
    services, database, clock, task_id, age_hours, expected_count
):
    run_scan(services, REMINDER_TIME)
    clock.advance_time(hours=age_hours)

    delete_old_deliveries(services)

    with database.open_read_session() as session:
        row_count = session.scalar(select(func.count()).select_from(PushDeliveryRow))
    assert row_count == expected_count
