from uuid import UUID

from sunup.projects.access import list_member_ids
from sunup.projects.models import ProjectRow
from sunup.projects.schemas import MAX_PROJECT_NAME_LENGTH, ProjectFields
from sunup.projects.service import create_project, delete_project, get_owned_project
from sunup.sync.aliases import create_alias, reject_alias, resolve_alias
from sunup.sync.merge import Edit, require_fields
from sunup.sync.models import EntityType
from sunup.sync.named_entities import find_by_name, rename_entity
from sunup.sync.transaction import WriteTransaction


def apply_project_create(
    transaction: WriteTransaction, edit: Edit[ProjectFields]
) -> UUID:
    """Return the canonical id: that of a private project of the same name, if any."""
    require_fields(edit, "name")
    session, actor_id = transaction.session, transaction.actor_id
    project_id = resolve_alias(transaction, edit.target_id)
    if session.get(ProjectRow, project_id):
        return get_owned_project(session, actor_id, project_id).id

    name = edit.fields["name"]
    if duplicate := find_by_name(session, ProjectRow, actor_id, name):
        if list_member_ids(session, duplicate.id) == [actor_id]:
            create_alias(transaction, edit.target_id, duplicate.id)
            return duplicate.id
        # An alias to a shared project would expose private tasks to its members.
        name = add_unique_suffix(transaction, name)
    create_project(transaction, project_id, name, edit.updated_at)
    return project_id


def add_unique_suffix(transaction: WriteTransaction, name: str) -> str:
    number = 2
    while True:
        suffix = f" {number}"
        candidate = name[: MAX_PROJECT_NAME_LENGTH - len(suffix)] + suffix
        if not find_by_name(
            transaction.session, ProjectRow, transaction.actor_id, candidate
        ):
            return candidate
        number += 1


def apply_project_update(
    transaction: WriteTransaction, edit: Edit[ProjectFields]
) -> None:
    project_id = edit.target_id
    reject_alias(transaction, project_id)
    project = get_owned_project(transaction.session, transaction.actor_id, project_id)
    if "name" in edit.fields:
        rename_entity(
            transaction.session, project, edit.fields["name"], edit.updated_at
        )
        member_ids = list_member_ids(transaction.session, project_id)
        transaction.record_changes(EntityType.PROJECT, [project_id], member_ids)


def apply_project_delete(transaction: WriteTransaction, project_id: UUID) -> None:
    reject_alias(transaction, project_id)
    if transaction.session.get(ProjectRow, project_id):
        project = get_owned_project(
            transaction.session, transaction.actor_id, project_id
        )
        delete_project(transaction, project)
