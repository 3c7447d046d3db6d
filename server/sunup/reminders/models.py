from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from sunup.core.models import Base, UserForeignKey


class SummaryScheduleRow(Base):
    """A user's next summary time as an instant, so that a scan reads only due users."""

    __tablename__ = "summary_schedules"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
