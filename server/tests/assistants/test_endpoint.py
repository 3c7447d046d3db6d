from unittest.mock import Mock

import pytest

from sunup.assistants.mcp_endpoint import CALLS_PER_CONNECTION
from tests.support.assistant import Assistant


def test_only_the_tools_in_scope_are_listed(client, owner):
    response = Assistant(client, owner, scopes=["find"]).send_rpc("tools/list")

    tools = response.json()["result"]["tools"]
    assert [tool["name"] for tool in tools] == ["find_tasks"]


def test_initialization_creates_no_session(assistant):
    response = assistant.send_rpc(
        "initialize",
        protocolVersion="2025-06-18",
        capabilities={},
        clientInfo={"name": "test", "version": "1"},
    )

    assert response.json()["result"]["serverInfo"]["name"] == "sunup"
    assert "Mcp-Session-Id" not in response.headers


def test_unknown_tool_is_a_protocol_error(assistant):
    response = assistant.send_tool_call("delete_task")

    assert response.json()["error"] == {"code": -32602, "message": "name: no such tool"}


def test_unexpected_failure_does_not_reach_the_client(assistant, database, monkeypatch):
    failure = Mock(side_effect=RuntimeError("internal detail"))
    monkeypatch.setattr(database, "open_read_session", failure)

    response = assistant.send_tool_call("find_tasks")

    assert response.json()["error"]["message"] == "Internal server error"


def test_601st_call_of_a_minute_is_refused(services, assistant):
    for _ in range(599):
        services.rate_limiter.enforce_limit(
            CALLS_PER_CONNECTION, "calls_per_connection", assistant.id
        )
    assistant.call_tool("find_tasks")

    response = assistant.send_tool_call("find_tasks")

    assert (response.status_code, response.json()["error"]["message"]) == (
        429,
        "calls_per_connection exceeds the limit of 600/minute",
    )


@pytest.mark.parametrize(
    "document", ["oauth-protected-resource/mcp", "oauth-authorization-server"]
)
def test_oauth_is_not_advertised(client, document):
    assert client.get(f"/.well-known/{document}").status_code == 404
