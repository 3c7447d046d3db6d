from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from sunup.core.errors import NotFoundError
from sunup.core.names import build_name_key
from sunup.sync.models import EntityType
from sunup.sync.transaction import WriteTransaction
from sunup.sync.visibility import is_tag_visible
from sunup.tags.models import TagRow


def get_visible_tag(session: Session, user_id: UUID, tag_id: UUID) -> TagRow:
    tag = session.scalar(
        select(TagRow).where(TagRow.id == tag_id, is_tag_visible(user_id))
    )
    if tag is None:
        raise NotFoundError(f"tag {tag_id} not found")
    return tag


def load_tag_ids(session: Session, user_id: UUID) -> set[UUID]:
    return set(session.scalars(select(TagRow.id).where(is_tag_visible(user_id))))


def create_tag(
    transaction: WriteTransaction, tag_id: UUID, name: str, created_at: datetime
) -> None:
    """The caller has checked that the actor has no tag called `name`."""
    transaction.session.add(
        TagRow(
            id=tag_id,
            owner_id=transaction.actor_id,
            name=name,
            name_key=build_name_key(name),
            updated_at=created_at,
        )
    )
    transaction.record_private_change(EntityType.TAG, tag_id)
