from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from sunup.core.errors import ForbiddenError, NotFoundError
from sunup.core.names import build_name_key
from sunup.projects.access import list_member_ids
from sunup.projects.models import MembershipRow, ProjectRow
from sunup.sync.events import DeletedProject
from sunup.sync.models import EntityType
from sunup.sync.transaction import WriteTransaction
from sunup.sync.visibility import is_project_visible
from sunup.tasks.models import TaskRow
from sunup.tasks.service import overwrite_tasks


def get_visible_project(
    session: Session, user_id: UUID, project_id: UUID
) -> ProjectRow:
    project = session.scalar(
        select(ProjectRow).where(
            ProjectRow.id == project_id, is_project_visible(user_id)
        )
    )
    if project is None:
        raise NotFoundError(f"project {project_id} not found")
    return project


def get_owned_project(session: Session, user_id: UUID, project_id: UUID) -> ProjectRow:
    project = get_visible_project(session, user_id, project_id)
    if project.owner_id != user_id:
        raise ForbiddenError(f"only the owner of project {project_id} may do this")
    return project


def create_project(
    transaction: WriteTransaction, project_id: UUID, name: str, created_at: datetime
) -> None:
    """The caller has checked that the actor owns no project called `name`."""
    transaction.session.add(
        ProjectRow(
            id=project_id,
            owner_id=transaction.actor_id,
            name=name,
            name_key=build_name_key(name),
            created_at=created_at,
            updated_at=created_at,
        )
    )
    transaction.session.flush()
    join_project(transaction, project_id, created_at)


def join_project(
    transaction: WriteTransaction, project_id: UUID, joined_at: datetime
) -> None:
    """Make the actor a member. Pass `joining_project_id` to `begin_write` first."""
    session, user_id = transaction.session, transaction.actor_id
    session.add(
        MembershipRow(project_id=project_id, user_id=user_id, joined_at=joined_at)
    )
    member_ids = list_member_ids(session, project_id)
    task_ids = select(TaskRow.id).where(TaskRow.project_id == project_id)
    transaction.record_changes(EntityType.PROJECT, [project_id], member_ids)
    transaction.record_selected_changes(EntityType.TASK, task_ids, [user_id])


def delete_project(transaction: WriteTransaction, project: ProjectRow) -> None:
    """Each task stays with its owner, without project or assignee."""
    member_ids = list_member_ids(transaction.session, project.id)
    overwrite_tasks(
        transaction,
        TaskRow.project_id == project.id,
        {"project_id": None, "assignee_id": None},
    )
    transaction.session.delete(project)
    transaction.session.flush()
    transaction.record_changes(EntityType.PROJECT, [project.id], member_ids)
    if other_member_ids := frozenset(member_ids) - {project.owner_id}:
        transaction.events.deleted_projects.append(
            DeletedProject(project.id, project.name, other_member_ids)
        )
