import pytest

REMINDER_AT = "2027-03-05T18:00:00.000Z"


@pytest.fixture
def task_id(owner):
    return owner.create_task(
        status="scheduled", scheduledDate="2027-03-05", reminderAt=REMINDER_AT
    )


def test_scheduling_an_inbox_task_returns_only_its_schedule(owner, assistant):
    task_id = owner.create_task(reminderAt=REMINDER_AT)

    result = assistant.call_tool(
        "update_schedule", taskId=task_id, scheduledDate="tomorrow"
    )

    assert result == {
        "today": "2027-02-28",
        "timezone": "Pacific/Honolulu",
        "taskId": task_id,
        "status": "scheduled",
        "scheduledDate": "2027-03-01",
        "reminderAt": "2027-03-05T08:00:00-10:00",
    }


@pytest.mark.parametrize(
    ("arguments", "expected_schedule"),
    [
        ({"scheduledDate": "someday"}, (None, REMINDER_AT)),
        ({"scheduledDate": "today", "reminderAt": None}, ("2027-02-28", REMINDER_AT)),
        ({"clearReminder": True}, ("2027-03-05", None)),
        (
            {"reminderAt": "2027-03-02T07:00"},
            ("2027-03-05", "2027-03-02T17:00:00.000Z"),
        ),
    ],
)
def test_only_the_given_fields_change(
    owner, assistant, task_id, arguments, expected_schedule
):
    assistant.call_tool("update_schedule", taskId=task_id, **arguments)

    task = owner.find_task(task_id)
    assert (task["scheduledDate"], task["reminderAt"]) == expected_schedule


@pytest.mark.parametrize(
    ("old_date", "reminder_at", "arguments", "expected_reminder_at"),
    [
        ("2027-03-05", REMINDER_AT, {}, "2027-03-08T08:00:00-10:00"),
        ("2027-02-20", "2027-02-28T23:30:00-10:00", {}, "2027-03-08T23:30:00-10:00"),
        ("2027-03-04", REMINDER_AT, {}, "2027-03-05T08:00:00-10:00"),
        ("2027-03-05", REMINDER_AT, {"clearReminder": True}, None),
    ],
    ids=["on-old-date", "carried-over", "on-another-date", "cleared"],
)
def test_only_a_reminder_on_the_old_date_moves(
    owner, assistant, old_date, reminder_at, arguments, expected_reminder_at
):
    task_id = owner.create_task(
        status="scheduled", scheduledDate=old_date, reminderAt=reminder_at
    )

    result = assistant.call_tool(
        "update_schedule", taskId=task_id, scheduledDate="2027-03-08", **arguments
    )

    assert result["reminderAt"] == expected_reminder_at


def test_reminder_keeps_a_task_in_the_inbox(owner, assistant):
    result = assistant.call_tool(
        "update_schedule", taskId=owner.create_task(), reminderAt=REMINDER_AT
    )

    assert result["status"] == "inbox"


def test_rescheduling_does_not_override_an_offline_completion(
    clock, owner, assistant, task_id
):
    completion = owner.build_mutation("task.update", task_id, status="done")
    clock.advance_time(minutes=5)
    assistant.call_tool("update_schedule", taskId=task_id, scheduledDate="tomorrow")

    owner.push_mutations(completion)

    assert owner.find_task(task_id)["status"] == "done"


@pytest.mark.parametrize("status", ["done", "dropped"])
def test_closed_task_is_not_reopened(owner, assistant, status):
    task_id = owner.create_task(status=status)

    message = assistant.get_tool_error(
        "update_schedule", taskId=task_id, scheduledDate="today"
    )

    assert message == f"taskId: task {task_id} is {status}, not open"


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ({}, "scheduledDate, reminderAt or clearReminder: at least one is required"),
        (
            {"reminderAt": REMINDER_AT, "clearReminder": True},
            "clearReminder: cannot be combined with reminderAt",
        ),
        (
            {"reminderAt": "2027-02-28T22:00"},
            "reminderAt: must be later than now, 2027-02-28T23:00:00-10:00",
        ),
    ],
)
def test_invalid_arguments_are_named(assistant, task_id, arguments, expected_message):
    message = assistant.get_tool_error("update_schedule", taskId=task_id, **arguments)

    assert message == expected_message
