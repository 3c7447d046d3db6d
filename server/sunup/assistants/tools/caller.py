from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from sunup.core.errors import UnauthorizedError
from sunup.services import Services
from sunup.users.models import UserRow


@dataclass(frozen=True)
class Caller:
    """The user on whose behalf a tool runs, at the time of the call."""

    user_id: UUID
    timezone: ZoneInfo
    now: datetime

    @property
    def today(self) -> date:
        return self.now.astimezone(self.timezone).date()

    def to_local_time(self, instant: datetime | None) -> datetime | None:
        return instant.astimezone(self.timezone) if instant else None


def load_caller(services: Services, user_id: UUID) -> Caller:
    with services.database.open_read_session() as session:
        timezone = session.scalar(select(UserRow.timezone).where(UserRow.id == user_id))
    if timezone is None:
        raise UnauthorizedError(f"user {user_id} has been deleted")
    return Caller(user_id, ZoneInfo(timezone), services.clock.now())
