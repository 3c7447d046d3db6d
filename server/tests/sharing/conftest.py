import pytest

from tests.support.sharing import create_invite


@pytest.fixture
def project_id(owner):
    return owner.create_project("Trip")


@pytest.fixture
def invite(mailbox, owner, member, project_id):
    """A pending invite from `owner` to `member`."""
    return create_invite(mailbox, owner, project_id, member.email)
