from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sunup.core.models import Base, UserForeignKey
from sunup.devices.schemas import DevicePlatform


class DeviceRow(Base):
    """The app behind one session. The row is deleted with the session."""

    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[DevicePlatform]

    # A `PushRegistration` and its token. Both are NULL if push cannot reach the device.
    push_registration: Mapped[dict[str, object] | None] = mapped_column(
        JSONB(none_as_null=True)
    )
    push_token: Mapped[str | None] = mapped_column(index=True)
    activity_push_token: Mapped[str | None] = mapped_column(index=True)

    # The latest `DeviceReport`.
    notifications_allowed: Mapped[bool] = mapped_column(default=False)
    exact_alarms_allowed: Mapped[bool] = mapped_column(default=False)
    scheduled_keys: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    delivered_keys: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
