from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, Uuid, bindparam, func, update
from sqlalchemy.orm import Session

from sunup.core.bulk import build_bulk_upsert, write_rows
from sunup.core.models import get_table
from sunup.sync.models import EntityType, SyncChangeRow, SyncCounterRow

NEW_VERSIONS = (
    func.unnest(
        bindparam("user_ids", type_=ARRAY(Uuid)),
        bindparam("versions", type_=ARRAY(BigInteger)),
    )
    .table_valued("user_id", "version")
    .render_derived()
)
COUNTERS = get_table(SyncCounterRow)
UPDATE_COUNTERS = (
    update(COUNTERS)
    .where(COUNTERS.c.user_id == NEW_VERSIONS.c.user_id)
    .values(version=NEW_VERSIONS.c.version)
    .returning(COUNTERS.c.user_id)
)
UPSERT_CHANGES = build_bulk_upsert(SyncChangeRow)


def create_change_log(session: Session, user_id: UUID) -> None:
    """Start a new user's log with one change: the user entity itself."""
    session.add(SyncCounterRow(user_id=user_id, version=1, epoch=uuid4()))
    session.add(
        SyncChangeRow(
            user_id=user_id, entity_type=EntityType.USER, entity_id=user_id, version=1
        )
    )


def replace_epochs(session: Session) -> None:
    """Invalidate every cursor, as a restored database issues its versions again."""
    session.execute(update(COUNTERS).values(epoch=func.gen_random_uuid()))


class ChangeBuffer:
    """Numbers changes in memory, which is safe while the counters are locked."""

    def __init__(self, locked_versions: Mapping[UUID, int]) -> None:
        self._versions = dict(locked_versions)
        self._changes: dict[UUID, dict[tuple[EntityType, UUID], int]] = defaultdict(
            dict
        )

    @property
    def user_ids(self) -> set[UUID]:
        return set(self._changes)

    def add_changes(
        self,
        entity_type: EntityType,
        entity_ids: Collection[UUID],
        user_ids: Iterable[UUID],
    ) -> None:
        for user_id in user_ids:
            if user_id not in self._versions:
                raise RuntimeError(f"sync counter of user {user_id} is not locked")
            for entity_id in entity_ids:
                self._versions[user_id] += 1
                self._changes[user_id][entity_type, entity_id] = self._versions[user_id]

    def write_changes(self, session: Session) -> None:
        if not self._changes:
            return
        parameters = {
            "user_ids": list(self._changes),
            "versions": [self._versions[user_id] for user_id in self._changes],
        }
        # A user whom this transaction deleted has no counter and gets no changes.
        existing_user_ids = session.scalars(UPDATE_COUNTERS, parameters)
        rows = [
            {
                "user_id": user_id,
                "entity_type": entity_type,
                "entity_id": entity_id,
                "version": version,
            }
            for user_id in existing_user_ids
            for (entity_type, entity_id), version in self._changes[user_id].items()
        ]
        write_rows(session, UPSERT_CHANGES, rows)
