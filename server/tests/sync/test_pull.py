from uuid import uuid4

import pytest

from sunup.sync.change_log import replace_epochs
from sunup.sync.pull import MAX_PAGE_SIZE
from sunup.sync.schemas import PullResponse
from tests.support.factories import add_member
from tests.support.results import get_error

CURSOR_EXPIRED = (410, "cursorExpired")


def request_changes(account, since, **parameters):
    return account.send_request("GET", "/sync", params={"since": since, **parameters})


def list_task_ids(page):
    return [task["id"] for task in page["tasks"]]


def test_pull_without_changes_returns_the_same_cursor(owner):
    cursor = owner.get_cursor()

    assert owner.pull_changes(cursor) == {
        "cursor": cursor,
        "hasMore": False,
        "serverTime": "2027-03-01T09:00:00.000Z",
        "user": None,
        "tasks": [],
        "projects": [],
        "tags": [],
        "focusSessions": [],
        "removedEntities": [],
    }


def test_preserialized_page_matches_the_response_model(
    owner, member, shared_project_id
):
    instant = "2027-03-01T10:00:00.120Z"
    task_id = owner.create_task(
        projectId=shared_project_id,
        tagIds=[owner.create_tag()],
        assigneeId=member.id,
        status="done",
        scheduledDate="2027-03-01",
        reminderAt=instant,
    )
    owner.create_entity(
        "focusSession",
        taskId=task_id,
        deviceId=str(uuid4()),
        phase="longBreak",
        state="paused",
        startedAt=instant,
        durationSec=900,
    )
    owner.push_mutation("task.delete", owner.create_task())

    page = owner.pull_changes()

    assert [key for key, value in page.items() if not value] == ["hasMore"]
    assert PullResponse.model_validate(page).model_dump(mode="json") == page


def test_entity_edited_twice_is_returned_once(owner):
    task_id = owner.create_task()
    owner.create_task("Unchanged")
    cursor = owner.get_cursor()
    owner.update_task(task_id, title="First")
    owner.update_task(task_id, title="Second")

    assert [task["title"] for task in owner.pull_changes(cursor)["tasks"]] == ["Second"]


def test_pages_return_every_change_once(owner):
    for _ in range(MAX_PAGE_SIZE // 500):
        owner.push_mutations(
            *(owner.build_mutation("task.create", title="A") for _ in range(500))
        )

    first_page = owner.pull_changes()
    second_page = owner.pull_changes(first_page["cursor"])

    task_ids = list_task_ids(first_page) + list_task_ids(second_page)
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert len(task_ids) == len(set(task_ids)) == MAX_PAGE_SIZE


def test_limit_sets_the_page_size(owner):
    cursor = owner.get_cursor()
    task_ids = [owner.create_task() for _ in range(3)]

    first_page = request_changes(owner, cursor, limit=2).json()
    second_page = request_changes(owner, first_page["cursor"], limit=2).json()

    assert (list_task_ids(first_page), first_page["hasMore"]) == (task_ids[:2], True)
    assert (list_task_ids(second_page), second_page["hasMore"]) == (task_ids[2:], False)


@pytest.mark.parametrize("limit", [0, 2001])
def test_limit_out_of_range_is_refused(owner, limit):
    assert get_error(request_changes(owner, "", limit=limit)) == (422, "invalidRequest")


def test_large_page_is_compressed(owner):
    owner.create_task(notes="x" * 5000)

    assert request_changes(owner, "").headers["Content-Encoding"] == "gzip"


def test_member_receives_nothing_private(owner, member, shared_project_id):
    expected_page = member.pull_changes()

    owner.create_task(
        projectId=owner.create_project("Work"), tagIds=[owner.create_tag()]
    )

    assert member.pull_changes() == expected_page


def test_joining_returns_tasks_that_are_older_than_the_cursor(services, owner, member):
    project_id = owner.create_project()
    task_id = owner.create_task(projectId=project_id)
    cursor = member.get_cursor()

    add_member(services, project_id, member)

    assert list_task_ids(member.pull_changes(cursor)) == [task_id]


def test_task_moved_out_of_a_project_is_removed_for_members(
    owner, member, shared_project_id
):
    task_id = owner.create_task(projectId=shared_project_id)
    cursor = member.get_cursor()

    owner.update_task(task_id, projectId=None)

    page = member.pull_changes(cursor)
    assert (page["tasks"], page["removedEntities"]) == (
        [],
        [{"type": "task", "id": task_id}],
    )


@pytest.mark.parametrize(
    "cursor", ["0", "2027-03-01T09:00:00Z", "\x00", "a" * 32 + "-1"]
)
def test_unknown_cursor_gives_410(owner, cursor):
    assert get_error(request_changes(owner, cursor)) == CURSOR_EXPIRED


def test_cursor_of_another_user_gives_410(owner, stranger):
    assert get_error(request_changes(owner, stranger.get_cursor())) == CURSOR_EXPIRED


def test_cursor_beyond_the_change_log_gives_410(owner):
    assert get_error(request_changes(owner, owner.get_cursor() + "0")) == CURSOR_EXPIRED


def test_cursor_from_before_a_restore_gives_410(database, owner):
    cursor = owner.get_cursor()

    with database.begin_transaction() as session:
        replace_epochs(session)

    assert get_error(request_changes(owner, cursor)) == CURSOR_EXPIRED
