from uuid import uuid4

import pytest

from tests.support.results import get_outcome

RUNNING_FIELDS = {
    "deviceId": str(uuid4()),
    "phase": "shortBreak",
    "state": "running",
    "startedAt": "2027-03-01T08:58:00.000Z",
    "durationSec": 300,
    "endsAt": "2027-03-01T09:03:00.000Z",
}


def start_session(account, **fields):
    return account.create_entity("focusSession", **RUNNING_FIELDS | fields)


def get_states(account):
    return {
        entry["id"]: entry["state"] for entry in account.pull_changes()["focusSessions"]
    }


def test_created_session_is_returned_with_defaults(owner):
    session_id = start_session(owner)

    assert owner.pull_changes()["focusSessions"] == [
        {
            **RUNNING_FIELDS,
            "id": session_id,
            "userId": owner.id,
            "taskId": None,
            "remainingSec": 300,
            "completedFocusCount": 0,
            "updatedAt": "2027-03-01T09:00:00.000Z",
        }
    ]


@pytest.mark.parametrize(
    ("second_started_at", "expected_states"),
    [
        ("2027-03-01T08:59:00Z", ("stopped", "running")),
        ("2027-03-01T08:58:00Z", ("stopped", "running")),
        ("2027-03-01T08:57:00Z", ("running", "stopped")),
    ],
)
def test_session_that_started_last_wins(owner, second_started_at, expected_states):
    first_id = start_session(owner)

    second_id = start_session(owner, startedAt=second_started_at)

    states = get_states(owner)
    assert (states[first_id], states[second_id]) == expected_states


def test_superseded_session_cannot_be_resumed(owner):
    session_id = start_session(owner, state="paused")
    start_session(owner, startedAt="2027-03-01T08:59:00Z", state="finished")

    owner.push_mutation("focusSession.update", session_id, state="running")

    assert get_states(owner)[session_id] == "stopped"


def test_session_of_another_user_keeps_running(owner, stranger):
    session_id = start_session(owner)

    start_session(stranger, startedAt="2027-03-01T08:59:00Z")

    assert get_states(owner) == {session_id: "running"}


@pytest.mark.parametrize(
    "mutation_type", ["focusSession.create", "focusSession.update"]
)
def test_stranger_cannot_write_a_session(owner, stranger, mutation_type):
    result = stranger.push_mutation(
        mutation_type, start_session(owner), **RUNNING_FIELDS
    )

    assert get_outcome(result) == "notFound"


def test_create_without_required_fields_is_rejected(owner):
    result = owner.push_mutation("focusSession.create", phase="focus")

    assert get_outcome(result) == "invalidRequest"
