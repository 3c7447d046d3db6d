from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from functools import partial

import pytest

from sunup.sync.transaction import begin_write
from tests.support.results import get_error
from tests.support.sharing import (
    accept_invite,
    create_invite,
    preview_invite,
    remove_member,
    revoke_invite,
)
from tests.support.waiting import count_lock_waiters, wait_until


def run_overlapping(services, owner, first_request, second_request):
    """Start both requests while `owner` is locked, and return their results."""
    database = services.database
    with ThreadPoolExecutor() as executor, begin_write(services, owner.user_id):
        first = executor.submit(first_request)
        wait_until(lambda: count_lock_waiters(database) == 1)
        second = executor.submit(second_request)
        wait_until(lambda: count_lock_waiters(database) == 2)
    return first.result(), second.result()


def test_invitee_previews_the_project_and_the_inviter(member, invite):
    assert preview_invite(member, invite).json() == {
        "state": "pending",
        "email": "sam@example.com",
        "inviterName": "Robin",
        "projectName": "Trip",
        "projectId": None,
    }


def test_preview_does_not_join_the_project(member, invite):
    preview_invite(member, invite)

    assert member.pull_changes()["projects"] == []


def test_new_member_pulls_only_the_projects_tasks(owner, member, project_id, invite):
    owner.create_task("Private")
    owner.create_task("Book hotel", projectId=project_id)
    cursor = member.get_cursor()

    assert accept_invite(member, invite).json() == {"projectId": project_id}

    tasks = member.pull_changes(cursor)["tasks"]
    assert [task["title"] for task in tasks] == ["Book hotel"]


def test_owner_pulls_the_new_member(owner, member, invite):
    cursor = owner.get_cursor()

    accept_invite(member, invite)

    [project] = owner.pull_changes(cursor)["projects"]
    assert [entry["userId"] for entry in project["members"]] == [owner.id, member.id]


def test_account_created_after_the_invite_accepts(mailbox, owner, sign_in, project_id):
    invite = create_invite(mailbox, owner, project_id, "alex@example.com")

    assert accept_invite(sign_in("alex@example.com"), invite).status_code == 200


def test_another_account_sees_which_address_to_use(stranger, invite):
    preview = preview_invite(stranger, invite).json()

    assert (preview["state"], preview["email"]) == ("wrongAccount", "sam@example.com")


def test_another_account_cannot_use_up_the_invite(member, stranger, invite):
    assert get_error(accept_invite(stranger, invite)) == (403, "wrongAccount")
    assert accept_invite(member, invite).status_code == 200


def test_invite_is_expired_after_seven_days(clock, member, invite):
    clock.advance_time(days=7)

    assert preview_invite(member, invite).json()["state"] == "expired"
    assert get_error(accept_invite(member, invite)) == (409, "inviteExpired")


def test_revoked_invite_is_refused(owner, member, invite):
    revoke_invite(owner, invite)

    assert preview_invite(member, invite).json()["state"] == "revoked"
    assert get_error(accept_invite(member, invite)) == (409, "inviteRevoked")


def test_unusable_link_does_not_show_the_project_name(owner, member, invite):
    revoke_invite(owner, invite)

    assert preview_invite(member, invite).json()["projectName"] is None


def test_link_leads_a_member_to_the_project(member, project_id, invite):
    accept_invite(member, invite)

    preview = preview_invite(member, invite).json()

    assert (preview["state"], preview["projectId"]) == ("joined", project_id)


def test_removed_member_cannot_use_the_link_again(owner, member, project_id, invite):
    accept_invite(member, invite)
    remove_member(owner, project_id, member)

    assert preview_invite(member, invite).json()["state"] == "used"
    assert get_error(accept_invite(member, invite)) == (409, "inviteUsed")


@pytest.mark.parametrize("token", ["", "unknown", "ü\x00"])
def test_unknown_token_is_not_found(member, invite, token):
    response = accept_invite(member, replace(invite, token=token))

    assert get_error(response) == (404, "notFound")


def test_invite_to_a_deleted_project_is_not_found(owner, member, project_id, invite):
    owner.push_mutation("project.delete", project_id)

    assert get_error(accept_invite(member, invite)) == (404, "notFound")


@pytest.mark.parametrize("is_accept_first", [True, False])
def test_task_created_during_the_acceptance_reaches_the_new_member(
    services, owner, member, project_id, invite, is_accept_first
):
    accept = partial(accept_invite, member, invite)
    create = partial(owner.create_task, "Book hotel", projectId=project_id)
    requests = (accept, create) if is_accept_first else (create, accept)

    run_overlapping(services, owner, *requests)

    assert [task["title"] for task in member.list_tasks()] == ["Book hotel"]


def test_invite_revoked_during_the_acceptance_is_refused(
    services, owner, member, invite
):
    revoke = partial(revoke_invite, owner, invite)
    accept = partial(accept_invite, member, invite)

    _, response = run_overlapping(services, owner, revoke, accept)

    assert get_error(response) == (409, "inviteRevoked")


def test_one_of_two_concurrent_acceptances_succeeds(services, owner, member, invite):
    accept = partial(accept_invite, member, invite)

    responses = run_overlapping(services, owner, accept, accept)

    assert sorted(response.status_code for response in responses) == [200, 409]
