from dataclasses import fields
from datetime import timedelta
from uuid import uuid4

import pytest

from sunup.tasks.models import TaskRow
from sunup.tasks.record import TaskRecord
from tests.support.fakes import START_TIME
from tests.support.results import ACCEPTED, get_outcome

EARLIER = START_TIME - timedelta(minutes=1)


def test_task_record_has_a_field_for_each_column():
    assert {field.name for field in fields(TaskRecord)} == set(
        TaskRow.__table__.columns.keys()
    )


def test_create_needs_only_a_title(owner):
    task_id = owner.create_task("Buy paint")

    assert owner.find_task(task_id) == {
        "id": task_id,
        "ownerId": owner.id,
        "projectId": None,
        "title": "Buy paint",
        "notes": None,
        "tagIds": [],
        "status": "inbox",
        "scheduledDate": None,
        "reminderAt": None,
        "assigneeId": None,
        "assignedById": None,
        "source": "typed",
        "sortIndex": 1803891600000,
        "createdAt": "2027-03-01T09:00:00.000Z",
        "updatedAt": "2027-03-01T09:00:00.000Z",
        "completedAt": None,
        "droppedAt": None,
    }


def test_second_create_of_a_task_changes_nothing(owner):
    task_id = owner.create_task("First")

    result = owner.push_mutation("task.create", task_id, title="Second")

    assert get_outcome(result) == ACCEPTED
    assert [task["title"] for task in owner.list_tasks()] == ["First"]


def test_earlier_edit_of_a_field_loses(owner):
    task_id = owner.create_task("Later title")

    owner.update_task(task_id, updated_at=EARLIER, title="Earlier title")

    assert owner.find_task(task_id)["title"] == "Later title"


def test_fields_of_one_edit_are_merged_separately(owner, clock):
    task_id = owner.create_task(notes="First notes")
    clock.advance_time(minutes=1)
    owner.update_task(task_id, title="Online title")

    owner.update_task(
        task_id, updated_at=START_TIME, title="Offline title", notes="Offline notes"
    )

    task = owner.find_task(task_id)
    assert (task["title"], task["notes"]) == ("Online title", "Offline notes")


def test_later_arrival_wins_a_tie(owner):
    task_id = owner.create_task("First")

    owner.update_task(task_id, title="Second")

    assert owner.find_task(task_id)["title"] == "Second"


def test_unchanged_value_still_beats_an_earlier_edit(owner, clock):
    task_id = owner.create_task()
    clock.advance_time(minutes=1)
    owner.update_task(task_id, scheduledDate=None)

    owner.update_task(task_id, updated_at=START_TIME, scheduledDate="2027-03-02")

    assert owner.find_task(task_id)["scheduledDate"] is None


def test_future_timestamp_is_clamped_to_server_time(owner, clock):
    task_id = owner.create_task()
    owner.update_task(
        task_id, updated_at=START_TIME + timedelta(days=365), title="Fast clock"
    )
    clock.advance_time(seconds=1)

    owner.update_task(task_id, title="Correct clock")

    assert owner.find_task(task_id)["title"] == "Correct clock"


def test_update_does_not_recreate_a_deleted_task(owner):
    task_id = owner.create_task()
    owner.push_mutation("task.delete", task_id, EARLIER)

    result = owner.update_task(task_id, title="Edited offline")

    assert get_outcome(result) == "notFound"
    assert owner.list_tasks() == []


def test_delete_of_a_missing_task_is_accepted(owner):
    assert get_outcome(owner.push_mutation("task.delete")) == ACCEPTED


def test_task_created_and_deleted_in_one_push_leaves_nothing(owner):
    task_id = str(uuid4())

    owner.push_mutations(
        owner.build_mutation(
            "task.create", task_id, title="A", tagIds=[owner.create_tag()]
        ),
        owner.build_mutation("task.delete", task_id),
    )

    assert owner.list_tasks() == []


@pytest.mark.parametrize(
    ("status", "expected_completed_at", "expected_dropped_at"),
    [
        ("done", "2027-03-01T10:00:00.000Z", None),
        ("dropped", None, "2027-03-01T10:00:00.000Z"),
        ("inbox", None, None),
    ],
)
def test_status_sets_its_timestamp(
    owner, clock, status, expected_completed_at, expected_dropped_at
):
    task_id = owner.create_task(status="done")
    clock.advance_time(hours=1)

    owner.update_task(task_id, status=status)

    task = owner.find_task(task_id)
    assert task["completedAt"] == expected_completed_at
    assert task["droppedAt"] == expected_dropped_at


@pytest.mark.parametrize(
    ("status", "name"), [("done", "completedAt"), ("dropped", "droppedAt")]
)
@pytest.mark.parametrize(
    ("closed_at", "expected_instant"),
    [
        ("2027-02-01T10:00:00.000Z", "2027-02-01T10:00:00.000Z"),
        ("2027-04-01T10:00:00.000Z", "2027-03-01T09:00:00.000Z"),
    ],
)
def test_closed_at_can_only_backdate_a_status(
    owner, status, name, closed_at, expected_instant
):
    task_id = owner.create_task()

    owner.update_task(task_id, status=status, closedAt=closed_at)

    assert owner.find_task(task_id)[name] == expected_instant


def test_closed_at_is_ignored_when_its_status_loses(owner):
    task_id = owner.create_task(status="done")
    expected_task = owner.find_task(task_id)

    owner.update_task(
        task_id, updated_at=EARLIER, status="done", closedAt="2027-02-01T10:00:00Z"
    )

    assert owner.find_task(task_id) == expected_task


def test_past_reminder_from_an_offline_queue_is_stored_in_utc(owner):
    task_id = owner.create_task(reminderAt="2027-02-01T10:30:00+01:00")

    assert owner.find_task(task_id)["reminderAt"] == "2027-02-01T09:30:00.000Z"
