"""Uses the MCP SDK's client, which validates each result against its output schema."""

from contextlib import asynccontextmanager

import httpx2
import pytest
from mcp import Client, MCPError
from mcp.client.streamable_http import streamable_http_client

from sunup.app import create_app
from tests.support.http_server import serve_app

pytestmark = pytest.mark.anyio


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture(params=["auto", "legacy"])
def connect_client(request, settings, services, assistant):
    """Connects to a second app instance, with the newest protocol or the handshake."""

    @asynccontextmanager
    async def connect_client():
        headers = {"Authorization": f"Bearer {assistant.token}"}
        async with httpx2.AsyncClient(headers=headers) as http_client:
            transport = streamable_http_client(f"{url}/mcp", http_client=http_client)
            async with Client(transport, mode=request.param) as mcp_client:
                yield mcp_client

    with serve_app(create_app(settings, services)) as url:
        yield connect_client


async def test_client_lists_the_three_tools(connect_client):
    async with connect_client() as mcp_client:
        result = await mcp_client.list_tools()

    names = [tool.name for tool in result.tools]
    assert names == ["add_task", "find_tasks", "update_schedule"]


async def test_client_finds_a_task_that_it_added_and_scheduled(connect_client):
    async with connect_client() as mcp_client:
        added = await mcp_client.call_tool("add_task", {"title": "Call plumber"})
        task_id = added.structured_content["task"]["id"]
        await mcp_client.call_tool(
            "update_schedule", {"taskId": task_id, "scheduledDate": "today"}
        )
        found = await mcp_client.call_tool("find_tasks", {"view": "today"})

    assert [task["id"] for task in found.structured_content["tasks"]] == [task_id]


async def test_connected_client_is_refused_after_revocation(
    connect_client, owner, assistant
):
    async with connect_client() as mcp_client:
        owner.send_request("DELETE", f"/assistants/{assistant.id}")

        with pytest.raises(MCPError, match=r"^unauthorized"):
            await mcp_client.call_tool("add_task", {"title": "Call plumber"})

    assert owner.list_tasks() == []
