import pytest


def list_ids(page):
    return [task["id"] for task in page["tasks"]]


def test_task_has_names_and_local_times(owner, member, assistant, shared_project_id):
    task_id = owner.create_task(
        "Buy paint",
        notes="Matt white",
        projectId=shared_project_id,
        tagIds=[owner.create_tag("errand")],
        assigneeId=member.id,
        reminderAt="2027-03-05T18:00:00.000Z",
    )

    assert assistant.call_tool("find_tasks")["tasks"] == [
        {
            "id": task_id,
            "title": "Buy paint",
            "notes": "Matt white",
            "notesTruncated": False,
            "status": "inbox",
            "scheduledDate": None,
            "reminderAt": "2027-03-05T08:00:00-10:00",
            "project": "Home",
            "tags": ["errand"],
            "responsibleMember": "Sam",
            "source": "typed",
            "createdDate": "2027-02-28",
        }
    ]


def test_empty_result_has_the_date_and_a_zero_count(assistant):
    assert assistant.call_tool("find_tasks") == {
        "today": "2027-02-28",
        "timezone": "Pacific/Honolulu",
        "totalCount": 0,
        "nextCursor": None,
        "tasks": [],
    }


@pytest.mark.parametrize(
    ("arguments", "expected_titles"),
    [
        ({}, ["carried", "handed off", "inbox", "someday", "today", "tomorrow"]),
        ({"view": "inbox"}, ["inbox"]),
        ({"view": "today"}, ["carried", "today"]),
        ({"view": "upcoming"}, ["tomorrow"]),
        ({"view": "someday"}, ["someday"]),
        ({"view": "done"}, ["done"]),
        ({"view": "dropped"}, ["dropped"]),
        ({"view": "all", "project": "HOME"}, ["done", "handed off"]),
        ({"tag": "Errand"}, ["inbox"]),
        ({"scheduledFrom": "2027-02-28"}, ["today", "tomorrow"]),
        ({"scheduledTo": "2027-02-27"}, ["carried"]),
    ],
)
def test_filter_selects_only_the_matching_tasks(
    owner, member, assistant, shared_project_id, arguments, expected_titles
):
    owner.create_task("inbox", tagIds=[owner.create_tag("errand")])
    owner.create_task("carried", status="scheduled", scheduledDate="2027-02-27")
    owner.create_task("today", status="scheduled", scheduledDate="2027-02-28")
    owner.create_task("tomorrow", status="scheduled", scheduledDate="2027-03-01")
    owner.create_task("someday", status="scheduled")
    owner.create_task("done", status="done", projectId=shared_project_id)
    owner.create_task("dropped", status="dropped")
    owner.create_task("handed off", projectId=shared_project_id, assigneeId=member.id)

    assert assistant.find_titles(**arguments) == expected_titles


def test_newest_task_comes_first(clock, owner, assistant):
    older_id = owner.create_task()
    clock.advance_time(milliseconds=1)
    newer_id = owner.create_task()

    assert list_ids(assistant.call_tool("find_tasks")) == [newer_id, older_id]


def test_first_page_has_50_tasks_and_the_total_count(owner, assistant):
    owner.push_mutations(
        *(owner.build_mutation("task.create", title="Task") for _ in range(51))
    )

    page = assistant.call_tool("find_tasks")

    assert (len(page["tasks"]), page["totalCount"]) == (50, 51)


def test_cursor_returns_each_task_once_despite_equal_timestamps(owner, assistant):
    task_ids = [owner.create_task() for _ in range(4)]

    first = assistant.call_tool("find_tasks", limit=2)
    second = assistant.call_tool("find_tasks", limit=2, cursor=first["nextCursor"])

    assert list_ids(first) + list_ids(second) == sorted(task_ids, reverse=True)
    assert (second["totalCount"], second["nextCursor"]) == (4, None)


def test_scheduling_one_page_does_not_shift_the_next(owner, assistant):
    second_id, first_id = sorted(owner.create_task() for _ in range(2))
    cursor = assistant.call_tool("find_tasks", view="inbox", limit=1)["nextCursor"]
    assistant.call_tool("update_schedule", taskId=first_id, scheduledDate="today")

    page = assistant.call_tool("find_tasks", view="inbox", limit=1, cursor=cursor)

    assert list_ids(page) == [second_id]


def test_long_notes_are_marked_as_truncated_in_a_list(owner, assistant):
    owner.create_task(notes="x" * 301)

    [task] = assistant.call_tool("find_tasks")["tasks"]

    assert (len(task["notes"]), task["notesTruncated"]) == (300, True)


def test_task_id_returns_the_whole_notes(owner, assistant):
    task_id = owner.create_task(notes="x" * 20_000, status="done")

    [task] = assistant.call_tool("find_tasks", taskId=task_id)["tasks"]

    assert (len(task["notes"]), task["notesTruncated"]) == (20_000, False)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("limit", 0),
        ("limit", 201),
        ("cursor", "page 2"),
        ("view", "overdue"),
        ("project", "Unknown"),
        ("tag", "unknown"),
        ("scheduledFrom", "2027-02-30"),
        ("taskId", "7"),
        ("query", "a\x00b"),
    ],
)
def test_invalid_argument_is_named(assistant, name, value):
    message = assistant.get_tool_error("find_tasks", **{name: value})

    assert message.startswith(f"{name}: ")
