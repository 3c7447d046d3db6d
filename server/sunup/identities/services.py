from dataclasses import dataclass

from sunup.core.clock import Clock
from sunup.settings import Settings


@dataclass(frozen=True)
class IdentityServices:
    """The clients of the identity providers."""


def create_identity_services(settings: Settings, clock: Clock) -> IdentityServices:
    return IdentityServices()
