import re
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from sunup.auth.models import SignInCodeRow
from tests.support.results import get_error

EMAIL = "robin@example.com"


@pytest.fixture
def code(client, mailbox):
    request_code(client)
    return mailbox.read_code(EMAIL)


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def verify_code(client, code, email=EMAIL, **fields):
    return client.post("/auth/verify", json={"email": email, "code": code, **fields})


def build_wrong_code(code):
    return "111111" if code == "000000" else "000000"


def test_first_sign_in_creates_a_user_with_an_inbox_address(client, code):
    user = verify_code(client, code).json()["user"]

    assert re.fullmatch(r"[a-z0-9]{10}@in\.sunup\.example", user["inboxAddress"])


def test_first_sign_in_stores_the_locale_and_timezone(client, code):
    user = verify_code(client, code, locale="de-AT", timezone="Europe/Vienna").json()[
        "user"
    ]

    assert (user["locale"], user["timezone"]) == ("de-AT", "Europe/Vienna")


def test_unknown_timezone_does_not_block_a_sign_in(client, code):
    user = verify_code(client, code, timezone="GMT+01:00").json()["user"]

    assert user["timezone"] == "UTC"


def test_later_sign_in_returns_the_existing_user(client, owner, code):
    assert verify_code(client, code).json()["user"] == owner.user


@pytest.mark.parametrize(
    "typed_email",
    [
        " Robin@Example.COM\n",
        "ｒｏｂｉｎ＠ｅｘａｍｐｌｅ．ｃｏｍ",
        "Robin <robin@example.com>",
    ],
)
def test_address_is_normalized(client, code, typed_email):
    assert verify_code(client, code, typed_email).json()["user"]["email"] == EMAIL


@pytest.mark.parametrize(
    "template", [" {}{} ", "{} {}", "{}-{}", "{}{} is your Sunup code"]
)
def test_pasted_code_is_accepted(client, code, template):
    assert verify_code(client, template.format(code[:3], code[3:])).status_code == 200


def test_full_width_digits_are_accepted(client, code):
    typed_code = code.translate(str.maketrans("0123456789", "０１２３４５６７８９"))

    assert verify_code(client, typed_code).status_code == 200


@pytest.mark.parametrize(
    "email",
    ["", "robin", "robin@", "a@example.com\r\nBcc: b@example.com", "a\x00@example.com"],
)
def test_invalid_address_is_refused(client, email):
    assert get_error(request_code(client, email)) == (422, "invalidEmail")


def test_wrong_code_is_refused(client, code):
    assert get_error(verify_code(client, build_wrong_code(code))) == (400, "wrongCode")


def test_code_of_another_address_is_refused(client, code):
    assert get_error(verify_code(client, code, "sam@example.com")) == (400, "wrongCode")


def test_code_works_once(client, code):
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == (400, "wrongCode")


def test_concurrent_requests_use_a_code_once(client, code):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: verify_code(client, code), range(4)))

    assert sorted(response.status_code for response in responses) == [
        200,
        400,
        400,
        400,
    ]


def test_code_is_valid_until_ten_minutes(client, clock, code):
    clock.advance_time(minutes=9, seconds=59)

    assert verify_code(client, code).status_code == 200


def test_code_expires_at_ten_minutes(client, clock, code):
    clock.advance_time(minutes=10)

    assert get_error(verify_code(client, code)) == (400, "codeExpired")


def test_fifth_attempt_can_succeed(client, code):
    for _ in range(4):
        verify_code(client, build_wrong_code(code))

    assert verify_code(client, code).status_code == 200


def test_sixth_attempt_is_refused_even_with_the_right_code(client, code):
    for _ in range(5):
        verify_code(client, build_wrong_code(code))

    assert get_error(verify_code(client, code)) == (400, "codeExpired")


def test_resend_within_30_seconds_is_refused(client, clock, code):
    clock.advance_time(seconds=29)

    assert get_error(request_code(client)) == (429, "codeAlreadySent")


def test_refused_resend_keeps_the_first_code_valid(client, code):
    request_code(client)

    assert verify_code(client, code).status_code == 200


def test_resend_after_30_seconds_sends_a_valid_code(client, clock, mailbox, code):
    clock.advance_time(seconds=30)

    assert request_code(client).status_code == 204
    assert verify_code(client, mailbox.read_code(EMAIL)).status_code == 200


def test_code_is_stored_as_an_argon2_hash(database, code):
    with database.open_read_session() as session:
        assert session.scalar(select(SignInCodeRow.code_hash)).startswith("$argon2id$")


def test_queued_mail_does_not_contain_the_code(client, job_queue, mailbox):
    request_code(client)
    [(_, _, serialized_arguments)] = job_queue.pending_jobs

    assert mailbox.read_code(EMAIL) not in serialized_arguments
