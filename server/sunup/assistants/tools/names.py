"""Resolves the project and tag names of a tool call by the capture bar's rules."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from sunup.core.names import build_name_key
from sunup.projects.models import ProjectRow
from sunup.projects.service import create_project
from sunup.sync.named_entities import find_by_name
from sunup.sync.transaction import WriteTransaction
from sunup.sync.visibility import is_project_visible
from sunup.tags.models import TagRow
from sunup.tags.service import create_tag


def find_project_ids(session: Session, user_id: UUID, name: str) -> list[UUID]:
    """Return the user's own project called `name`, then the joined ones."""
    statement = (
        select(ProjectRow.id)
        .where(is_project_visible(user_id), ProjectRow.name_key == build_name_key(name))
        .order_by(ProjectRow.owner_id != user_id, ProjectRow.created_at)
    )
    return list(session.scalars(statement))


def get_or_create_project_id(transaction: WriteTransaction, name: str) -> UUID:
    if project_ids := find_project_ids(transaction.session, transaction.actor_id, name):
        return project_ids[0]
    project_id = uuid4()
    create_project(transaction, project_id, name, transaction.now)
    return project_id


def get_or_create_tag_id(transaction: WriteTransaction, name: str) -> UUID:
    if tag := find_by_name(transaction.session, TagRow, transaction.actor_id, name):
        return tag.id
    tag_id = uuid4()
    create_tag(transaction, tag_id, name, transaction.now)
    return tag_id
