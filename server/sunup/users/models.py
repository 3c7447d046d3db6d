from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sunup.core.models import Base


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    locale: Mapped[str]
    timezone: Mapped[str]
    inbox_alias: Mapped[str] = mapped_column(unique=True)
    # "HH:mm" on the wall clock of `timezone`.
    summary_time: Mapped[str]
    summary_enabled: Mapped[bool]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    field_timestamps: Mapped[dict[str, int]] = mapped_column(JSONB)


class IssuedInboxAliasRow(Base):
    """Outlives the alias and its user, so that no address is issued twice."""

    __tablename__ = "issued_inbox_aliases"

    alias_hash: Mapped[bytes] = mapped_column(primary_key=True)
