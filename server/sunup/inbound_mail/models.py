from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from sunup.core.models import Base, UserForeignKey


class ReceivedMailRow(Base):
    """A message that became a task. The rows detect redelivery and count the limit."""

    __tablename__ = "received_mails"
    __table_args__ = (Index(None, "user_id", "received_at"),)

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    fingerprint: Mapped[bytes] = mapped_column(primary_key=True)
    received_at: Mapped[datetime]
