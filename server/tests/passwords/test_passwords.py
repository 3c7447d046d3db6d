from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest
from sqlalchemy import update

from sunup.users.models import UserRow
from tests.support.results import get_error
from tests.support.waiting import wait_for_lock_waiter

EMAIL = "robin@example.com"
PASSWORD = "correct horse battery"


@pytest.fixture
def set_password(client, mailbox):
    """Ask for a code, which is refused while a recent one is unused, and submit it."""

    def set_password(password=PASSWORD, headers=None, **fields):
        client.post("/auth/code", json={"email": EMAIL})
        body = {"email": EMAIL, "code": mailbox.read_code(EMAIL), "password": password}
        return client.put("/auth/password", json=body | fields, headers=headers)

    return set_password


def post_password(client, password=PASSWORD, email=EMAIL):
    return client.post("/auth/password", json={"email": email, "password": password})


def test_first_password_creates_the_account(set_password):
    user = set_password(timezone="Europe/Berlin").json()["user"]

    assert (user["email"], user["hasPassword"], user["timezone"]) == (
        EMAIL,
        True,
        "Europe/Berlin",
    )


def test_password_opens_a_session_of_the_existing_account(client, owner, set_password):
    set_password()

    token = post_password(client, email=" Robin@Example.com ").json()["token"]

    page = client.get("/sync", headers={"Authorization": f"Bearer {token}"}).json()
    assert page["user"]["id"] == owner.id


@pytest.mark.parametrize(
    ("stored", "typed"),
    [
        ("cafe\u0301 au lait", "caf\u00e9 au lait"),
        ("password12", "ｐａｓｓｗｏｒｄ１２"),
    ],
)
def test_equivalent_unicode_forms_match(client, set_password, stored, typed):
    set_password(stored)

    assert post_password(client, typed).status_code == 200


@pytest.mark.parametrize("password", ["x" * 10, "😀" * 256])
def test_password_at_a_length_limit_signs_in(client, set_password, password):
    set_password(password)

    assert post_password(client, password).status_code == 200


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [("x" * 9, "passwordTooShort"), ("x" * 257, "passwordTooLong")],
)
def test_password_beyond_a_limit_is_refused(set_password, password, expected_code):
    assert get_error(set_password(password)) == (422, expected_code)


def test_refused_passwords_leave_the_code_usable(set_password, mailbox):
    for _ in range(6):
        set_password("short")

    assert set_password().status_code == 200
    assert len(mailbox.list_messages(EMAIL)) == 1


def test_wrong_code_sets_no_password(client, owner, set_password):
    assert get_error(set_password(code="1")) == (400, "wrongCode")
    assert get_error(post_password(client)) == (400, "wrongPassword")


def test_reset_invalidates_the_old_password(client, set_password):
    set_password()

    set_password("another long password")

    assert get_error(post_password(client)) == (400, "wrongPassword")


def test_reset_revokes_existing_sessions(owner, set_password):
    set_password()

    assert owner.send_request("GET", "/sync").status_code == 401


def test_change_keeps_only_the_calling_session(owner, sign_in, set_password):
    other_device = sign_in(EMAIL)

    response = set_password(headers=owner.headers)

    assert response.json()["token"] == owner.token
    assert owner.send_request("GET", "/sync").status_code == 200
    assert other_device.send_request("GET", "/sync").status_code == 401


def test_another_users_token_is_not_kept_as_the_session(stranger, set_password):
    response = set_password(headers=stranger.headers)

    assert response.json()["token"] != stranger.token


def test_has_password_reaches_the_next_pull(owner, set_password):
    cursor = owner.get_cursor()

    set_password(headers=owner.headers)

    assert owner.pull_changes(cursor)["user"]["hasPassword"] is True


def test_old_password_opens_no_session_during_a_reset(client, database, set_password):
    set_password()

    with ThreadPoolExecutor() as executor, database.begin_transaction() as session:
        session.execute(update(UserRow).values(password_hash="replaced"))
        attempt = executor.submit(post_password, client)
        wait_for_lock_waiter(database)

    assert get_error(attempt.result()) == (400, "wrongPassword")


def test_refusal_is_the_same_with_and_without_an_account(client, member, set_password):
    set_password()

    responses = [
        post_password(client, "wrong password", email)
        for email in (EMAIL, member.email, "nobody@example.com")
    ]

    assert len({(response.status_code, response.text) for response in responses}) == 1


def test_unknown_address_costs_a_hash_verification(client, services, monkeypatch):
    verify_secret = Mock(wraps=services.secret_hasher.verify_secret)
    monkeypatch.setattr(services.secret_hasher, "verify_secret", verify_secret)

    post_password(client, email="nobody@example.com")

    verify_secret.assert_called_once_with(PASSWORD, None)


def test_31st_attempt_is_refused_even_if_correct(client, set_password):
    set_password()
    for _ in range(30):
        post_password(client, "wrong password")

    assert get_error(post_password(client)) == (429, "rateLimited")


def test_wrong_passwords_do_not_block_a_reset(client, set_password):
    for _ in range(31):
        post_password(client, "wrong password")

    assert set_password().status_code == 200
