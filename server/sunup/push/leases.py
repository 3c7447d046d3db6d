"""Gives each due delivery to one worker, for a time that ends if the worker dies."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from operator import itemgetter
from uuid import UUID

from sqlalchemy import bindparam, select, tuple_, update
from sqlalchemy.orm import Session

from sunup.core.models import get_table
from sunup.push.models import PushDeliveryRow
from sunup.push.outbox import PUSH_TTL
from sunup.push.payloads import PushKind

LEASE_DURATION = timedelta(seconds=30)

DELIVERIES = get_table(PushDeliveryRow)
DELIVERY_KEY = tuple_(PushDeliveryRow.device_id, PushDeliveryRow.occurrence_key)


@dataclass(frozen=True)
class Delivery:
    """A claimed row of push_deliveries."""

    device_id: UUID
    occurrence_key: str
    kind: PushKind
    task_id: UUID | None
    project_name: str | None
    occurred_at: datetime
    # The end of the lease.
    next_attempt_at: datetime
    # Includes the attempt that this claim is for.
    attempt_count: int

    @property
    def expires_at(self) -> datetime:
        return self.occurred_at + PUSH_TTL


def claim_deliveries(session: Session, now: datetime, limit: int) -> list[Delivery]:
    due_keys = (
        select(PushDeliveryRow.device_id, PushDeliveryRow.occurrence_key)
        .where(PushDeliveryRow.next_attempt_at <= now)
        .order_by(PushDeliveryRow.next_attempt_at)
        .limit(limit)
        .with_for_update(skip_locked=True)
        .cte()
    )
    rows = session.execute(
        update(DELIVERIES)
        .where(DELIVERY_KEY.in_(select(due_keys)))
        .values(
            next_attempt_at=now + LEASE_DURATION,
            attempt_count=PushDeliveryRow.attempt_count + 1,
        )
        .returning(DELIVERIES)
    )
    return [Delivery(**row) for row in rows.mappings()]


@dataclass(frozen=True)
class Release:
    """What becomes of a delivery after its claim."""

    # None closes the delivery.
    next_attempt_at: datetime | None
    counts_as_attempt: bool = True


CLOSED = Release(next_attempt_at=None)


def release_deliveries(session: Session, releases: Mapping[Delivery, Release]) -> None:
    parameters = [
        {
            "claimed_device_id": delivery.device_id,
            "claimed_key": delivery.occurrence_key,
            "lease_expires_at": delivery.next_attempt_at,
            "next_attempt_at": release.next_attempt_at,
            "attempt_count": delivery.attempt_count
            if release.counts_as_attempt
            else delivery.attempt_count - 1,
            "project_name": None if release == CLOSED else delivery.project_name,
        }
        for delivery, release in releases.items()
    ]
    # The same order as in `build_delivery_insert` prevents a deadlock.
    parameters.sort(key=itemgetter("claimed_device_id", "claimed_key"))
    statement = update(DELIVERIES).where(
        DELIVERIES.c.device_id == bindparam("claimed_device_id"),
        DELIVERIES.c.occurrence_key == bindparam("claimed_key"),
        # A row that was claimed or queued again in the meantime stays as it is.
        DELIVERIES.c.next_attempt_at == bindparam("lease_expires_at"),
    )
    session.execute(statement, parameters)
