import pytest

from dev.identity.provider import Profile
from tests.support.results import get_error
from tests.support.tables import find_rows

PROFILE = Profile(email="robin@example.com", display_name="Robin Example")


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_address_links_to_its_account(client, provider, owner, email_verified):
    body = provider.authorize_apple(
        PROFILE, email="Robin@Example.com", email_verified=email_verified
    )

    assert client.post("/auth/apple", json=body).json()["user"] == owner.user


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_address_does_not_link(client, provider, owner, email_verified):
    body = provider.authorize_apple(PROFILE, email_verified=email_verified)

    assert get_error(client.post("/auth/apple", json=body)) == (400, "emailNotVerified")


def test_unverified_address_creates_no_account(client, provider, database):
    body = provider.authorize_google(PROFILE, email_verified=False)

    client.post("/auth/google", json=body)

    assert find_rows(database, PROFILE.email) == {}


@pytest.mark.parametrize("later_email", ["sam@example.com", None])
def test_known_subject_keeps_its_account(client, provider, owner, member, later_email):
    client.post("/auth/apple", json=provider.authorize_apple(PROFILE))

    body = provider.authorize_apple(PROFILE, email=later_email)

    assert client.post("/auth/apple", json=body).json()["user"]["id"] == owner.id


def test_equal_subjects_of_two_providers_are_distinct(client, provider, owner, member):
    client.post("/auth/apple", json=provider.authorize_apple(PROFILE, sub="1"))

    body = provider.authorize_google(Profile(email=member.email), sub="1")

    assert client.post("/auth/google", json=body).json()["user"]["id"] == member.id


def test_new_google_account_takes_the_name_in_the_token(client, provider):
    response = client.post("/auth/google", json=provider.authorize_google(PROFILE))

    assert response.json()["user"]["displayName"] == "Robin Example"


@pytest.mark.parametrize(("name", "expected"), [("Rob E.", "Rob E."), (" ", "robin")])
def test_new_apple_account_takes_a_usable_name(client, provider, name, expected):
    body = provider.authorize_apple(PROFILE) | {"displayName": name}

    response = client.post("/auth/apple", json=body)

    assert response.json()["user"]["displayName"] == expected
