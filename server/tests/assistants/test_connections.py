import pytest

from tests.support.assistant import Assistant
from tests.support.results import get_error


def list_assistants(account):
    return account.send_request("GET", "/assistants").json()["assistants"]


def test_connecting_returns_the_endpoint_url(owner):
    response = owner.send_request("POST", "/assistants", json={"label": "Laptop"})

    assert response.json()["url"] == "http://localhost:8000/mcp"


def test_list_shows_the_connection_without_its_token(owner, assistant):
    assert list_assistants(owner) == [
        {
            "id": assistant.id,
            "label": "Laptop",
            "scopes": ["add", "find", "schedule"],
            "createdAt": "2027-03-01T09:00:00.000Z",
            "lastUsedAt": None,
        }
    ]


def test_list_shows_the_latest_use(clock, owner, assistant):
    assistant.call_tool("find_tasks")
    clock.advance_time(minutes=5)

    assistant.call_tool("find_tasks")

    assert list_assistants(owner)[0]["lastUsedAt"] == "2027-03-01T09:05:00.000Z"


def test_revoking_removes_only_that_connection(client, owner, assistant):
    other_assistant = Assistant(client, owner)

    owner.send_request("DELETE", f"/assistants/{assistant.id}")

    assert [entry["id"] for entry in list_assistants(owner)] == [other_assistant.id]


@pytest.mark.parametrize(
    "body",
    [
        {"label": " "},
        {"label": "x" * 61},
        {"label": "Laptop", "scopes": []},
        {"label": "Laptop", "scopes": ["delete"]},
    ],
)
def test_invalid_request_is_refused(owner, body):
    response = owner.send_request("POST", "/assistants", json=body)

    assert get_error(response) == (422, "invalidRequest")


def test_21st_connection_is_refused(client, owner):
    for _ in range(20):
        Assistant(client, owner)

    response = owner.send_request("POST", "/assistants", json={"label": "Laptop"})

    assert get_error(response) == (409, "assistantLimitReached")
