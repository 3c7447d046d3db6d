"""Decides which user a verified identity signs in as."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sunup.identities.errors import EmailNotVerifiedError
from sunup.identities.models import IdentityRow, Provider
from sunup.identities.schemas import IdentitySignInRequest
from sunup.identities.verifier import IdentityClaims
from sunup.users.service import get_or_create_user


def get_or_link_user_id(
    session: Session,
    provider: Provider,
    claims: IdentityClaims,
    request: IdentitySignInRequest,
    now: datetime,
) -> UUID:
    """A known subject keeps its user. A new one links by its verified address."""
    if identity := session.get(IdentityRow, (provider, claims.subject)):
        return identity.user_id

    # An unverified address does not create an account either: its real owner would
    # later sign in to an account that this identity can open.
    if claims.email is None or not claims.email_verified:
        raise EmailNotVerifiedError("identityToken has no verified email address")
    user = get_or_create_user(
        session,
        claims.email,
        now,
        locale=request.locale,
        timezone=request.timezone,
        display_name=claims.name,
    )
    session.execute(
        insert(IdentityRow)
        .values(provider=provider, subject=claims.subject, user_id=user.id)
        .on_conflict_do_nothing()
    )
    return user.id
