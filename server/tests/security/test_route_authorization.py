"""Calls every route with the owner's ids, as each caller who is not the owner."""

import pytest
from fastapi.routing import iter_route_contexts

from tests.security.scenario import PRIVATE_TEXT
from tests.support.sharing import create_invite

PUBLIC_ROUTES = {
    "GET /health",
    "GET /openapi.json",
    "POST /auth/code",
    "POST /auth/verify",
    "POST /auth/password",
    "PUT /auth/password",
    "POST /auth/apple",
    "POST /auth/google",
}

# These have their own modules in this directory.
OTHER_PROTOCOL_ROUTES = {"POST /mcp", "WEBSOCKET /sync/live"}

# The expected status for a stranger, a removed member and a member.
SESSION_ROUTES = {
    "GET /sync": (200, 200, 200),
    "POST /sync": (200, 200, 200),
    "DELETE /auth/session": (204, 204, 204),
    "DELETE /account": (204, 204, 204),
    "POST /inbox-address/regenerate": (200, 200, 200),
    "GET /push/config": (200, 200, 200),
    "PUT /devices/{device_id}": (404, 404, 404),
    "PUT /devices/{device_id}/activity-token": (404, 404, 404),
    "GET /assistants": (200, 200, 200),
    "POST /assistants": (200, 200, 200),
    "DELETE /assistants/{assistant_id}": (404, 404, 404),
    "GET /projects/{project_id}/invites": (404, 404, 403),
    "POST /projects/{project_id}/invites": (404, 404, 403),
    "DELETE /projects/{project_id}/invites/{invite_id}": (404, 404, 403),
    "DELETE /projects/{project_id}/members/{user_id}": (404, 404, 403),
    "POST /invites/preview": (200, 200, 200),
    "POST /invites/accept": (403, 403, 403),
}


@pytest.fixture
def call_route(client, mailbox, owner, owner_data):
    project_id, device_id = owner_data.shared_project_id, owner_data.device_id
    invite = create_invite(mailbox, owner, project_id, "invitee@example.com")
    path_values = {
        "project_id": project_id,
        "invite_id": invite.id,
        "user_id": owner.id,
        "device_id": device_id,
        "assistant_id": owner_data.assistant.id,
    }
    # The union of every route's fields. A route ignores those of the others.
    body = {
        "email": "new@example.com",
        "token": invite.token,
        "label": "Laptop",
        "platform": "web",
        "push": None,
        "activityPushToken": "ab12",
        "mutations": [],
        "deviceReport": {
            "deviceId": device_id,
            "platform": "web",
            "notificationsAllowed": True,
            "exactAlarmsAllowed": True,
            "scheduledKeys": [],
            "deliveredKeys": [],
        },
    }

    def call_route(route, token):
        method, path = route.format(**path_values).split()
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        return client.request(method, path, headers=headers, json=body)

    return call_route


def test_every_route_has_a_case(app, client):
    routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ["WEBSOCKET"]
        if method != "HEAD"
    }

    assert routes == {*PUBLIC_ROUTES, *OTHER_PROTOCOL_ROUTES, *SESSION_ROUTES}


@pytest.mark.parametrize("route", SESSION_ROUTES)
def test_route_needs_a_live_session(call_route, sign_in, owner, owner_data, route):
    signed_out = sign_in(owner.email)
    signed_out.send_request("DELETE", "/auth/session")
    tokens = (None, signed_out.token, owner_data.assistant.token)

    statuses = [call_route(route, token).status_code for token in tokens]

    assert statuses == [401, 401, 401]


@pytest.mark.parametrize(("route", "expected_statuses"), SESSION_ROUTES.items())
def test_route_reveals_nothing_private(call_route, callers, route, expected_statuses):
    responses = [call_route(route, caller.token) for caller in callers]

    assert tuple(response.status_code for response in responses) == expected_statuses
    assert PRIVATE_TEXT not in "".join(response.text for response in responses)


# A member who deletes their account leaves the owner's project.
@pytest.mark.parametrize("route", sorted(SESSION_ROUTES.keys() - {"DELETE /account"}))
def test_route_changes_no_row_of_the_owner(call_route, callers, read_owner_rows, route):
    expected_rows = read_owner_rows()

    for caller in callers:
        call_route(route, caller.token)

    assert read_owner_rows() == expected_rows


def test_invite_is_not_reachable_through_the_callers_own_project(stranger, owner_data):
    path = f"/projects/{stranger.create_project()}/invites/{owner_data.invite.id}"

    assert stranger.send_request("DELETE", path).status_code == 404


def test_only_a_member_pulls_the_shared_task(owner_data, callers):
    task_ids = [[task["id"] for task in caller.list_tasks()] for caller in callers]

    assert task_ids == [[], [], [owner_data.shared_task_id]]
