"""Connects the local identity provider to the development server."""

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec
from fastapi import FastAPI

from dev.identity.provider import (
    APPLE_BUNDLE_ID,
    APPLE_SERVICE_ID,
    GOOGLE_IOS_CLIENT_ID,
    GOOGLE_WEB_CLIENT_ID,
    LocalIdentityProvider,
)
from dev.identity.routes import ROUTE_PREFIX, create_router
from sunup.core.clock import Clock
from sunup.identities.apple import AppleProvider
from sunup.identities.google import GoogleProvider
from sunup.identities.services import IdentityServices
from sunup.identities.verifier import create_key_client
from sunup.services import Services
from sunup.settings import Settings


def build_identity_environment() -> dict[str, str]:
    private_key = ec.generate_private_key(ec.SECP256R1()).private_bytes(
        serialization.Encoding.PEM,
        serialization.PrivateFormat.PKCS8,
        serialization.NoEncryption(),
    )
    return {
        "APPLE_BUNDLE_ID": APPLE_BUNDLE_ID,
        "APPLE_SERVICE_ID": APPLE_SERVICE_ID,
        "APPLE_SIGN_IN_TEAM_ID": "DEVTEAM000",
        "APPLE_SIGN_IN_KEY_ID": "DEVKEY0000",
        "APPLE_SIGN_IN_PRIVATE_KEY": private_key.decode(),
        "GOOGLE_WEB_CLIENT_ID": GOOGLE_WEB_CLIENT_ID,
        "GOOGLE_IOS_CLIENT_ID": GOOGLE_IOS_CLIENT_ID,
    }


def create_dev_identity_services(settings: Settings, clock: Clock) -> IdentityServices:
    """Build the production clients with the local provider's URLs."""
    provider_url = f"{settings.api_url}{ROUTE_PREFIX}"
    key_client = create_key_client(f"{provider_url}/keys")
    return IdentityServices(
        apple=AppleProvider(settings, clock, key_client, f"{provider_url}/apple"),
        google=GoogleProvider(settings, key_client),
    )


def add_identity_routes(app: FastAPI, services: Services) -> None:
    """Serve the local identity provider from the development API."""
    app.include_router(create_router(LocalIdentityProvider(), services.settings))
