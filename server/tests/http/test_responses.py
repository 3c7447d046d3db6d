import pytest

from tests.support.results import get_error


def test_health_is_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_unknown_route_gives_an_error_response(client):
    assert get_error(client.get("/unknown")) == (404, "notFound")


def test_validation_error_names_the_field(client):
    response = client.post("/auth/verify", json={"email": "robin@example.com"})

    assert response.json() == {
        "errorCode": "invalidRequest",
        "message": "body.code: Field required",
    }


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:5173", True), ("https://other.example", False)],
)
def test_cors_allows_only_the_web_version(client, origin, is_allowed):
    response = client.get("/sync", headers={"Origin": origin})

    assert ("access-control-allow-origin" in response.headers) is is_allowed
