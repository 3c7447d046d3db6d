"""The one way to write a task, project, membership, tag, focus session or user."""

import logging
from collections.abc import Collection, Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import Session

from sunup.services import Services
from sunup.sync.change_log import ChangeRecorder
from sunup.sync.events import CommitEvents
from sunup.sync.locks import lock_sync_counters
from sunup.sync.models import EntityType

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class WriteTransaction:
    session: Session
    actor_id: UUID
    # Read after the locks were granted, so no timestamp in the locked data is later.
    now: datetime
    events: CommitEvents
    _changes: ChangeRecorder

    def record_changes(
        self,
        entity_type: EntityType,
        entity_ids: Collection[UUID],
        user_ids: Iterable[UUID],
    ) -> None:
        """`user_ids` are all who can read the entities before or after the write."""
        self._changes.buffer_changes(entity_type, entity_ids, user_ids)

    def record_selected_changes(
        self,
        entity_type: EntityType,
        entity_ids: Select[UUID],
        user_ids: Iterable[UUID],
    ) -> None:
        """Record the ids that the query selects now, without loading them."""
        self._changes.write_selected_changes(entity_type, entity_ids, user_ids)

    def record_private_change(self, entity_type: EntityType, entity_id: UUID) -> None:
        """Record a change to an entity that only the actor can read."""
        self.record_changes(entity_type, [entity_id], [self.actor_id])


@contextmanager
def begin_write(
    services: Services, actor_id: UUID, *, joining_project_id: UUID | None = None
) -> Iterator[WriteTransaction]:
    """Run the block under the sync locks, commit, then call the commit listeners.

    No other writer can change anything that the actor can read until the block ends.
    An exception rolls everything back. Raises UnauthorizedError for a deleted actor.
    """
    with services.database.begin_transaction() as session:
        locked_user_ids = lock_sync_counters(session, actor_id, joining_project_id)
        changes = ChangeRecorder(session, locked_user_ids)
        events = CommitEvents(actor_id)
        yield WriteTransaction(session, actor_id, services.clock.now(), events, changes)
        changes.write_buffered_changes()
    events.changed_user_ids |= changes.changed_user_ids
    notify_listeners(services, events)


def notify_listeners(services: Services, events: CommitEvents) -> None:
    for listener in services.commit_listeners:
        try:
            listener(services, events)
        except Exception:
            # The write is committed, so the caller must see success.
            logger.exception("commit listener failed")
