from dataclasses import dataclass

from sunup.core.clock import Clock
from sunup.identities.apple import APPLE_API_URL, APPLE_KEYS_URL, AppleProvider
from sunup.identities.errors import ProviderNotConfiguredError
from sunup.identities.google import GOOGLE_KEYS_URL, GoogleProvider
from sunup.identities.verifier import create_key_client
from sunup.settings import Settings


@dataclass(frozen=True)
class IdentityServices:
    """The clients of the identity providers. One without settings is None."""

    apple: AppleProvider | None
    google: GoogleProvider | None

    def require_apple(self) -> AppleProvider:
        if self.apple is None:
            raise ProviderNotConfiguredError("the APPLE_* settings are not set")
        return self.apple

    def require_google(self) -> GoogleProvider:
        if self.google is None:
            raise ProviderNotConfiguredError("the GOOGLE_* settings are not set")
        return self.google


def create_identity_services(settings: Settings, clock: Clock) -> IdentityServices:
    apple = google = None
    if settings.identity.apple_bundle_id:
        apple = AppleProvider(
            settings, clock, create_key_client(APPLE_KEYS_URL), APPLE_API_URL
        )
    if settings.identity.google_web_client_id:
        google = GoogleProvider(settings, create_key_client(GOOGLE_KEYS_URL))
    return IdentityServices(apple, google)
