"""Calls every MCP tool with the owner's ids and names."""

import pytest

from sunup.assistants.mcp_server import TOOLS
from tests.security.scenario import PRIVATE_TEXT
from tests.support.assistant import Assistant

SCOPE_BY_TOOL = {"add_task": "add", "find_tasks": "find", "update_schedule": "schedule"}


@pytest.fixture
def assistants(client, callers):
    return [Assistant(client, caller) for caller in callers]


@pytest.fixture(params=SCOPE_BY_TOOL)
def tool_name(request):
    return request.param


@pytest.fixture
def arguments(tool_name, owner_data):
    """Arguments with which the owner's assistant would reach the owner's data."""
    return {
        "add_task": {"title": "Added", "project": f"{PRIVATE_TEXT} project"},
        "find_tasks": {"taskId": owner_data.private_task_id},
        "update_schedule": {
            "taskId": owner_data.private_task_id,
            "scheduledDate": "today",
        },
    }[tool_name]


def test_every_tool_has_a_case():
    assert {tool.name: tool.scope for tool in TOOLS} == SCOPE_BY_TOOL


def test_revoked_assistant_is_refused_without_effect(
    owner, owner_data, read_owner_rows, tool_name, arguments
):
    owner.send_request("DELETE", f"/assistants/{owner_data.assistant.id}")
    expected_rows = read_owner_rows()

    response = owner_data.assistant.send_tool_call(tool_name, **arguments)

    assert response.status_code == 401
    assert read_owner_rows() == expected_rows


def test_session_token_is_refused(owner, owner_data, tool_name, arguments):
    owner_data.assistant.token = owner.token

    response = owner_data.assistant.send_tool_call(tool_name, **arguments)

    assert response.status_code == 401


def test_request_without_a_token_is_refused(client):
    response = client.post("/mcp")

    assert (response.status_code, response.headers["WWW-Authenticate"]) == (
        401,
        "Bearer",
    )


def test_tool_needs_its_scope(client, owner, tool_name, arguments):
    scope = SCOPE_BY_TOOL[tool_name]
    other_scopes = list(set(SCOPE_BY_TOOL.values()) - {scope})
    assistant = Assistant(client, owner, scopes=other_scopes)

    message = assistant.get_tool_error(tool_name, **arguments)

    assert message == f"{tool_name} needs the scope '{scope}'"


def test_tool_changes_no_row_of_the_owner(
    assistants, read_owner_rows, tool_name, arguments
):
    expected_rows = read_owner_rows()

    for assistant in assistants:
        assert assistant.send_tool_call(tool_name, **arguments).status_code == 200

    assert read_owner_rows() == expected_rows


def test_only_a_members_assistant_finds_the_shared_task(assistants, owner_data):
    titles = [assistant.find_titles(view="all") for assistant in assistants]

    assert titles == [[], [], ["Shared task"]]


def test_private_task_is_not_counted_by_its_id(assistants, owner_data):
    results = [
        assistant.call_tool("find_tasks", taskId=owner_data.private_task_id)
        for assistant in assistants
    ]

    assert [result["totalCount"] for result in results] == [0, 0, 0]


def test_owners_tag_on_a_shared_task_is_not_shown(client, member, owner_data):
    [task] = Assistant(client, member).call_tool("find_tasks")["tasks"]

    assert task["tags"] == []


def test_owners_tag_on_a_shared_task_is_not_searched(client, member, owner_data):
    assert Assistant(client, member).find_titles(query=PRIVATE_TEXT) == []


def test_only_a_members_assistant_schedules_the_shared_task(assistants, owner_data):
    responses = [
        assistant.send_tool_call(
            "update_schedule", taskId=owner_data.shared_task_id, scheduledDate="today"
        )
        for assistant in assistants
    ]

    error_flags = [response.json()["result"]["isError"] for response in responses]
    assert error_flags == [True, True, False]
