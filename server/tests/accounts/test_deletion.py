from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError as BrokerError

from tests.support.assistant import Assistant
from tests.support.factories import add_member
from tests.support.waiting import wait_until


def delete_account(account):
    assert account.send_request("DELETE", "/account").status_code == 204


def test_every_session_is_revoked(owner, sign_in):
    other_device = sign_in(owner.email)

    delete_account(owner)

    assert other_device.send_request("GET", "/sync").status_code == 401


def test_assistants_are_revoked(client, owner):
    assistant = Assistant(client, owner)

    delete_account(owner)

    assert assistant.send_tool_call("find_tasks").status_code == 401


def test_open_websocket_is_closed(client, owner):
    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"token": owner.token})
        websocket.receive_json()

        delete_account(owner)

        assert wait_until(lambda: websocket.receive().get("code")) == 4401


def test_signing_in_again_starts_an_empty_account(owner, sign_in):
    owner.create_task(projectId=owner.create_project(), tagIds=[owner.create_tag()])

    delete_account(owner)

    page = sign_in(owner.email).pull_changes()
    assert (page["tasks"], page["projects"], page["tags"]) == ([], [], [])


def test_member_drops_the_deleted_owners_project_and_tasks(
    owner, member, shared_project_id
):
    task_id = owner.create_task(projectId=shared_project_id, assigneeId=member.id)
    cursor = member.get_cursor()

    delete_account(owner)

    assert member.pull_changes(cursor)["removedEntities"] == [
        {"type": "task", "id": task_id},
        {"type": "project", "id": shared_project_id},
    ]


def test_members_task_stays_with_its_author(owner, member, shared_project_id):
    task_id = member.create_task(projectId=shared_project_id, status="scheduled")
    cursor = member.get_cursor()

    delete_account(owner)

    [task] = member.pull_changes(cursor)["tasks"]
    assert (task["id"], task["projectId"], task["status"]) == (
        task_id,
        None,
        "scheduled",
    )


@pytest.mark.parametrize("is_owner_deleted", [True, False])
def test_task_handed_to_the_user_returns_to_its_owners_inbox(
    owner, member, shared_project_id, is_owner_deleted
):
    assignee, author = (owner, member) if is_owner_deleted else (member, owner)
    author.create_task(
        projectId=shared_project_id,
        assigneeId=assignee.id,
        status="scheduled",
        scheduledDate="2027-03-05",
    )
    cursor = author.get_cursor()

    delete_account(assignee)

    [task] = author.pull_changes(cursor)["tasks"]
    assert (task["assigneeId"], task["status"], task["scheduledDate"]) == (
        None,
        "inbox",
        None,
    )


def test_owner_pulls_the_project_without_the_deleted_member(
    owner, member, shared_project_id
):
    cursor = owner.get_cursor()

    delete_account(member)

    [project] = owner.pull_changes(cursor)["projects"]
    assert [entry["userId"] for entry in project["members"]] == [owner.id]


def test_member_gets_one_mail_that_names_each_shared_project(
    services, mailbox, owner, member, shared_project_id
):
    add_member(services, owner.create_project("Trip"), member)
    owner.create_project("Diary")

    delete_account(owner)

    [message] = mailbox.list_messages()
    assert (message.to, message.subject) == (
        member.email,
        "2 projects shared with you were deleted",
    )
    names = [name for name in ("Home", "Trip", "Diary") if name in message.text]
    assert names == ["Home", "Trip"]


def test_deleting_a_member_sends_no_mail(mailbox, member, shared_project_id):
    delete_account(member)

    assert mailbox.list_messages() == []


def test_deletion_succeeds_when_the_mail_cannot_be_queued(
    job_queue, owner, shared_project_id
):
    job_queue.send_job = Mock(side_effect=BrokerError)

    assert owner.send_request("DELETE", "/account").status_code == 204
