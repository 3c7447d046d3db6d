import pytest

from tests.security.scenario import create_user_data
from tests.support.factories import add_member
from tests.support.sharing import remove_member
from tests.support.tables import find_rows


@pytest.fixture
def removed_member(services, sign_in, owner, shared_project_id):
    account = sign_in("alex@example.com")
    add_member(services, shared_project_id, account)
    assert remove_member(owner, shared_project_id, account).status_code == 204
    return account


@pytest.fixture
def callers(stranger, removed_member, member):
    """The tables of expected outcomes list the callers in this order."""
    return stranger, removed_member, member


@pytest.fixture
def owner_data(services, client, mailbox, owner, shared_project_id):
    return create_user_data(services, client, mailbox, owner, shared_project_id)


@pytest.fixture
def read_owner_rows(database, owner_data):
    """Returns the rows of every table that name the owner or one of their projects."""
    return lambda: find_rows(
        database,
        owner_data.user_id,
        owner_data.private_project_id,
        owner_data.shared_project_id,
    )
