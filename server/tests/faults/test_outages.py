import smtplib

import pytest

from tests.faults.deployment import TIMEOUT_SEC
from tests.support.results import get_error
from tests.support.waiting import wait_until

pytestmark = pytest.mark.xdist_group("faults")

UNAVAILABLE = (503, "serviceUnavailable")
CHANGED = '{"type":"changed"}'


def test_edit_notifies_a_socket_on_another_api_process(deployment, owner):
    with deployment.subscribe_on_second_api(owner) as websocket:
        owner.create_task()

        assert websocket.recv(TIMEOUT_SEC) == CHANGED


class TestWhilePostgresIsDown:
    @pytest.fixture(scope="class", autouse=True)
    @classmethod
    def outage(cls, deployment, owner):
        with deployment.inject_outage("postgres"):
            yield

    @pytest.mark.parametrize("path", ["/sync", "/health"])
    def test_api_answers_503(self, owner, path):
        assert get_error(owner.send_request("GET", path)) == UNAVAILABLE

    def test_mail_is_deferred(self, deployment, owner):
        with pytest.raises(smtplib.SMTPDataError, match="451"):
            deployment.send_mail(owner, "Deferred")


class TestWhileRedisIsDown:
    @pytest.fixture(scope="class", autouse=True)
    @classmethod
    def outage(cls, deployment):
        with deployment.inject_outage("redis"):
            yield

    def test_push_and_pull_work(self, owner):
        task_id = owner.create_task("Buy paint", scheduledDate="2027-03-01")

        assert owner.find_task(task_id)["title"] == "Buy paint"

    def test_mail_is_captured(self, deployment, owner):
        deployment.send_mail(owner, "Captured")

        assert owner.list_tasks()[-1]["title"] == "Captured"

    def test_open_socket_is_prompted_to_pull(self, deployment, owner):
        with deployment.subscribe_on_second_api(owner) as websocket:
            assert websocket.recv(TIMEOUT_SEC) == CHANGED

    def test_health_is_degraded(self, client):
        assert client.get("/health").json() == {"status": "degraded"}

    def test_sign_in_answers_503(self, client, owner):
        assert (
            get_error(client.post("/auth/code", json={"email": owner.email}))
            == UNAVAILABLE
        )


def test_code_mail_is_sent_after_redis_restarts(deployment, client, owner):
    client.post("/auth/code", json={"email": f"other-{owner.email}"})
    deployment.crash_and_restart("redis")

    assert client.post("/auth/code", json={"email": owner.email}).status_code == 204

    [message] = wait_until(lambda: deployment.mailbox.list_messages(owner.email))
    assert message.subject.endswith("is your Sunup code")
