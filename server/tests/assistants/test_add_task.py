import pytest

from tests.support.assistant import Assistant


def add_task(assistant, title="Call plumber", **arguments):
    return assistant.call_tool("add_task", title=title, **arguments)["task"]


def test_task_reaches_the_users_inbox(owner, assistant):
    add_task(assistant, " Call #1\nplumber  @3pm ")

    [task] = owner.list_tasks()
    assert (task["title"], task["status"], task["source"]) == (
        "Call #1 plumber @3pm",
        "inbox",
        "assistant",
    )


def test_result_has_the_date_in_the_users_timezone(assistant):
    result = assistant.call_tool("add_task", title="Call plumber")

    assert (result["today"], result["timezone"]) == ("2027-02-28", "Pacific/Honolulu")


@pytest.mark.parametrize(
    ("day", "expected_date"),
    [
        ("today", "2027-02-28"),
        ("tomorrow", "2027-03-01"),
        ("someday", None),
        ("2027-02-28", "2027-02-28"),
    ],
)
def test_scheduled_date_skips_the_inbox(assistant, day, expected_date):
    task = add_task(assistant, scheduledDate=day)

    assert (task["status"], task["scheduledDate"]) == ("scheduled", expected_date)


@pytest.mark.parametrize(
    "reminder_at",
    ["2027-03-01T08:00", "2027-03-01T18:00:00Z", "2027-03-01 19:00+01:00"],
)
def test_reminder_is_local_unless_it_has_an_offset(owner, assistant, reminder_at):
    add_task(assistant, reminderAt=reminder_at)

    assert owner.list_tasks()[0]["reminderAt"] == "2027-03-01T18:00:00.000Z"


def test_missing_project_and_tags_are_created_once(owner, assistant):
    add_task(assistant, project="Home", tags=["errand", "ERRAND"])

    page = owner.pull_changes()
    [task], [project], [tag] = page["tasks"], page["projects"], page["tags"]
    assert (task["projectId"], task["tagIds"]) == (project["id"], [tag["id"]])


def test_existing_names_match_in_any_case_and_width(owner, assistant):
    owner.create_project("Home")
    owner.create_tag("errand")

    task = add_task(assistant, project=" ＨＯＭＥ ", tags=["Errand"])

    assert (task["project"], task["tags"]) == ("Home", ["errand"])


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [("#home", "Home"), ("#general", "#general"), ("#Trip", "Trip"), ("#1", "#1")],
)
def test_project_may_be_written_as_a_token(owner, assistant, name, expected_name):
    for existing_name in ("Home", "general", "#general"):
        owner.create_project(existing_name)

    assert add_task(assistant, project=name)["project"] == expected_name


def test_tag_may_be_written_as_a_token(assistant):
    assert add_task(assistant, tags=["@errand", "errand"])["tags"] == ["errand"]


def test_joined_project_matches_by_name(client, owner, member, shared_project_id):
    task = add_task(Assistant(client, member), project="home")

    assert owner.find_task(task["id"])["projectId"] == shared_project_id


def test_own_project_wins_over_a_joined_one(client, member, shared_project_id):
    own_project_id = member.create_project("Home")

    task = add_task(Assistant(client, member), project="Home")

    assert member.find_task(task["id"])["projectId"] == own_project_id


def test_null_is_the_same_as_an_omitted_parameter(assistant):
    task = add_task(assistant, project=None, tags=None, scheduledDate=None)

    assert (task["project"], task["tags"], task["status"]) == (None, [], "inbox")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("title", None),
        ("title", "  "),
        ("title", "a\x00b"),
        pytest.param("title", "x" * 501, id="long title"),
        pytest.param("notes", "x" * 20_001, id="long notes"),
        ("tags", ["x" * 41]),
        ("scheduledDate", "next Friday"),
        ("scheduledDate", "2027-02-27"),
        ("reminderAt", "2027-02-28T23:00"),
        ("reminderAt", "2027-03-05"),
        ("reminderAt", "9999-12-31T23:00"),
        ("reminderAt", 1900000000),
        ("dueDate", "2027-03-05"),
    ],
)
def test_invalid_argument_is_named_and_creates_nothing(owner, assistant, name, value):
    arguments = {"title": "Call plumber", "project": "Home", name: value}

    message = assistant.get_tool_error("add_task", **arguments)

    page = owner.pull_changes()
    assert message.startswith(f"{name}: ")
    assert (page["tasks"], page["projects"]) == ([], [])
