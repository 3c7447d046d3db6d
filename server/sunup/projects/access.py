from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from sunup.projects.models import MembershipRow, ProjectRow
from sunup.sync.visibility import is_project_visible

SELECT_ACCESSIBLE_PROJECTS = (
    select(ProjectRow.id, ProjectRow.owner_id, func.array_agg(MembershipRow.user_id))
    .join(MembershipRow)
    .where(is_project_visible(bindparam("user_id")))
    .group_by(ProjectRow.id)
)


@dataclass(frozen=True)
class ProjectAccess:
    owner_id: UUID
    member_ids: frozenset[UUID]


def load_accessible_projects(
    session: Session, user_id: UUID
) -> dict[UUID, ProjectAccess]:
    """Return the projects that `user_id` is a member of, by id."""
    rows = session.execute(SELECT_ACCESSIBLE_PROJECTS, {"user_id": user_id})
    return {
        project_id: ProjectAccess(owner_id, frozenset(member_ids))
        for project_id, owner_id, member_ids in rows
    }


def list_member_ids(session: Session, project_id: UUID) -> list[UUID]:
    statement = select(MembershipRow.user_id).where(
        MembershipRow.project_id == project_id
    )
    return list(session.scalars(statement))
