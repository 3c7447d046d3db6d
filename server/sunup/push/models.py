from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sunup.core.models import Base, build_sparse_index
from sunup.push.payloads import PushKind


class PushDeliveryRow(Base):
    """One push to one device. A closed row prevents a second push of its key."""

    __tablename__ = "push_deliveries"
    __table_args__ = (build_sparse_index("next_attempt_at"),)

    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    occurrence_key: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[PushKind]
    # Not a foreign key: the task is read before each attempt, and may be gone by then.
    task_id: Mapped[UUID | None]
    # A deleted project has no row to read. Closing the delivery clears the name.
    project_name: Mapped[str | None]
    # The time of the reminder, summary or change.
    occurred_at: Mapped[datetime]
    # During an attempt, the end of the worker's lease. NULL once the row is closed.
    next_attempt_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
