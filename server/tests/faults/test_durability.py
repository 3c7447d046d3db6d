"""A sender that retries until it is acknowledged loses and duplicates nothing."""

from concurrent.futures import ThreadPoolExecutor
from functools import cache, partial
from threading import Event

import httpx2
import pytest

from sunup.sync.transaction import begin_write
from tests.support.waiting import wait_for_lock_waiter, wait_until

pytestmark = pytest.mark.xdist_group("faults")

MIN_CAPTURE_COUNT = 5


@pytest.fixture
def senders(deployment, owner):
    """By protocol, a function that sends a title and tells if it was acknowledged."""

    @cache
    def build_request(title):
        return {"mutations": [owner.build_mutation("task.create", title=title)]}

    def send_by_http(title):
        try:
            return owner.send_request(
                "POST", "/sync", json=build_request(title)
            ).is_success
        except httpx2.TransportError:
            return False

    def send_by_smtp(title):
        try:
            deployment.send_mail(owner, title)
        except OSError:
            return False
        return True

    return {"http": send_by_http, "smtp": send_by_smtp}


@pytest.mark.parametrize(
    ("protocol", "process_name"), [("http", "api"), ("smtp", "inbound_mail")]
)
def test_retry_after_a_kill_mid_request_saves_one_task(
    deployment, owner, senders, protocol, process_name
):
    send_title = senders[protocol]
    assert send_title("Acknowledged")

    with (
        ThreadPoolExecutor() as executor,
        begin_write(deployment.services, owner.user_id),
    ):
        interrupted_request = executor.submit(send_title, "Interrupted")
        wait_for_lock_waiter(deployment.services.database)
        deployment.crash_and_restart(process_name)

    assert not interrupted_request.result()
    assert send_title("Interrupted")
    assert owner.list_titles() == ["Acknowledged", "Interrupted"]


@pytest.mark.parametrize("protocol", ["http", "smtp"])
def test_postgres_crash_loses_no_acknowledged_task(
    deployment, owner, senders, protocol
):
    acknowledged_titles = []
    stop_event = Event()

    def capture_until_stopped():
        while not stop_event.is_set():
            title = f"Task{len(acknowledged_titles):04}"
            wait_until(partial(senders[protocol], title))
            acknowledged_titles.append(title)

    with ThreadPoolExecutor() as executor:
        captures = executor.submit(capture_until_stopped)
        try:
            wait_until(lambda: len(acknowledged_titles) >= MIN_CAPTURE_COUNT)
            deployment.crash_and_restart("postgres")
        finally:
            stop_event.set()
    captures.result()

    assert owner.list_titles() == acknowledged_titles
