from functools import partial

import pytest

from tests.support.factories import add_member
from tests.support.results import get_error
from tests.support.sharing import remove_member
from tests.support.tables import find_rows

SCHEDULED = {"status": "scheduled", "scheduledDate": "2027-03-05"}


@pytest.fixture(params=["owner", "member"], ids=["removed", "left"])
def end_membership(request, member, shared_project_id):
    actor = request.getfixturevalue(request.param)

    def end_membership():
        assert remove_member(actor, shared_project_id, member).status_code == 204

    return end_membership


@pytest.fixture
def create_member_task(member, shared_project_id):
    return partial(member.create_task, projectId=shared_project_id)


def get_fields(account, task_id, *names):
    task = account.find_task(task_id)
    return tuple(task[name] for name in names)


def test_next_pull_drops_the_project_and_its_tasks(
    owner, member, shared_project_id, create_member_task, end_membership
):
    task_ids = {create_member_task(), owner.create_task(projectId=shared_project_id)}
    member.create_task("Private")
    cursor = member.get_cursor()

    end_membership()

    removed_entities = member.pull_changes(cursor)["removedEntities"]
    assert {entry["id"] for entry in removed_entities} == {shared_project_id, *task_ids}


def test_owner_pulls_the_shorter_member_list(owner, end_membership):
    cursor = owner.get_cursor()

    end_membership()

    [project] = owner.pull_changes(cursor)["projects"]
    assert [entry["userId"] for entry in project["members"]] == [owner.id]


def test_members_open_task_passes_to_the_owners_inbox(
    owner, create_member_task, end_membership
):
    task_id = create_member_task(**SCHEDULED)

    end_membership()

    fields = get_fields(owner, task_id, "ownerId", "status", "scheduledDate")
    assert fields == (owner.id, "inbox", None)


def test_handed_off_task_returns_to_the_inbox_of_its_own_owner(
    services, member, stranger, shared_project_id, end_membership
):
    add_member(services, shared_project_id, stranger)
    task_id = stranger.create_task(
        projectId=shared_project_id, assigneeId=member.id, **SCHEDULED
    )

    end_membership()

    fields = get_fields(stranger, task_id, "ownerId", "assigneeId", "status")
    assert fields == (stranger.id, None, "inbox")


def test_completed_task_stays_done(owner, member, shared_project_id, end_membership):
    task_id = owner.create_task(
        projectId=shared_project_id, assigneeId=member.id, status="done"
    )

    end_membership()

    assert get_fields(owner, task_id, "assigneeId", "status") == (None, "done")


def test_task_that_the_member_handed_off_keeps_its_schedule(
    owner, create_member_task, end_membership
):
    task_id = create_member_task(assigneeId=owner.id, **SCHEDULED)

    end_membership()

    fields = get_fields(owner, task_id, "scheduledDate", "assigneeId", "assignedById")
    assert fields == ("2027-03-05", owner.id, None)


def test_members_tags_are_removed_from_the_projects_tasks(
    database, member, create_member_task, end_membership
):
    tag_id = member.create_tag()
    create_member_task(tagIds=[tag_id])

    end_membership()

    assert "task_tags" not in find_rows(database, tag_id)


def test_another_shared_project_is_unaffected(services, owner, member, end_membership):
    project_id = owner.create_project("Trip")
    add_member(services, project_id, member)
    task_id = owner.create_task(projectId=project_id, assigneeId=member.id, **SCHEDULED)
    expected_task = member.find_task(task_id)

    end_membership()

    assert member.find_task(task_id) == expected_task


def test_owner_cannot_leave(owner, shared_project_id):
    response = remove_member(owner, shared_project_id, owner)

    assert get_error(response) == (403, "forbidden")


def test_removing_a_non_member_is_not_found(owner, stranger, shared_project_id):
    response = remove_member(owner, shared_project_id, stranger)

    assert get_error(response) == (404, "notFound")


def test_member_cannot_remove_another_member(
    services, member, stranger, shared_project_id
):
    add_member(services, shared_project_id, stranger)

    response = remove_member(member, shared_project_id, stranger)

    assert get_error(response) == (403, "forbidden")
