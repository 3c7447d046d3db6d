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


def test_sign_out_closes_the_open_socket_with_4401(websocket, owner):
    subscribe_account(websocket, owner)

    owner.send_request("DELETE", "/auth/session")

    assert read_close_code(websocket) == 4401
