from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from sunup.core.models import Base, UserForeignKey


class Provider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class IdentityRow(Base):
    """An Apple or Google account that signs in as a user."""

    __tablename__ = "identities"

    provider: Mapped[Provider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    # Apple only: the encrypted `AppleGrant` that account deletion revokes.
    encrypted_refresh_grant: Mapped[str | None]
