from dataclasses import replace
from uuid import UUID

import pytest

from sunup.sync.events import DeletedProject, HandOff

REMINDER_AT = "2027-03-01T12:00:00Z"


@pytest.fixture
def commits():
    return []


@pytest.fixture
def services(services, commits):
    return replace(
        services, commit_listeners=(lambda _, events: commits.append(events),)
    )


@pytest.mark.parametrize(
    ("fields", "is_change_expected"),
    [
        ({"reminderAt": None}, True),
        ({"scheduledDate": "2027-03-02"}, True),
        ({"status": "done"}, True),
        ({"title": "Buy brushes"}, True),
        ({"notes": "White"}, False),
        ({"reminderAt": REMINDER_AT}, False),
    ],
)
def test_only_a_scheduling_edit_changes_the_schedule(
    owner, commits, fields, is_change_expected
):
    task_id = owner.create_task(reminderAt=REMINDER_AT)

    owner.update_task(task_id, **fields)

    assert (
        owner.user_id in commits[-1].schedule_changed_user_ids
    ) is is_change_expected


def test_plain_capture_changes_no_schedule(owner, commits):
    owner.create_task()

    assert commits[-1].schedule_changed_user_ids == set()


def test_hand_off_of_a_reminder_changes_both_schedules(
    owner, member, shared_project_id, commits
):
    task_id = owner.create_task(projectId=shared_project_id, reminderAt=REMINDER_AT)

    owner.update_task(task_id, assigneeId=member.id)

    assert commits[-1].schedule_changed_user_ids == {owner.user_id, member.user_id}


def test_assignment_to_another_user_is_a_hand_off(
    owner, member, shared_project_id, commits
):
    task_id = owner.create_task(projectId=shared_project_id, assigneeId=member.id)

    assert commits[-1].hand_offs == [HandOff(UUID(task_id), member.user_id)]


def test_assignment_to_oneself_is_no_hand_off(
    owner, member, shared_project_id, commits
):
    task_id = owner.create_task(projectId=shared_project_id)

    member.update_task(task_id, assigneeId=member.id)

    assert commits[-1].hand_offs == []


def test_edit_of_an_assigned_task_is_no_hand_off(
    owner, member, shared_project_id, commits
):
    task_id = owner.create_task(projectId=shared_project_id, assigneeId=member.id)

    owner.update_task(task_id, title="Buy brushes")

    assert commits[-1].hand_offs == []


def test_deleted_project_names_its_other_members(
    owner, member, shared_project_id, commits
):
    owner.push_mutation("project.delete", shared_project_id)

    assert commits[-1].deleted_projects == [
        DeletedProject(UUID(shared_project_id), "Home", frozenset([member.user_id]))
    ]
