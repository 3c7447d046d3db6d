import pytest

from tests.support.assistant import Assistant


@pytest.fixture
def owner(sign_in):
    """At the clock's 2027-03-01T09:00Z, this user's time is 2027-02-28T23:00."""
    return sign_in(
        "robin@example.com", display_name="Robin", timezone="Pacific/Honolulu"
    )


@pytest.fixture
def assistant(client, owner):
    return Assistant(client, owner)
