from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    Select,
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

from sunup.core.database import get_connection
from sunup.core.models import get_table
from sunup.sync.models import EntityType, SyncChangeRow, SyncCounterRow

COUNTERS = get_table(SyncCounterRow)
CHANGES = get_table(SyncChangeRow)


def build_append_statement(entity_ids: Select[UUID]) -> Insert:
    """Advance each user's counter, and give each entity one of the new versions."""
    entities = select(
        entity_ids.subquery().c[0].label("id"),
        func.row_number().over().label("ordinal"),
    ).cte()
    entity_count = select(func.count()).select_from(entities).scalar_subquery()
    # A user whom this transaction deleted has no counter, and so gets no changes.
    counters = (
        update(COUNTERS)
        .where(COUNTERS.c.user_id == any_(bindparam("user_ids", type_=ARRAY(Uuid))))
        .values(version=COUNTERS.c.version + entity_count)
        .returning(COUNTERS.c.user_id, COUNTERS.c.version)
        .cte()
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


APPEND_LISTED_CHANGES = build_append_statement(
    select(func.unnest(bindparam("entity_ids", type_=ARRAY(Uuid))))
)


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


class ChangeRecorder:
    """Writes one transaction's changes, grouped by entity type and readers."""

    def __init__(self, session: Session, locked_user_ids: set[UUID]) -> None:
        self.changed_user_ids: set[UUID] = set()
        self._session = session
        self._locked_user_ids = locked_user_ids
        self._buffered_ids: dict[tuple[EntityType, frozenset[UUID]], list[UUID]] = (
            defaultdict(list)
        )

    def buffer_changes(
        self,
        entity_type: EntityType,
        entity_ids: Iterable[UUID],
        user_ids: Iterable[UUID],
    ) -> None:
        group_key = entity_type, frozenset(user_ids)
        for entity_id in entity_ids:
            self._buffered_ids[group_key].append(entity_id)

    def write_buffered_changes(self) -> None:
        for (entity_type, user_ids), entity_ids in self._buffered_ids.items():
            unique_ids = list(dict.fromkeys(entity_ids))
            self._append_changes(
                APPEND_LISTED_CHANGES, entity_type, user_ids, entity_ids=unique_ids
            )

    def write_selected_changes(
        self,
        entity_type: EntityType,
        entity_ids: Select[UUID],
        user_ids: Iterable[UUID],
    ) -> None:
        self._append_changes(
            build_append_statement(entity_ids), entity_type, frozenset(user_ids)
        )

    def _append_changes(
        self,
        statement: Insert,
        entity_type: EntityType,
        user_ids: frozenset[UUID],
        **parameters: object,
    ) -> None:
        if unlocked_ids := user_ids - self._locked_user_ids:
            raise RuntimeError(f"counter of user {min(unlocked_ids)} is not locked")
        parameters |= {"type": entity_type.value, "user_ids": list(user_ids)}
        get_connection(self._session).execute(statement, parameters)
        self.changed_user_ids |= user_ids
