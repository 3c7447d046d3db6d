import pytest

from tests.support.factories import add_member
from tests.support.fakes import START_TIME
from tests.support.results import ACCEPTED, get_outcome


@pytest.fixture
def task_id(owner, shared_project_id):
    return owner.create_task(projectId=shared_project_id)


@pytest.mark.parametrize("mutation_type", ["task.create", "task.update", "task.delete"])
def test_stranger_cannot_write_a_task(owner, stranger, task_id, mutation_type):
    expected_tasks = owner.list_tasks()

    result = stranger.push_mutation(mutation_type, task_id, title="Changed")

    assert get_outcome(result) == "notFound"
    assert owner.list_tasks() == expected_tasks


def test_member_cannot_edit_a_task_outside_the_project(
    owner, member, shared_project_id
):
    assert (
        get_outcome(member.update_task(owner.create_task(), title="Changed"))
        == "notFound"
    )


def test_member_can_complete_a_task(owner, member, task_id):
    member.update_task(task_id, status="done")

    assert owner.find_task(task_id)["status"] == "done"


def test_member_cannot_move_out_a_task_of_another_user(member, task_id):
    assert get_outcome(member.update_task(task_id, projectId=None)) == "forbidden"


def test_member_can_send_the_unchanged_project(member, task_id, shared_project_id):
    assert (
        get_outcome(member.update_task(task_id, projectId=shared_project_id))
        == ACCEPTED
    )


def test_rejected_mutation_applies_none_of_its_fields(member, task_id):
    expected_task = member.find_task(task_id)

    member.update_task(
        task_id, title="Changed", tagIds=[member.create_tag()], projectId=None
    )

    assert member.find_task(task_id) == expected_task


def test_member_cannot_delete_a_task_of_another_user(member, task_id):
    assert get_outcome(member.push_mutation("task.delete", task_id)) == "forbidden"


@pytest.mark.parametrize("actor", ["owner", "member"])
def test_task_owner_and_project_owner_can_delete(
    request, member, shared_project_id, actor
):
    task_id = member.create_task(projectId=shared_project_id)

    request.getfixturevalue(actor).push_mutation("task.delete", task_id)

    assert member.list_tasks() == []


def test_hand_off_records_who_assigned_the_task(owner, member, task_id):
    owner.update_task(task_id, assigneeId=member.id)

    task = member.find_task(task_id)
    assert (task["assigneeId"], task["assignedById"]) == (member.id, owner.id)


def test_assignee_who_is_not_a_member_is_cleared(owner, stranger, task_id):
    owner.update_task(task_id, assigneeId=stranger.id)

    task = owner.find_task(task_id)
    assert (task["assigneeId"], task["assignedById"]) == (None, None)


def test_earlier_move_clears_a_later_assignee(owner, member, clock, task_id):
    clock.advance_time(minutes=1)
    member.update_task(task_id, assigneeId=member.id)

    owner.update_task(task_id, updated_at=START_TIME, projectId=None)

    assert owner.find_task(task_id)["assigneeId"] is None


def test_move_to_another_shared_project_clears_the_assignee(
    services, owner, member, task_id
):
    other_project_id = owner.create_project("Trip")
    add_member(services, other_project_id, member)
    owner.update_task(task_id, assigneeId=member.id)

    owner.update_task(task_id, projectId=other_project_id)

    assert owner.find_task(task_id)["assigneeId"] is None


def test_task_created_in_an_inaccessible_project_goes_to_the_inbox(
    stranger, shared_project_id
):
    task_id = stranger.create_task(
        projectId=shared_project_id, status="scheduled", scheduledDate="2027-03-01"
    )

    task = stranger.find_task(task_id)
    assert (task["projectId"], task["status"], task["scheduledDate"]) == (
        None,
        "inbox",
        None,
    )


def test_move_to_an_inaccessible_project_is_rejected(stranger, shared_project_id):
    result = stranger.update_task(stranger.create_task(), projectId=shared_project_id)

    assert get_outcome(result) == "notFound"
