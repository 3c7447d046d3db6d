from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    Integer,
    Text,
    Uuid,
    any_,
    bindparam,
    func,
    select,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session

from sunup.core.models import get_table
from sunup.sync.models import EntityType, SyncChangeRow, SyncCounterRow

COUNTERS = get_table(SyncCounterRow)
CHANGES = get_table(SyncChangeRow)


def build_append_statement() -> Insert:
    """Advance each user's counter, and give each entity one of the new versions."""
    entity_count = bindparam("entity_count", type_=Integer())
    # A user whom this transaction deleted has no counter, and so gets no changes.
    counters = (
        update(COUNTERS)
        .where(COUNTERS.c.user_id == any_(bindparam("user_ids", type_=ARRAY(Uuid))))
        .values(version=COUNTERS.c.version + entity_count)
        .returning(COUNTERS.c.user_id, COUNTERS.c.version)
        .cte()
    )
    entities = (
        func.unnest(bindparam("entity_ids", type_=ARRAY(Uuid)))
        .table_valued("id", with_ordinality="ordinal")
        .render_derived()
    )
    rows = select(
        counters.c.user_id,
        bindparam("type", type_=Text()),
        entities.c.id,
        counters.c.version - entity_count + entities.c.ordinal,
    ).join_from(counters, entities, true())
    statement = insert(CHANGES).from_select(
        ["user_id", "entity_type", "entity_id", "version"], rows
    )
    return statement.on_conflict_do_update(
        constraint=CHANGES.primary_key, set_={"version": statement.excluded.version}
    )


APPEND_CHANGES = build_append_statement()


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
    """Groups changes by entity type and readers, and writes each group at once."""

    def __init__(self, locked_user_ids: set[UUID]) -> None:
        self._locked_user_ids = locked_user_ids
        self._entity_ids: dict[tuple[EntityType, frozenset[UUID]], list[UUID]] = (
            defaultdict(list)
        )

    @property
    def user_ids(self) -> set[UUID]:
        return {user_id for _, reader_ids in self._entity_ids for user_id in reader_ids}

    def add_changes(
        self,
        entity_type: EntityType,
        entity_ids: Iterable[UUID],
        user_ids: Iterable[UUID],
    ) -> None:
        reader_ids = frozenset(user_ids)
        if unlocked_ids := reader_ids - self._locked_user_ids:
            raise RuntimeError(
                f"sync counter of user {min(unlocked_ids)} is not locked"
            )
        for entity_id in entity_ids:
            self._entity_ids[entity_type, reader_ids].append(entity_id)

    def write_changes(self, session: Session) -> None:
        for (entity_type, reader_ids), entity_ids in self._entity_ids.items():
            unique_ids = list(dict.fromkeys(entity_ids))
            parameters = {
                "type": entity_type.value,
                "user_ids": list(reader_ids),
                "entity_ids": unique_ids,
                "entity_count": len(unique_ids),
            }
            session.execute(APPEND_CHANGES, parameters)
