class Assistant:
    """A connection of `account` that sends plain JSON-RPC requests to /mcp."""

    def __init__(self, client, account, label="Laptop", **options):
        response = account.send_request(
            "POST", "/assistants", json={"label": label, **options}
        )
        assert response.status_code == 200, response.text
        self.id = response.json()["id"]
        self.token = response.json()["token"]
        self._client = client

    def send_rpc(self, method, **params):
        return self._client.post(
            "/mcp",
            headers={
                "Authorization": f"Bearer {self.token}",
                "Accept": "application/json, text/event-stream",
            },
            json={"jsonrpc": "2.0", "id": 1, "method": method, "params": params},
        )

    def send_tool_call(self, name, **arguments):
        return self.send_rpc("tools/call", name=name, arguments=arguments)

    def call_tool(self, name, **arguments):
        """Return the structured result of a call that must succeed."""
        result = self.send_tool_call(name, **arguments).json()["result"]
        assert not result["isError"], result
        return result["structuredContent"]

    def get_tool_error(self, name, **arguments):
        """Return the message of a call that must fail."""
        result = self.send_tool_call(name, **arguments).json()["result"]
        assert result["isError"], result
        return result["content"][0]["text"]

    def find_titles(self, **arguments):
        tasks = self.call_tool("find_tasks", **arguments)["tasks"]
        return sorted(task["title"] for task in tasks)
