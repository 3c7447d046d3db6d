from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import InstrumentedAttribute

from sunup.services import Services


def delete_old_rows(
    services: Services,
    timestamp_column: InstrumentedAttribute[datetime],
    retention: timedelta,
) -> None:
    """Delete the rows whose `timestamp_column` is at least `retention` in the past."""
    cutoff = services.clock.now() - retention
    with services.database.begin_transaction() as session:
        session.execute(
            delete(timestamp_column.class_).where(timestamp_column <= cutoff)
        )
