from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sunup.core.models import Base, UserForeignKey


class ProjectRow(Base):
    __tablename__ = "projects"
    __table_args__ = (UniqueConstraint("owner_id", "name_key"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UserForeignKey]
    name: Mapped[str]
    name_key: Mapped[str]
    created_at: Mapped[datetime]
    # Also the timestamp of `name`, the only field that a mutation sets.
    updated_at: Mapped[datetime]


class MembershipRow(Base):
    """The project's owner has a row too."""

    __tablename__ = "memberships"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True, index=True)
    joined_at: Mapped[datetime]
