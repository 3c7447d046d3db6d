import json

import pytest
from sqlalchemy import text

from tests.support.factories import create_account
from tests.support.waiting import wait_until

pytestmark = pytest.mark.xdist_group("faults")

SECRET_TEXT = "Confidential"
JWT_PREFIX = "eyJ"


@pytest.fixture(scope="module")
def logs(deployment, client):
    """The production logs after successful, refused and failed requests."""
    account = create_account(
        deployment.services, client, f"{SECRET_TEXT.lower()}@example.com"
    )
    account.create_task(SECRET_TEXT)
    account.send_request("GET", f"/{SECRET_TEXT}?token={account.token}")
    client.post("/auth/verify", json={"email": account.email, "code": SECRET_TEXT})
    deployment.send_mail(account, SECRET_TEXT)

    # PostgreSQL's message for a violated constraint quotes the whole row.
    execute_sql(
        deployment, "ALTER TABLE tasks ADD CONSTRAINT fault CHECK (false) NOT VALID"
    )
    mutation = account.build_mutation("task.create", title=SECRET_TEXT)
    account.send_request("POST", "/sync", json={"mutations": [mutation]})
    execute_sql(deployment, "ALTER TABLE tasks DROP CONSTRAINT fault")
    wait_until(lambda: "IntegrityError" in deployment.read_logs("api"))
    return deployment.read_logs("api", "inbound_mail")


def execute_sql(deployment, statement):
    with deployment.services.database.begin_transaction() as session:
        session.execute(text(statement))


def test_logs_hold_no_task_text_or_address(logs):
    assert SECRET_TEXT.lower() not in logs.lower()


def test_logs_hold_no_session_token(logs):
    assert JWT_PREFIX not in logs


def test_request_is_logged_as_json_with_its_route(logs):
    records = [json.loads(line) for line in logs.splitlines()]

    [record] = [record for record in records if record.get("status") == 500]
    assert (record["method"], record["route"]) == ("POST", "/sync")
