from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sunup.core.models import Base, UserForeignKey
from sunup.focus.schemas import FocusPhase, FocusState


class FocusSessionRow(Base):
    """One phase of the focus timer."""

    __tablename__ = "focus_sessions"
    __table_args__ = (Index(None, "user_id", "started_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey]
    # Not a foreign key: the id outlives a deleted task, and readers ignore it then.
    task_id: Mapped[UUID | None]
    device_id: Mapped[UUID]
    phase: Mapped[FocusPhase]
    state: Mapped[FocusState]
    started_at: Mapped[datetime]
    duration_sec: Mapped[int]
    ends_at: Mapped[datetime | None]
    remaining_sec: Mapped[int]
    completed_focus_count: Mapped[int]
    updated_at: Mapped[datetime]
    field_timestamps: Mapped[dict[str, int]] = mapped_column(JSONB)
