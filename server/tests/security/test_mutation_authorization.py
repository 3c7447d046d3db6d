"""Sends every mutation type for the owner's entities, as each other caller."""

import pytest

from sunup.sync.schemas import MutationType
from tests.security.scenario import FOCUS_FIELDS
from tests.support.results import get_outcome

NOT_FOUND = ("notFound", "notFound", "notFound")
OWNER_ONLY = ("notFound", "notFound", "forbidden")

# Type, target, and the expected error for a stranger, a removed member and a member.
CASES = [
    ("task.create", "private_task_id", NOT_FOUND),
    ("task.update", "private_task_id", NOT_FOUND),
    ("task.delete", "private_task_id", NOT_FOUND),
    ("task.delete", "shared_task_id", OWNER_ONLY),
    ("project.create", "private_project_id", NOT_FOUND),
    ("project.update", "private_project_id", NOT_FOUND),
    ("project.delete", "private_project_id", NOT_FOUND),
    ("project.create", "shared_project_id", OWNER_ONLY),
    ("project.update", "shared_project_id", OWNER_ONLY),
    ("project.delete", "shared_project_id", OWNER_ONLY),
    ("tag.create", "tag_id", NOT_FOUND),
    ("tag.update", "tag_id", NOT_FOUND),
    ("tag.delete", "tag_id", NOT_FOUND),
    ("focusSession.create", "focus_session_id", NOT_FOUND),
    ("focusSession.update", "focus_session_id", NOT_FOUND),
    ("user.update", "user_id", NOT_FOUND),
]

FIELDS_BY_ENTITY_TYPE = {
    "task": {"title": "Changed"},
    "project": {"name": "Changed"},
    "tag": {"name": "changed"},
    "focusSession": FOCUS_FIELDS | {"state": "stopped"},
    "user": {"displayName": "Changed"},
}


def test_every_mutation_type_has_a_case():
    assert {mutation_type for mutation_type, _, _ in CASES} == set(MutationType)


@pytest.mark.parametrize(("mutation_type", "target", "expected_errors"), CASES)
def test_mutation_is_rejected_without_effect(
    callers, owner_data, read_owner_rows, mutation_type, target, expected_errors
):
    target_id = getattr(owner_data, target)
    fields = FIELDS_BY_ENTITY_TYPE[mutation_type.partition(".")[0]]
    expected_rows = read_owner_rows()

    results = [
        caller.push_mutation(mutation_type, target_id, **fields) for caller in callers
    ]

    assert tuple(map(get_outcome, results)) == expected_errors
    assert read_owner_rows() == expected_rows


def test_only_a_member_edits_the_shared_task(callers, owner_data):
    task_id = owner_data.shared_task_id

    results = [caller.update_task(task_id, title="Changed") for caller in callers]

    assert tuple(map(get_outcome, results)) == ("notFound", "notFound", "accepted")


def test_only_a_member_creates_a_task_in_the_shared_project(callers, shared_project_id):
    tasks = [
        caller.find_task(caller.create_task(projectId=shared_project_id))
        for caller in callers
    ]

    assert [task["projectId"] for task in tasks] == [None, None, shared_project_id]


def test_task_cannot_move_to_the_owners_private_project(callers, owner_data):
    project_id = owner_data.private_project_id

    results = [
        caller.update_task(caller.create_task(), projectId=project_id)
        for caller in callers
    ]

    assert tuple(map(get_outcome, results)) == NOT_FOUND


def test_new_task_drops_the_owners_project_tag_and_user_ids(callers, owner_data):
    fields = {
        "projectId": owner_data.private_project_id,
        "tagIds": [owner_data.tag_id],
        "assigneeId": owner_data.user_id,
    }

    tasks = [caller.find_task(caller.create_task(**fields)) for caller in callers]

    assert [[task[name] for name in fields] for task in tasks] == [[None, [], None]] * 3


def test_shared_task_can_be_handed_only_to_a_member(owner, member, callers, owner_data):
    project_id = owner_data.shared_project_id

    tasks = [
        owner.find_task(owner.create_task(projectId=project_id, assigneeId=caller.id))
        for caller in callers
    ]

    assert [task["assigneeId"] for task in tasks] == [None, None, member.id]
