from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from sunup.core.models import Base, UserForeignKey
from sunup.sync.schemas import MutationStatus


class EntityType(StrEnum):
    TASK = "task"
    PROJECT = "project"
    TAG = "tag"
    FOCUS_SESSION = "focusSession"
    USER = "user"


class SyncCounterRow(Base):
    """The last version given to one of the user's changes. Writers lock this row."""

    __tablename__ = "sync_counters"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    # Part of every cursor. A restore replaces it, because versions then repeat.
    epoch: Mapped[UUID]


class SyncChangeRow(Base):
    """The version at which an entity last changed for a user. It holds no payload."""

    __tablename__ = "sync_changes"
    __table_args__ = (Index(None, "user_id", "version"),)

    entity_id: Mapped[UUID] = mapped_column(primary_key=True)
    entity_type: Mapped[EntityType] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)


class ProcessedMutationRow(Base):
    """The result that a retried mutation gets again."""

    __tablename__ = "processed_mutations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True, index=True)
    status: Mapped[MutationStatus]
    error_code: Mapped[str | None]
    canonical_id: Mapped[UUID | None]
    processed_at: Mapped[datetime] = mapped_column(index=True)


class EntityAliasRow(Base):
    """Maps the id of a duplicate project or tag to the id that was kept."""

    __tablename__ = "entity_aliases"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    alias_id: Mapped[UUID] = mapped_column(primary_key=True)
    canonical_id: Mapped[UUID]
