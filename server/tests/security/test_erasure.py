"""Deletes a user who has rows in every table, then searches every table."""

import pytest

from sunup.identities.models import IdentityRow, Provider
from sunup.models import metadata
from tests.security.scenario import PRIVATE_TEXT
from tests.support.sharing import accept_invite, create_invite
from tests.support.tables import find_rows

# Holds only hashes of random aliases, which are kept so that none is issued twice.
ANONYMOUS_TABLES = {"issued_inbox_aliases"}
IDENTITY_SUBJECT = "google-subject"


@pytest.fixture
def personal_values(client, database, mailbox, owner, member, owner_data):
    """Adds rows that name both users, and returns the values that identify `owner`."""
    joined_project_id = member.create_project("Garden")
    accept_invite(owner, create_invite(mailbox, member, joined_project_id, owner.email))
    create_invite(mailbox, member, member.create_project("Trip"), owner.email)
    for project_id in (joined_project_id, owner_data.shared_project_id):
        owner.create_task(PRIVATE_TEXT, projectId=project_id, assigneeId=member.id)
        member.create_task(projectId=project_id, assigneeId=owner.id, status="done")
        owner.update_task(
            member.create_task(projectId=project_id),
            assigneeId=member.id,
            tagIds=[owner_data.tag_id],
        )
    alias_id = owner.create_tag(f"{PRIVATE_TEXT} tag")
    client.post("/auth/code", json={"email": owner.email})
    with database.begin_transaction() as session:
        session.add(
            IdentityRow(
                provider=Provider.GOOGLE,
                subject=IDENTITY_SUBJECT,
                user_id=owner.user_id,
            )
        )
    return (
        PRIVATE_TEXT,
        IDENTITY_SUBJECT,
        owner.id,
        owner.email,
        owner.user["displayName"],
        owner.user["inboxAddress"].partition("@")[0],
        owner_data.private_task_id,
        owner_data.private_project_id,
        owner_data.tag_id,
        owner_data.device_id,
        alias_id,
    )


def test_scenario_has_a_row_in_every_table(database, personal_values):
    table_names = find_rows(database, *personal_values).keys()

    assert table_names == metadata.tables.keys() - ANONYMOUS_TABLES


def test_no_table_holds_the_deleted_users_data(database, owner, personal_values):
    owner.send_request("DELETE", "/account")

    assert find_rows(database, *personal_values) == {}
