import logging
from uuid import UUID

from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import and_, delete

from sunup.accounts.mail import build_deletion_mails
from sunup.auth.models import SignInCodeRow
from sunup.identities.jobs import enqueue_token_revocations
from sunup.mail.jobs import enqueue_mail
from sunup.projects.access import load_accessible_projects
from sunup.projects.models import ProjectRow
from sunup.projects.service import delete_project
from sunup.services import Services
from sunup.sharing.members import release_tasks
from sunup.sharing.models import InviteRow
from sunup.sync.models import EntityType
from sunup.sync.notifications import publish_revocation
from sunup.sync.transaction import WriteTransaction, begin_write
from sunup.tasks.models import TaskRow
from sunup.tasks.service import delete_tasks
from sunup.users.models import UserRow

logger = logging.getLogger(__name__)


def delete_user(services: Services, user_id: UUID) -> None:
    with begin_write(services, user_id) as transaction:
        session = transaction.session
        user = session.get_one(UserRow, user_id)
        remove_actor_from_projects(transaction)
        mails = build_deletion_mails(session, user, transaction.events.deleted_projects)
        # Before the commit: a queue outage then fails the request and keeps the token.
        enqueue_token_revocations(services, session, user_id)
        session.execute(delete(InviteRow).filter_by(email=user.email))
        session.execute(delete(SignInCodeRow).filter_by(email=user.email))
        # Every remaining row of the user has a cascading foreign key.
        session.delete(user)
    publish_revocation(services, user_id)

    try:
        for mail in mails:
            enqueue_mail(services, mail)
    except BrokerError:
        # The deletion is committed, so the caller must see success.
        logger.exception("project deletion mail not queued")


def remove_actor_from_projects(transaction: WriteTransaction) -> None:
    """Make the changes that other members must pull, which a cascade would not log."""
    session, user_id = transaction.session, transaction.actor_id
    projects = load_accessible_projects(session, user_id)
    private_project_ids = [
        project_id
        for project_id, project in projects.items()
        if project.member_ids == {user_id}
    ]
    # Nobody else reads these tasks, and deleting them without logging is much faster.
    session.execute(delete(TaskRow).where(TaskRow.project_id.in_(private_project_ids)))

    has_project = TaskRow.project_id.is_not(None)
    delete_tasks(transaction, and_(has_project, TaskRow.owner_id == user_id))
    release_tasks(transaction, user_id, has_project)
    for project_id, project in projects.items():
        if project.owner_id == user_id:
            delete_project(transaction, session.get_one(ProjectRow, project_id))
        else:
            transaction.record_changes(
                EntityType.PROJECT, [project_id], project.member_ids
            )
