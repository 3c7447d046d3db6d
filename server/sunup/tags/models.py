from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sunup.core.models import Base, UserForeignKey


class TagRow(Base):
    __tablename__ = "tags"
    __table_args__ = (UniqueConstraint("owner_id", "name_key"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UserForeignKey]
    name: Mapped[str]
    name_key: Mapped[str]
    # Also the timestamp of `name`, the only field that a mutation sets.
    updated_at: Mapped[datetime]
