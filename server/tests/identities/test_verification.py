from dataclasses import replace
from datetime import UTC, datetime, timedelta

import jwt
import pytest

from dev.identity.provider import GOOGLE_IOS_CLIENT_ID, GOOGLE_WEB_CLIENT_ID, Profile
from dev.identity.routes import ROUTE_PREFIX
from sunup.identities.errors import InvalidIdentityTokenError, ProviderUnavailableError
from sunup.identities.google import GoogleProvider
from sunup.identities.services import IdentityServices
from sunup.identities.verifier import create_key_client
from tests.support.results import get_error

PROFILE = Profile(email="robin@example.com")
INVALID_TOKEN = (400, "invalidIdentityToken")


@pytest.fixture(params=["/auth/apple", "/auth/google"])
def path(request):
    return request.param


@pytest.fixture
def authorize(provider, path):
    is_apple = path == "/auth/apple"
    return provider.authorize_apple if is_apple else provider.authorize_google


@pytest.fixture
def verifier(settings, provider_url):
    """A verifier that may fetch the key set again without waiting."""
    key_client = create_key_client(f"{provider_url}{ROUTE_PREFIX}/keys")
    key_client.cooldown_duration = 0
    return GoogleProvider(settings, key_client).verifier


def test_valid_token_signs_in(client, path, authorize):
    response = client.post(path, json=authorize(PROFILE))

    assert response.json()["user"]["email"] == "robin@example.com"


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://issuer.example"},
        {"aud": "another.app"},
        {"exp": datetime.now(UTC) - timedelta(minutes=2)},
        {"exp": None},
        {"sub": None},
        {"nonce": None},
        {"nonce": "0" * 64},
    ],
    ids=lambda claims: next(iter(claims)),
)
def test_wrong_or_missing_claim_is_refused(client, path, authorize, claims):
    response = client.post(path, json=authorize(PROFILE, **claims))

    assert get_error(response) == INVALID_TOKEN


def test_payload_with_another_tokens_signature_is_refused(client, path, authorize):
    body = authorize(PROFILE)
    signed_part = body["identityToken"].rpartition(".")[0]
    other_signature = authorize(PROFILE)["identityToken"].rpartition(".")[2]
    body["identityToken"] = f"{signed_part}.{other_signature}"

    assert get_error(client.post(path, json=body)) == INVALID_TOKEN


def test_unsigned_token_is_refused(client, provider):
    body = provider.authorize_google(PROFILE)
    claims = jwt.decode(body["identityToken"], options={"verify_signature": False})
    headers = {"kid": provider.get_public_key()["kid"]}
    body["identityToken"] = jwt.encode(claims, None, "none", headers)

    assert get_error(client.post("/auth/google", json=body)) == INVALID_TOKEN


def test_text_that_is_not_a_token_is_refused(client):
    response = client.post("/auth/google", json={"identityToken": "nö.t.a-token"})

    assert get_error(response) == INVALID_TOKEN


def test_repeated_request_is_refused(client, path, authorize):
    body = authorize(PROFILE)
    client.post(path, json=body)

    assert get_error(client.post(path, json=body)) == INVALID_TOKEN


def test_google_web_token_needs_its_nonce(client, provider):
    body = provider.authorize_google(PROFILE) | {"nonce": None}

    assert get_error(client.post("/auth/google", json=body)) == INVALID_TOKEN


@pytest.mark.parametrize(
    "claims",
    [
        {"azp": "android.client", "aud": GOOGLE_WEB_CLIENT_ID, "nonce": None},
        {"azp": GOOGLE_IOS_CLIENT_ID, "aud": GOOGLE_IOS_CLIENT_ID, "nonce": "from SDK"},
    ],
    ids=["android", "ios"],
)
def test_google_phone_token_needs_no_nonce(client, provider, claims):
    body = provider.authorize_google(PROFILE, **claims) | {"nonce": None}

    assert client.post("/auth/google", json=body).status_code == 200


def test_new_key_is_accepted_after_a_rotation(provider, verifier):
    verifier.verify_token(provider.authorize_google(PROFILE)["identityToken"])
    provider.rotate_key()

    claims = verifier.verify_token(provider.authorize_google(PROFILE)["identityToken"])

    assert claims.email == "robin@example.com"


def test_key_that_is_no_longer_published_is_refused(provider, verifier):
    token = provider.authorize_google(PROFILE)["identityToken"]
    provider.rotate_key()

    with pytest.raises(InvalidIdentityTokenError):
        verifier.verify_token(token)


def test_missing_key_set_is_reported_as_an_outage(settings, provider, provider_url):
    google = GoogleProvider(settings, create_key_client(f"{provider_url}/missing"))
    token = provider.authorize_google(PROFILE)["identityToken"]

    with pytest.raises(ProviderUnavailableError):
        google.verifier.verify_token(token)


def test_provider_without_settings_is_refused(app, client, services, path, authorize):
    app.state.services = replace(services, identity=IdentityServices(None, None))

    response = client.post(path, json=authorize(PROFILE))

    assert get_error(response) == (400, "providerNotConfigured")
