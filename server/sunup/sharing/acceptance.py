"""The invitee's side of an invite: preview and accept."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from sunup.core.errors import NotFoundError, ServiceError
from sunup.core.tokens import hash_token
from sunup.projects.access import list_member_ids
from sunup.projects.models import ProjectRow
from sunup.projects.service import join_project
from sunup.services import Services
from sunup.sharing.errors import (
    InviteExpiredError,
    InviteRevokedError,
    InviteUsedError,
    WrongAccountError,
)
from sunup.sharing.models import InviteRow, InviteStatus
from sunup.sharing.schemas import InvitePreview, InviteState
from sunup.sync.transaction import begin_write
from sunup.users.models import UserRow

UNUSABLE_STATES = {InviteState.EXPIRED, InviteState.REVOKED, InviteState.USED}

ERROR_BY_STATE: dict[InviteState, type[ServiceError]] = {
    InviteState.WRONG_ACCOUNT: WrongAccountError,
    InviteState.JOINED: InviteUsedError,
    InviteState.EXPIRED: InviteExpiredError,
    InviteState.REVOKED: InviteRevokedError,
    InviteState.USED: InviteUsedError,
}


def load_invite(session: Session, token: str) -> tuple[InviteRow, ProjectRow, UserRow]:
    """Return the invite, its project and the project's owner."""
    row = session.execute(
        select(InviteRow, ProjectRow, UserRow)
        .join(ProjectRow, ProjectRow.id == InviteRow.project_id)
        .join(UserRow, UserRow.id == ProjectRow.owner_id)
        .where(InviteRow.token_hash == hash_token(token))
    ).one_or_none()
    if row is None:
        raise NotFoundError("token does not match an invite")
    invite, project, owner = row
    return invite, project, owner


def get_invite_state(
    session: Session, invite: InviteRow, user_id: UUID, now: datetime
) -> InviteState:
    user_email = session.scalar(select(UserRow.email).where(UserRow.id == user_id))
    is_invitee = user_email == invite.email
    if is_invitee and user_id in list_member_ids(session, invite.project_id):
        return InviteState.JOINED
    if invite.status is InviteStatus.ACCEPTED:
        return InviteState.USED
    if invite.status is InviteStatus.REVOKED:
        return InviteState.REVOKED
    if invite.expires_at <= now:
        return InviteState.EXPIRED
    return InviteState.PENDING if is_invitee else InviteState.WRONG_ACCOUNT


def load_invite_preview(
    session: Session, user_id: UUID, token: str, now: datetime
) -> InvitePreview:
    invite, project, owner = load_invite(session, token)
    state = get_invite_state(session, invite, user_id, now)
    return InvitePreview(
        state=state,
        email=invite.email,
        inviter_name=owner.display_name,
        project_name=None if state in UNUSABLE_STATES else project.name,
        project_id=project.id if state is InviteState.JOINED else None,
    )


def redeem_invite(services: Services, user_id: UUID, token: str) -> UUID:
    """Make the user a member, and return the project's id."""
    with services.database.open_read_session() as session:
        _, project, _ = load_invite(session, token)
    with begin_write(services, user_id, joining_project_id=project.id) as transaction:
        # The invite may have changed before the locks were granted.
        invite, _, _ = load_invite(transaction.session, token)
        state = get_invite_state(transaction.session, invite, user_id, transaction.now)
        if state is not InviteState.PENDING:
            raise ERROR_BY_STATE[state](f"invite state is {state}, not pending")
        invite.status = InviteStatus.ACCEPTED
        join_project(transaction, project.id, transaction.now)
    return project.id
