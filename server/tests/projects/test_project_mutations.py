import pytest

from tests.support.factories import add_member
from tests.support.results import get_outcome


def list_project_names(account):
    return sorted(project["name"] for project in account.pull_changes()["projects"])


def test_project_lists_its_owner_first(owner, member, shared_project_id):
    [project] = member.pull_changes()["projects"]

    assert [(entry["email"], entry["role"]) for entry in project["members"]] == [
        (owner.email, "owner"),
        (member.email, "member"),
    ]


def test_duplicate_of_a_shared_project_gets_a_suffix(owner, shared_project_id):
    result = owner.push_mutation("project.create", name="Home")

    assert result["canonicalId"] is None
    assert list_project_names(owner) == ["Home", "Home 2"]


def test_suffix_skips_a_name_that_is_taken(owner, shared_project_id):
    owner.create_project("Home 2")

    owner.create_project("Home")

    assert list_project_names(owner) == ["Home", "Home 2", "Home 3"]


def test_suffix_keeps_the_name_within_its_limit(services, owner, member):
    add_member(services, owner.create_project("x" * 60), member)

    owner.create_project("x" * 60)

    assert list_project_names(owner) == ["x" * 58 + " 2", "x" * 60]


@pytest.mark.parametrize("mutation_type", ["project.update", "project.delete"])
def test_only_the_owner_renames_and_deletes(member, shared_project_id, mutation_type):
    result = member.push_mutation(mutation_type, shared_project_id, name="Changed")

    assert get_outcome(result) == "forbidden"


def test_rename_reaches_members(owner, member, shared_project_id):
    cursor = member.get_cursor()

    owner.push_mutation("project.update", shared_project_id, name="House")

    assert member.pull_changes(cursor)["projects"][0]["name"] == "House"


def test_delete_keeps_each_task_for_its_owner(owner, member, shared_project_id):
    member.create_task(projectId=shared_project_id, assigneeId=owner.id)
    cursor = member.get_cursor()

    owner.push_mutation("project.delete", shared_project_id)

    [task] = member.pull_changes(cursor)["tasks"]
    assert (task["ownerId"], task["projectId"], task["assigneeId"]) == (
        member.id,
        None,
        None,
    )


def test_delete_removes_the_project_and_foreign_tasks_for_members(
    owner, member, shared_project_id
):
    task_id = owner.create_task(projectId=shared_project_id)
    cursor = member.get_cursor()

    owner.push_mutation("project.delete", shared_project_id)

    assert member.pull_changes(cursor)["removedEntities"] == [
        {"type": "task", "id": task_id},
        {"type": "project", "id": shared_project_id},
    ]
