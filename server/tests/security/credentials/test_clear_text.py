"""Uses every kind of credential, then searches for it wherever the server writes."""

import logging
import re
from unittest.mock import Mock

import pytest
from pythonjsonlogger.json import JsonFormatter

from dev.identity.provider import Profile
from tests.support.assistant import Assistant
from tests.support.sharing import accept_invite, create_invite, preview_invite
from tests.support.tables import find_rows

PASSWORD = "correct horse battery"
REJECTED_PASSWORD = "too short"


@pytest.fixture
def secrets(caplog, client, job_queue, mailbox, provider, owner, member):
    caplog.set_level(logging.DEBUG)
    job_queue.send_job = Mock(wraps=job_queue.send_job)

    client.post("/auth/code", json={"email": member.email})
    unused_code = mailbox.read_code(member.email)
    client.post("/auth/code", json={"email": owner.email})
    code = mailbox.read_code(owner.email)
    for password in (REJECTED_PASSWORD, PASSWORD):
        body = {"email": owner.email, "code": code, "password": password}
        client.put("/auth/password", json=body, headers=owner.headers)
        session = client.post("/auth/password", json=body).json()

    apple_request = provider.authorize_apple(Profile(email=owner.email))
    client.post("/auth/apple", json=apple_request)

    invite = create_invite(mailbox, owner, owner.create_project(), member.email)
    preview_invite(member, invite)
    accept_invite(member, invite)

    assistant = Assistant(client, owner)
    assistant.call_tool("find_tasks")

    [refresh_token] = provider.refresh_tokens
    return (
        code,
        unused_code,
        PASSWORD,
        REJECTED_PASSWORD,
        owner.token,
        session["token"],
        invite.token,
        assistant.token,
        refresh_token,
        *apple_request.values(),
    )


def find_secrets(secrets, value):
    """Match whole words, because six digits can occur by chance inside a hash."""
    pattern = "|".join(map(re.escape, secrets))
    return re.findall(rf"(?<![0-9a-f])(?:{pattern})(?![0-9a-f])", repr(value))


def test_no_table_holds_a_secret(secrets, database):
    assert find_secrets(secrets, find_rows(database, *secrets)) == []


def test_no_queued_job_holds_a_secret(secrets, job_queue):
    job_queue.send_job.assert_called()
    assert find_secrets(secrets, job_queue.send_job.call_args_list) == []


def test_no_redis_key_holds_a_secret(secrets, services):
    keys = services.redis.keys(f"{services.settings.redis_key_prefix}:*")

    assert keys
    assert find_secrets(secrets, keys) == []


def test_no_log_record_holds_a_secret(secrets, caplog):
    formatter = JsonFormatter()

    lines = [formatter.format(record) for record in caplog.get_records("setup")]

    assert lines
    assert find_secrets(secrets, lines) == []
