import pytest

from dev.identity.provider import APPLE_BUNDLE_ID, APPLE_SERVICE_ID, Profile


@pytest.fixture(params=[APPLE_BUNDLE_ID, APPLE_SERVICE_ID])
def client_id(request, client, provider, owner):
    """The Apple client with which `owner` has just signed in."""
    body = provider.authorize_apple(Profile(email=owner.email), aud=request.param)
    assert client.post("/auth/apple", json=body).status_code == 200
    return request.param


def test_sign_in_exchanges_the_code_for_a_refresh_token(client_id, provider, job_queue):
    job_queue.run_due_jobs()

    assert list(provider.refresh_tokens.values()) == [client_id]


def test_deletion_revokes_the_refresh_token(client_id, provider, job_queue, owner):
    job_queue.run_due_jobs()

    owner.send_request("DELETE", "/account")
    job_queue.run_due_jobs()

    assert provider.refresh_tokens == {}


def test_token_that_arrives_after_the_deletion_is_revoked(
    client_id, provider, job_queue, owner
):
    owner.send_request("DELETE", "/account")
    job_queue.run_due_jobs()

    assert (provider.authorization_codes, provider.refresh_tokens) == ({}, {})
