from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from sunup.core.schemas import ApiModel, Instant
from sunup.users.schemas import EmailAddress

MAX_TOKEN_INPUT_LENGTH = 1000


class InviteRequest(ApiModel):
    email: EmailAddress


class Invite(ApiModel):
    id: UUID
    email: str
    expires_at: Instant


class InviteList(ApiModel):
    invites: list[Invite]


class InviteTokenRequest(ApiModel):
    """The token is in the body because proxies log URLs."""

    token: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=MAX_TOKEN_INPUT_LENGTH)
    ]


class InviteState(StrEnum):
    """What an invite means for the caller. Only `pending` can be accepted."""

    PENDING = "pending"
    WRONG_ACCOUNT = "wrongAccount"
    JOINED = "joined"
    EXPIRED = "expired"
    REVOKED = "revoked"
    USED = "used"


class InvitePreview(ApiModel):
    """`projectName` is null once a link is unusable. Only `joined` has `projectId`."""

    state: InviteState
    email: str
    inviter_name: str
    project_name: str | None
    project_id: UUID | None


class AcceptedInvite(ApiModel):
    project_id: UUID
