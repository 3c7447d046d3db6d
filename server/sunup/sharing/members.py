from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select

from sunup.core.errors import ForbiddenError, NotFoundError
from sunup.projects.access import list_member_ids
from sunup.projects.models import MembershipRow
from sunup.projects.service import get_visible_project
from sunup.sync.models import EntityType
from sunup.sync.transaction import WriteTransaction
from sunup.tasks.models import RESPONSIBLE_USER_ID, TaskRow, TaskTagsRow
from sunup.tasks.schemas import OPEN_STATUSES, TaskStatus
from sunup.tasks.service import overwrite_tasks


def remove_member(
    transaction: WriteTransaction, project_id: UUID, member_id: UUID
) -> None:
    """The actor is the project's owner, or the member who is leaving."""
    session = transaction.session
    project = get_visible_project(session, transaction.actor_id, project_id)
    if transaction.actor_id not in (project.owner_id, member_id):
        raise ForbiddenError(f"only the owner of project {project_id} removes others")
    if member_id == project.owner_id:
        raise ForbiddenError(f"the owner of project {project_id} cannot leave it")
    member_ids = list_member_ids(session, project_id)
    if member_id not in member_ids:
        raise NotFoundError(f"member {member_id} not found")

    is_in_project = TaskRow.project_id == project_id
    release_tasks(transaction, member_id, is_in_project)
    overwrite_tasks(
        transaction,
        and_(is_in_project, TaskRow.owner_id == member_id),
        {"owner_id": project.owner_id},
    )
    task_ids = select(TaskRow.id).where(is_in_project)
    session.execute(
        delete(TaskTagsRow).where(
            TaskTagsRow.user_id == member_id, TaskTagsRow.task_id.in_(task_ids)
        )
    )
    session.execute(
        delete(MembershipRow).filter_by(project_id=project_id, user_id=member_id)
    )
    transaction.record_changes(EntityType.PROJECT, [project_id], member_ids)
    transaction.record_selected_changes(EntityType.TASK, task_ids, [member_id])


def release_tasks(
    transaction: WriteTransaction, user_id: UUID, condition: ColumnElement[bool]
) -> None:
    """Remove `user_id` from the hand-offs of the tasks that match `condition`.

    The open tasks that the user was responsible for return to their owners' Inboxes.
    """
    is_open = TaskRow.status.in_(OPEN_STATUSES)
    overwrite_tasks(
        transaction,
        and_(condition, is_open, RESPONSIBLE_USER_ID == user_id),
        {"status": TaskStatus.INBOX, "scheduled_date": None},
    )
    overwrite_tasks(
        transaction,
        and_(condition, TaskRow.assignee_id == user_id),
        {"assignee_id": None},
    )
    overwrite_tasks(
        transaction,
        and_(condition, TaskRow.assigned_by_id == user_id),
        {"assigned_by_id": None},
    )
