from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sunup.core.models import Base


class InviteStatus(StrEnum):
    """Expiry is derived from `expires_at` and never written."""

    PENDING = "pending"
    ACCEPTED = "accepted"
    REVOKED = "revoked"


class InviteRow(Base):
    """Requests write it under `begin_write`, which locks the project's owner."""

    __tablename__ = "invites"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), index=True
    )
    email: Mapped[str] = mapped_column(index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    status: Mapped[InviteStatus]
    expires_at: Mapped[datetime]
