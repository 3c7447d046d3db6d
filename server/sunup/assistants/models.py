from datetime import datetime
from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sunup.core.models import Base, UserForeignKey


class AssistantConnectionRow(Base):
    """One authorised MCP client. Deleting the row revokes its token."""

    __tablename__ = "assistant_connections"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    label: Mapped[str]
    token_hash: Mapped[str] = mapped_column(unique=True)
    # Values of `AssistantScope`.
    scopes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime | None]
