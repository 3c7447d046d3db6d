"""The project owner's side of an invite: send, list and revoke."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from sunup.core.errors import NotFoundError
from sunup.core.tokens import generate_token, hash_token
from sunup.mail.jobs import enqueue_mail
from sunup.projects.access import list_member_ids
from sunup.projects.models import ProjectRow
from sunup.projects.service import get_owned_project
from sunup.services import Services
from sunup.sharing.errors import AlreadyMemberError, InviteUsedError, MemberLimitError
from sunup.sharing.mail import build_invite_mail
from sunup.sharing.models import InviteRow, InviteStatus
from sunup.sync.transaction import WriteTransaction, begin_write
from sunup.users.service import find_user_by_email

INVITE_LIFETIME = timedelta(days=7)
INVITES_PER_USER = "50/day"
MAX_MEMBERS_PER_PROJECT = 50


def send_invite(
    services: Services, owner_id: UUID, project_id: UUID, email: str
) -> InviteRow:
    token = generate_token()
    url = f"{services.settings.web_url}/invite/{token}"
    with begin_write(services, owner_id) as transaction:
        session = transaction.session
        project = get_owned_project(session, owner_id, project_id)
        invite = store_invite(transaction, project, email, hash_token(token))
        # After `store_invite`, so that a refused invite does not count.
        services.rate_limiter.enforce_limit(
            INVITES_PER_USER, "invites_per_user", str(owner_id)
        )
        mail = build_invite_mail(session, project, email, url, INVITE_LIFETIME)
    enqueue_mail(services, mail)
    return invite


def store_invite(
    transaction: WriteTransaction, project: ProjectRow, email: str, token_hash: str
) -> InviteRow:
    """Add an invite, and revoke the one that is already pending for `email`."""
    session = transaction.session
    member_ids = list_member_ids(session, project.id)
    invitee = find_user_by_email(session, email)
    if invitee and invitee.id in member_ids:
        raise AlreadyMemberError(f"email belongs to a member of project {project.id}")

    pending_invites = {
        invite.email: invite
        for invite in list_pending_invites(session, project, transaction.now)
    }
    if replaced_invite := pending_invites.pop(email, None):
        replaced_invite.status = InviteStatus.REVOKED
    # Pending invites count, so that the limit never refuses an invitee.
    if len(member_ids) + len(pending_invites) >= MAX_MEMBERS_PER_PROJECT:
        raise MemberLimitError(
            f"project {project.id} has {MAX_MEMBERS_PER_PROJECT} members and invites"
        )

    invite = InviteRow(
        id=uuid4(),
        project_id=project.id,
        email=email,
        token_hash=token_hash,
        status=InviteStatus.PENDING,
        expires_at=transaction.now + INVITE_LIFETIME,
    )
    session.add(invite)
    return invite


def list_pending_invites(
    session: Session, project: ProjectRow, now: datetime
) -> Sequence[InviteRow]:
    return session.scalars(
        select(InviteRow)
        .where(
            InviteRow.project_id == project.id,
            InviteRow.status == InviteStatus.PENDING,
            InviteRow.expires_at > now,
        )
        .order_by(InviteRow.expires_at, InviteRow.email)
    ).all()


def revoke_invite(
    transaction: WriteTransaction, project_id: UUID, invite_id: UUID
) -> None:
    project = get_owned_project(transaction.session, transaction.actor_id, project_id)
    invite = transaction.session.get(InviteRow, invite_id)
    if invite is None or invite.project_id != project.id:
        raise NotFoundError(f"invite {invite_id} not found")
    if invite.status is InviteStatus.ACCEPTED:
        raise InviteUsedError(f"invite {invite_id} has already been accepted")
    invite.status = InviteStatus.REVOKED
