import pytest

from sunup.sharing.jobs import delete_expired_invites
from tests.support.results import get_error
from tests.support.sharing import (
    accept_invite,
    create_invite,
    post_invite,
    preview_invite,
    revoke_invite,
)

NEW_ADDRESS = "alex@example.com"


def list_invited_addresses(account, project_id):
    response = account.send_request("GET", f"/projects/{project_id}/invites")
    return [invite["email"] for invite in response.json()["invites"]]


def test_invite_expires_in_seven_days(owner, project_id):
    invite = post_invite(owner, project_id, NEW_ADDRESS).json()

    assert invite["expiresAt"] == "2027-03-08T09:00:00.000Z"


def test_pasted_address_is_normalised(owner, project_id):
    post_invite(owner, project_id, " Alex <Alex@Example.com> ")

    assert list_invited_addresses(owner, project_id) == [NEW_ADDRESS]


def test_mail_names_the_inviter_and_the_project(mailbox, member, invite):
    [message] = mailbox.list_messages(member.email)

    assert message.subject == "Robin invited you to “Trip” on Sunup"


def test_both_mail_parts_link_to_the_web_version(mailbox, member, invite):
    [message] = mailbox.list_messages(member.email)

    expected_url = f"http://localhost:5173/invite/{invite.token}"
    assert expected_url in message.text
    assert f'href="{expected_url}"' in message.html


def test_project_name_stays_text_in_the_html_part(mailbox, owner):
    post_invite(owner, owner.create_project("<b>{{email}}</b>"), NEW_ADDRESS)

    assert "&lt;b&gt;{{email}}&lt;/b&gt;" in mailbox.list_messages(NEW_ADDRESS)[0].html


def test_list_holds_only_pending_invites(mailbox, clock, owner, member, project_id):
    post_invite(owner, project_id, "expired@example.com")
    clock.advance_time(days=7)
    revoke_invite(owner, create_invite(mailbox, owner, project_id, "no@example.com"))
    accept_invite(member, create_invite(mailbox, owner, project_id, member.email))
    post_invite(owner, project_id, NEW_ADDRESS)

    assert list_invited_addresses(owner, project_id) == [NEW_ADDRESS]


def test_second_invite_replaces_the_first(owner, member, project_id, invite):
    post_invite(owner, project_id, member.email)

    assert list_invited_addresses(owner, project_id) == [member.email]
    assert get_error(accept_invite(member, invite)) == (409, "inviteRevoked")


@pytest.mark.parametrize("email", ["robin@example.com", "sam@example.com"])
def test_member_cannot_be_invited(owner, shared_project_id, email):
    response = post_invite(owner, shared_project_id, email)

    assert get_error(response) == (409, "alreadyMember")


def test_revoking_an_accepted_invite_reports_the_acceptance(owner, member, invite):
    accept_invite(member, invite)

    assert get_error(revoke_invite(owner, invite)) == (409, "inviteUsed")


def test_pending_invites_count_towards_the_member_limit(owner, project_id):
    for index in range(49):
        assert post_invite(owner, project_id, f"{index}@example.com").is_success

    response = post_invite(owner, project_id, NEW_ADDRESS)

    assert get_error(response) == (409, "memberLimitReached")


def test_51st_invite_of_a_day_is_refused_and_not_stored(owner, project_id):
    for _ in range(50):
        assert post_invite(owner, project_id, NEW_ADDRESS).is_success

    response = post_invite(owner, project_id, "late@example.com")

    assert get_error(response) == (429, "rateLimited")
    assert list_invited_addresses(owner, project_id) == [NEW_ADDRESS]


@pytest.mark.parametrize(("age_days", "expected_status"), [(36, 200), (37, 404)])
def test_invite_is_deleted_30_days_after_it_expires(
    services, clock, member, invite, age_days, expected_status
):
    clock.advance_time(days=age_days)

    delete_expired_invites(services)

    assert preview_invite(member, invite).status_code == expected_status
