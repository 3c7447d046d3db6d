"""When two devices create the same project or tag, the second id becomes an alias."""

from uuid import UUID

from sqlalchemy import select

from sunup.core.errors import ForbiddenError
from sunup.sync.models import EntityAliasRow
from sunup.sync.transaction import WriteTransaction


def create_alias(
    transaction: WriteTransaction, alias_id: UUID, canonical_id: UUID
) -> None:
    transaction.session.merge(
        EntityAliasRow(
            user_id=transaction.actor_id, alias_id=alias_id, canonical_id=canonical_id
        )
    )


def load_aliases(transaction: WriteTransaction) -> dict[UUID, UUID]:
    """Return the actor's canonical ids by alias id."""
    statement = select(EntityAliasRow).where(
        EntityAliasRow.user_id == transaction.actor_id
    )
    return {
        row.alias_id: row.canonical_id for row in transaction.session.scalars(statement)
    }


def resolve_alias(transaction: WriteTransaction, entity_id: UUID) -> UUID:
    alias = transaction.session.get(EntityAliasRow, (transaction.actor_id, entity_id))
    return alias.canonical_id if alias else entity_id


def reject_alias(transaction: WriteTransaction, entity_id: UUID) -> None:
    """A device that knows only the alias has not seen the entity it would change."""
    if resolve_alias(transaction, entity_id) != entity_id:
        raise ForbiddenError(f"id {entity_id} is an alias and cannot be changed")
