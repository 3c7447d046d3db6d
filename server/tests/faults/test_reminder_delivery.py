from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import text

from dev.ports import LOOPBACK_HOST
from sunup.core.schemas import format_instant
from tests.faults.deployment import WORKER_NAMES
from tests.support.waiting import wait_for_lock_waiter, wait_until

pytestmark = pytest.mark.xdist_group("faults")

APNS_REGISTRATION = {
    "transport": "apns",
    "sandbox": True,
    "encryptionKey": "A" * 43 + "=",
}


@pytest.fixture(autouse=True)
def registered_device(deployment, owner):
    url = f"http://{LOOPBACK_HOST}:{deployment.second_api_port}/devices/{uuid4()}"
    body = {"platform": "ios", "push": APNS_REGISTRATION | {"token": uuid4().hex * 2}}
    owner.send_request("PUT", url, json=body).raise_for_status()


def create_due_reminder(account):
    return account.create_task(reminderAt=format_instant(datetime.now(UTC)))


def count_pushes(deployment, task_id):
    return deployment.read_logs(*WORKER_NAMES).count(f'"taskId":"{task_id}"')


def count_pushes_after_next_scan(deployment, account, task_id):
    """Wait for the push, then for a later scan, which could have repeated it."""
    wait_until(lambda: count_pushes(deployment, task_id))
    sentinel_task_id = create_due_reminder(account)
    wait_until(lambda: count_pushes(deployment, sentinel_task_id))
    return count_pushes(deployment, task_id)


def test_reminder_due_in_a_redis_outage_is_pushed_once(deployment, owner):
    with deployment.inject_outage("redis"):
        task_id = create_due_reminder(owner)

    assert count_pushes_after_next_scan(deployment, owner, task_id) == 1


def test_reminder_is_pushed_once_after_the_workers_are_killed_mid_scan(
    deployment, owner
):
    database = deployment.services.database
    with database.begin_transaction() as session:
        # A scan reads this table after the reminders and before its commit.
        session.execute(text("LOCK TABLE summary_schedules"))
        task_id = create_due_reminder(owner)
        wait_for_lock_waiter(database)
        deployment.crash_and_restart(*WORKER_NAMES)

    assert count_pushes_after_next_scan(deployment, owner, task_id) == 1
