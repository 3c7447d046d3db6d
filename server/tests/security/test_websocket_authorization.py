import pytest

from sunup.sync.notifications import Notification, get_channel_name
from tests.support.assistant import Assistant
from tests.support.waiting import wait_until


@pytest.mark.parametrize("is_revoked", [False, True])
def test_assistant_token_closes_the_socket_with_4401(client, owner, is_revoked):
    assistant = Assistant(client, owner)
    if is_revoked:
        owner.send_request("DELETE", f"/assistants/{assistant.id}")

    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"token": assistant.token})

        assert websocket.receive()["code"] == 4401


@pytest.mark.parametrize(
    ("is_shared", "expected_flags"),
    [(False, [False, False, False]), (True, [False, False, True])],
)
def test_edit_wakes_only_the_sockets_of_its_readers(
    services, owner, callers, shared_project_id, is_shared, expected_flags
):
    with services.redis.pubsub() as subscription:
        subscription.subscribe(get_channel_name(services.settings))
        assert wait_until(subscription.get_message)["type"] == "subscribe"

        owner.create_task(projectId=shared_project_id if is_shared else None)

        message = wait_until(subscription.get_message)
    user_ids = Notification.model_validate_json(message["data"]).user_ids
    assert [caller.user_id in user_ids for caller in callers] == expected_flags
