import jwt
import pytest
from sqlalchemy import func, select

from sunup.auth.jobs import delete_expired_credentials
from sunup.auth.models import SessionRow, SignInCodeRow
from tests.support.results import get_error

UNAUTHORIZED = (401, "unauthorized")


@pytest.mark.parametrize(
    "authorization", ["", "Bearer", "Bearer a.b.c", "Basic cm9iaW4="]
)
def test_request_without_a_session_token_is_refused(client, authorization):
    response = client.get("/sync", headers={"Authorization": authorization})

    assert get_error(response) == UNAUTHORIZED


def test_token_signed_with_another_key_is_refused(client, owner):
    claims = jwt.decode(owner.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load(b"x" * 32, "HS256"), "HS256")

    response = client.get("/sync", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == UNAUTHORIZED


def test_sign_out_revokes_the_token(owner):
    owner.send_request("DELETE", "/auth/session")

    assert get_error(owner.send_request("GET", "/sync")) == UNAUTHORIZED


def test_sign_out_keeps_other_sessions(owner, sign_in):
    other_device = sign_in(owner.email)

    owner.send_request("DELETE", "/auth/session")

    assert other_device.send_request("GET", "/sync").status_code == 200


def test_session_expires_after_a_year_without_use(owner, clock):
    clock.advance_time(days=365)

    assert get_error(owner.send_request("GET", "/sync")) == UNAUTHORIZED


def test_use_extends_the_session(owner, clock):
    clock.advance_time(days=300)
    owner.pull_changes()
    clock.advance_time(days=300)

    assert owner.send_request("GET", "/sync").status_code == 200


@pytest.mark.parametrize(
    ("model", "age_days", "expected_row_count"),
    [
        (SignInCodeRow, 0, 1),
        (SignInCodeRow, 1, 0),
        (SessionRow, 364, 1),
        (SessionRow, 365, 0),
    ],
)
def test_cleanup_deletes_only_expired_rows(
    services, client, clock, owner, model, age_days, expected_row_count
):
    client.post("/auth/code", json={"email": owner.email})
    clock.advance_time(days=age_days)

    delete_expired_credentials(services)

    with services.database.open_read_session() as session:
        assert (
            session.scalar(select(func.count()).select_from(model))
            == expected_row_count
        )
