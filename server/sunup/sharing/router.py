from uuid import UUID

from fastapi import APIRouter

from sunup.auth.dependencies import PrincipalDep
from sunup.http.dependencies import ServicesDep
from sunup.projects.service import get_owned_project
from sunup.sharing.acceptance import load_invite_preview, redeem_invite
from sunup.sharing.invites import list_pending_invites, revoke_invite, send_invite
from sunup.sharing.members import remove_member
from sunup.sharing.schemas import (
    AcceptedInvite,
    Invite,
    InviteList,
    InvitePreview,
    InviteRequest,
    InviteTokenRequest,
)
from sunup.sync.transaction import begin_write

router = APIRouter(tags=["sharing"])


@router.post("/projects/{project_id}/invites")
def create_invite(
    project_id: UUID,
    body: InviteRequest,
    principal: PrincipalDep,
    services: ServicesDep,
) -> Invite:
    """Mails an invite link, which replaces one that is pending for the address."""
    invite = send_invite(services, principal.user_id, project_id, body.email)
    return Invite.model_validate(invite, from_attributes=True)


@router.get("/projects/{project_id}/invites")
def list_invites(
    project_id: UUID, principal: PrincipalDep, services: ServicesDep
) -> InviteList:
    """Returns the pending invites, oldest first."""
    with services.database.open_read_session() as session:
        project = get_owned_project(session, principal.user_id, project_id)
        invites = list_pending_invites(session, project, services.clock.now())
    return InviteList.model_validate({"invites": invites}, from_attributes=True)


@router.delete("/projects/{project_id}/invites/{invite_id}", status_code=204)
def delete_invite(
    project_id: UUID, invite_id: UUID, principal: PrincipalDep, services: ServicesDep
) -> None:
    with begin_write(services, principal.user_id) as transaction:
        revoke_invite(transaction, project_id, invite_id)


@router.delete("/projects/{project_id}/members/{user_id}", status_code=204)
def delete_member(
    project_id: UUID, user_id: UUID, principal: PrincipalDep, services: ServicesDep
) -> None:
    """Removes a member. A member leaves by naming their own id."""
    with begin_write(services, principal.user_id) as transaction:
        remove_member(transaction, project_id, user_id)


@router.post("/invites/preview")
def preview_invite(
    body: InviteTokenRequest, principal: PrincipalDep, services: ServicesDep
) -> InvitePreview:
    with services.database.open_read_session() as session:
        return load_invite_preview(
            session, principal.user_id, body.token, services.clock.now()
        )


@router.post("/invites/accept")
def accept_invite(
    body: InviteTokenRequest, principal: PrincipalDep, services: ServicesDep
) -> AcceptedInvite:
    project_id = redeem_invite(services, principal.user_id, body.token)
    return AcceptedInvite(project_id=project_id)
