"""The rules that projects and tags share."""

from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.results import get_outcome


@pytest.fixture(params=["project", "tag"])
def entity_type(request):
    return request.param


@pytest.fixture
def entity_id(owner, entity_type):
    return owner.create_entity(entity_type, name="Café")


@pytest.fixture
def alias_id(owner, entity_type, entity_id):
    return owner.create_entity(entity_type, name="Café")


def list_names(account, entity_type):
    return [entity["name"] for entity in account.pull_changes()[f"{entity_type}s"]]


@pytest.mark.parametrize("name", ["Café", " CAFÉ ", "Cafe\u0301", "Ｃａｆé"])
def test_second_create_of_a_name_returns_the_canonical_id(
    owner, entity_type, entity_id, name
):
    result = owner.push_mutation(f"{entity_type}.create", name=name)

    assert result["canonicalId"] == entity_id
    assert list_names(owner, entity_type) == ["Café"]


def test_accents_are_significant(owner, entity_type, entity_id):
    owner.create_entity(entity_type, name="Cafe")

    assert list_names(owner, entity_type) == ["Café", "Cafe"]


def test_name_is_unique_only_per_owner(stranger, entity_type, entity_id):
    result = stranger.push_mutation(f"{entity_type}.create", name="Café")

    assert (result["status"], result["canonicalId"]) == ("accepted", None)


def test_task_in_the_same_push_gets_the_canonical_ids(owner):
    project_id, tag_id = owner.create_project("Home"), owner.create_tag("errand")
    project_alias, tag_alias = str(uuid4()), str(uuid4())

    owner.push_mutations(
        owner.build_mutation("project.create", project_alias, name="Home"),
        owner.build_mutation("tag.create", tag_alias, name="errand"),
        owner.build_mutation(
            "task.create", title="A", projectId=project_alias, tagIds=[tag_alias]
        ),
    )

    [task] = owner.list_tasks()
    assert (task["projectId"], task["tagIds"]) == (project_id, [tag_id])


@pytest.mark.parametrize("action", ["update", "delete"])
def test_change_through_an_alias_is_rejected(owner, entity_type, alias_id, action):
    result = owner.push_mutation(f"{entity_type}.{action}", alias_id, name="Bar")

    assert get_outcome(result) == "forbidden"
    assert list_names(owner, entity_type) == ["Café"]


def test_rename_to_a_taken_name_is_rejected(owner, entity_type, entity_id):
    owner.create_entity(entity_type, name="Bar")

    result = owner.push_mutation(f"{entity_type}.update", entity_id, name="bar")

    assert get_outcome(result) == "duplicateName"


def test_rename_can_change_only_the_case(owner, entity_type, entity_id):
    owner.push_mutation(f"{entity_type}.update", entity_id, name="CAFÉ")

    assert list_names(owner, entity_type) == ["CAFÉ"]


def test_earlier_rename_loses(owner, clock, entity_type, entity_id):
    earlier = clock.now() - timedelta(seconds=1)

    owner.push_mutation(f"{entity_type}.update", entity_id, earlier, name="Bar")

    assert list_names(owner, entity_type) == ["Café"]


def test_deleted_name_can_be_used_again_in_the_same_push(owner, entity_type, entity_id):
    owner.push_mutations(
        owner.build_mutation(f"{entity_type}.delete", entity_id),
        owner.build_mutation(f"{entity_type}.create", name="café"),
    )

    assert list_names(owner, entity_type) == ["café"]


@pytest.mark.parametrize("action", ["create", "update", "delete"])
def test_stranger_cannot_write_the_entity(
    owner, stranger, entity_type, entity_id, action
):
    result = stranger.push_mutation(f"{entity_type}.{action}", entity_id, name="Bar")

    assert get_outcome(result) == "notFound"
    assert list_names(owner, entity_type) == ["Café"]
