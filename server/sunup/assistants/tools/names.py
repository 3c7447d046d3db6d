"""Resolves the project and tag names of a tool call by the capture bar's rules.

A name may be written as in the capture bar, such as `#Home` or `@errand`.
"""

import re
from uuid import UUID, uuid4

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from sunup.core.names import build_name_key
from sunup.projects.models import ProjectRow
from sunup.projects.service import create_project
from sunup.sync.transaction import WriteTransaction
from sunup.sync.visibility import is_project_visible, is_tag_visible
from sunup.tags.models import TagRow
from sunup.tags.service import create_tag

# Only before a letter, so that `#1` and `@3pm` stay whole.
TOKEN_PREFIX_PATTERN = re.compile(r"^[#＃@＠](?=[^\W\d_])")


def strip_token_prefix(name: str) -> str:
    return TOKEN_PREFIX_PATTERN.sub("", name)


def select_ids_by_name(model: type[ProjectRow | TagRow], name: str) -> Select[UUID]:
    """A match that includes the prefix sorts first."""
    exact_key = build_name_key(name)
    return (
        select(model.id)
        .where(model.name_key.in_([exact_key, strip_token_prefix(exact_key)]))
        .order_by(model.name_key != exact_key)
    )


def find_project_ids(session: Session, user_id: UUID, name: str) -> list[UUID]:
    """Return the user's own project called `name`, then the joined ones."""
    statement = (
        select_ids_by_name(ProjectRow, name)
        .where(is_project_visible(user_id))
        .order_by(ProjectRow.owner_id != user_id, ProjectRow.created_at)
    )
    return list(session.scalars(statement))


def find_tag_id(session: Session, user_id: UUID, name: str) -> UUID | None:
    statement = select_ids_by_name(TagRow, name).where(is_tag_visible(user_id))
    return session.scalar(statement)


def get_or_create_project_id(transaction: WriteTransaction, name: str) -> UUID:
    if project_ids := find_project_ids(transaction.session, transaction.actor_id, name):
        return project_ids[0]
    project_id = uuid4()
    create_project(transaction, project_id, strip_token_prefix(name), transaction.now)
    return project_id


def get_or_create_tag_id(transaction: WriteTransaction, name: str) -> UUID:
    if existing_id := find_tag_id(transaction.session, transaction.actor_id, name):
        return existing_id
    tag_id = uuid4()
    create_tag(transaction, tag_id, strip_token_prefix(name), transaction.now)
    return tag_id
