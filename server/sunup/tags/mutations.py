from uuid import UUID

from sunup.sync.aliases import create_alias, reject_alias, resolve_alias
from sunup.sync.merge import Edit, require_fields
from sunup.sync.models import EntityType
from sunup.sync.named_entities import find_by_name, rename_entity
from sunup.sync.transaction import WriteTransaction
from sunup.tags.models import TagRow
from sunup.tags.schemas import TagFields
from sunup.tags.service import create_tag, get_visible_tag


def apply_tag_create(transaction: WriteTransaction, edit: Edit[TagFields]) -> UUID:
    """Return the tag's id: that of a tag with the same name, if there is one."""
    require_fields(edit, "name")
    session, actor_id = transaction.session, transaction.actor_id
    tag_id = resolve_alias(transaction, edit.target_id)
    if session.get(TagRow, tag_id):
        return get_visible_tag(session, actor_id, tag_id).id
    if duplicate := find_by_name(session, TagRow, actor_id, edit.fields["name"]):
        create_alias(transaction, edit.target_id, duplicate.id)
        return duplicate.id
    create_tag(transaction, tag_id, edit.fields["name"], edit.updated_at)
    return tag_id


def apply_tag_update(transaction: WriteTransaction, edit: Edit[TagFields]) -> None:
    tag_id = edit.target_id
    reject_alias(transaction, tag_id)
    tag = get_visible_tag(transaction.session, transaction.actor_id, tag_id)
    if "name" in edit.fields:
        rename_entity(transaction.session, tag, edit.fields["name"], edit.updated_at)
        transaction.record_private_change(EntityType.TAG, tag_id)


def apply_tag_delete(transaction: WriteTransaction, tag_id: UUID) -> None:
    """Tasks keep the id in `tagIds`; readers ignore an id that they cannot resolve."""
    reject_alias(transaction, tag_id)
    session = transaction.session
    if session.get(TagRow, tag_id):
        session.delete(get_visible_tag(session, transaction.actor_id, tag_id))
        session.flush()
        transaction.record_private_change(EntityType.TAG, tag_id)
