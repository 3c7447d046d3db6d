import pytest
from fastapi.testclient import TestClient

from tests.support.results import get_error

RATE_LIMITED = (429, "rateLimited")


def request_code(client, index=0):
    return client.post("/auth/code", json={"email": f"user{index}@example.com"})


def guess_code(client, index=0):
    return client.post(
        "/auth/verify", json={"email": f"user{index}@example.com", "code": "1"}
    )


def test_eleventh_code_for_an_address_is_refused(client, clock):
    for _ in range(10):
        assert request_code(client).status_code == 204
        clock.advance_time(seconds=30)

    assert get_error(request_code(client)) == RATE_LIMITED


def test_early_resends_do_not_count_against_the_address(client, clock):
    for _ in range(12):
        request_code(client)
    clock.advance_time(seconds=30)

    assert request_code(client).status_code == 204


def test_61st_code_for_an_ip_address_is_refused(client):
    for index in range(60):
        assert request_code(client, index).status_code == 204

    assert get_error(request_code(client, 60)) == RATE_LIMITED


def test_31st_attempt_for_an_address_is_refused(client):
    for _ in range(30):
        assert guess_code(client).status_code == 400

    assert get_error(guess_code(client)) == RATE_LIMITED


@pytest.mark.parametrize(
    ("first_ip", "second_ip", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 400),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 400),
    ],
)
def test_attempts_are_counted_per_subscriber(
    app, settings, first_ip, second_ip, expected_status
):
    settings.auth.sign_in_attempts_per_ip = "1/hour"
    guess_code(TestClient(app, client=(first_ip, 1)), 0)

    response = guess_code(TestClient(app, client=(second_ip, 1)), 1)

    assert response.status_code == expected_status
