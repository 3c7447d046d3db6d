from dataclasses import dataclass

from sunup.core.clock import Clock
from sunup.core.database import Database
from sunup.settings import Settings


@dataclass(frozen=True)
class PushServices:
    """The clients of the push transports."""


def create_push_services(
    settings: Settings, clock: Clock, database: Database
) -> PushServices:
    return PushServices()
