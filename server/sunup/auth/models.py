from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from sunup.core.models import Base, UserForeignKey


class SessionRow(Base):
    """One sign-in. Deleting the row revokes its token."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class SignInCodeRow(Base):
    """The latest code sent to an address, which need not belong to an account."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    created_at: Mapped[datetime]
