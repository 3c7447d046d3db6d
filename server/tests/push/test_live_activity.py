import pytest

from sunup.focus.models import FocusSessionRow
from sunup.focus.schemas import FocusPhase, FocusState
from sunup.push.gateway import SendResult
from sunup.push.live_activity import get_block_number
from tests.support.fakes import START_TIME
from tests.support.push import run_scan, start_focus_activity

START_EPOCH_SEC = int(START_TIME.timestamp())


@pytest.fixture
def focus_id(iphone):
    return start_focus_activity(iphone, activity_token="ac71")


def test_pause_on_another_device_updates_the_activity(
    services, gateway, owner, iphone, focus_id
):
    owner.push_mutation(
        "focusSession.update", focus_id, state="paused", endsAt=None, remainingSec=900
    )

    run_scan(services, START_TIME)

    assert gateway.list_payloads(iphone, "liveActivity") == [
        {
            "type": "liveActivity",
            "event": "update",
            "timestampEpochSec": START_EPOCH_SEC,
            "contentState": {
                "phase": "focus",
                "state": "paused",
                "startEpochSec": START_EPOCH_SEC - 600,
                "endEpochSec": START_EPOCH_SEC + 900,
                "remainingSec": 900,
                "durationSec": 1500,
                "blockNumber": 1,
            },
        }
    ]


def test_stop_on_another_device_ends_the_activity(
    services, gateway, owner, iphone, focus_id
):
    owner.push_mutation("focusSession.update", focus_id, state="stopped")

    run_scan(services, START_TIME)

    assert gateway.list_payloads(iphone, "liveActivity")[0]["event"] == "end"


def test_change_on_the_iphone_itself_is_not_pushed(services, gateway, iphone, focus_id):
    iphone.account.push_mutation("focusSession.update", focus_id, state="stopped")

    run_scan(services, START_TIME, minutes=1)

    assert gateway.pushes == []


def test_cleared_activity_token_gets_no_push(
    services, gateway, owner, iphone, focus_id
):
    iphone.send_activity_token(None)
    owner.push_mutation("focusSession.update", focus_id, state="stopped")

    run_scan(services, START_TIME)

    assert gateway.pushes == []


def test_phone_whose_activity_token_is_gone_still_gets_the_sync_push(
    services, gateway, owner, iphone, focus_id
):
    owner.push_mutation("focusSession.update", focus_id, state="stopped")
    gateway.result = SendResult.TOKEN_GONE
    run_scan(services, START_TIME)

    run_scan(services, START_TIME, seconds=10)

    assert gateway.list_payloads(iphone, "sync") == [{"type": "sync"}]


@pytest.mark.parametrize(
    ("phase", "completed_count", "expected_number"),
    [
        (FocusPhase.FOCUS, 0, 1),
        (FocusPhase.FOCUS, 3, 4),
        (FocusPhase.SHORT_BREAK, 0, 1),
        (FocusPhase.SHORT_BREAK, 2, 2),
        (FocusPhase.LONG_BREAK, 4, 4),
    ],
)
def test_block_number_counts_within_the_cycle(phase, completed_count, expected_number):
    focus_session = FocusSessionRow(phase=phase, completed_focus_count=completed_count)

    assert get_block_number(focus_session) == expected_number


def test_finished_block_has_the_number_of_the_last_completed_one():
    focus_session = FocusSessionRow(
        phase=FocusPhase.FOCUS, state=FocusState.FINISHED, completed_focus_count=2
    )

    assert get_block_number(focus_session) == 2
