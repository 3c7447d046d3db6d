"""The rules that projects and tags share: a name is unique per owner."""

from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from sunup.core.errors import DuplicateNameError
from sunup.core.names import build_name_key
from sunup.projects.models import ProjectRow
from sunup.tags.models import TagRow

NamedRowT = TypeVar("NamedRowT", ProjectRow, TagRow)


def find_by_name(
    session: Session, model: type[NamedRowT], owner_id: UUID, name: str
) -> NamedRowT | None:
    return session.scalar(
        select(model).where(
            model.owner_id == owner_id, model.name_key == build_name_key(name)
        )
    )


def rename_entity(
    session: Session, entity: NamedRowT, name: str, updated_at: datetime
) -> None:
    """Set the name unless a later edit has."""
    if updated_at < entity.updated_at:
        return
    duplicate = find_by_name(session, type(entity), entity.owner_id, name)
    if duplicate is not None and duplicate.id != entity.id:
        raise DuplicateNameError(f"name is already used by {duplicate.id}")
    entity.name = name
    entity.name_key = build_name_key(name)
    entity.updated_at = updated_at
