import pytest
from starlette.websockets import WebSocketDisconnect

CHANGED = {"type": "changed"}


@pytest.fixture
def websocket(client):
    with client.websocket_connect("/sync/live") as websocket:
        yield websocket


def subscribe_account(websocket, account):
    websocket.send_json({"token": account.token})
    return websocket.receive_json()


def read_close_code(websocket):
    while True:
        try:
            websocket.receive_json()
        except WebSocketDisconnect as disconnect:
            return disconnect.code


def test_subscribing_prompts_a_pull(websocket, owner):
    assert subscribe_account(websocket, owner) == CHANGED


def test_edit_in_a_shared_project_notifies_the_member(
    websocket, owner, member, shared_project_id
):
    subscribe_account(websocket, member)

    owner.create_task(projectId=shared_project_id)

    assert websocket.receive_json() == CHANGED


@pytest.mark.parametrize(
    "message", ['{"token": "abc"}', '{"token": 1}', "[]", "not json", ""]
)
def test_invalid_first_message_closes_with_4401(websocket, message):
    websocket.send_text(message)

    assert read_close_code(websocket) == 4401


def test_binary_first_message_closes_with_4401(websocket):
    websocket.send_bytes(b"\x00")

    assert read_close_code(websocket) == 4401


@pytest.fixture
def active_websocket(websocket, owner):
    """Has been woken once, so only a revocation makes it check its session again."""
    subscribe_account(websocket, owner)
    owner.create_task()
    websocket.receive_json()
    return websocket


@pytest.mark.parametrize("path", ["/auth/session", "/account"])
def test_deleted_session_closes_with_4401(active_websocket, owner, path):
    owner.send_request("DELETE", path)

    assert read_close_code(active_websocket) == 4401


def test_password_reset_closes_with_4401(active_websocket, client, mailbox, owner):
    client.post("/auth/code", json={"email": owner.email})
    body = {"email": owner.email, "code": mailbox.read_code(owner.email)}

    client.put("/auth/password", json=body | {"password": "a new password"})

    assert read_close_code(active_websocket) == 4401
