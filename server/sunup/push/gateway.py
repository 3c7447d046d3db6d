from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from uuid import UUID

from sunup.core.database import Database
from sunup.devices.tokens import clear_token, store_push_registration
from sunup.push.payloads import PushPayload
from sunup.push.schemas import PushRegistration


@dataclass(frozen=True)
class Push:
    """One payload for one device."""

    device_id: UUID
    registration: PushRegistration
    payload: PushPayload
    expires_at: datetime


class SendResult(Enum):
    ACCEPTED = auto()
    FAILED = auto()
    TOKEN_GONE = auto()
    # The gateway was too busy to make an attempt.
    NOT_ATTEMPTED = auto()


class PushGateway(ABC):
    """Keeps the devices' push tokens and sends to them."""

    def __init__(self, database: Database) -> None:
        self._database = database

    def register(self, device_id: UUID, registration: PushRegistration) -> None:
        with self._database.begin_transaction() as session:
            store_push_registration(session, device_id, registration)

    @abstractmethod
    def send(self, pushes: Sequence[Push]) -> list[SendResult]:
        """Make one attempt at each push and return the results in the same order."""

    def revoke(self, token: str) -> None:
        with self._database.begin_transaction() as session:
            clear_token(session, token)
