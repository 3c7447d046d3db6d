"""Checks and sets passwords. Hashing is slow, so it runs outside transactions."""

from uuid import UUID

from sqlalchemy import delete, select, update

from sunup.auth.models import SessionRow
from sunup.auth.schemas import SessionResponse
from sunup.auth.sessions import authenticate_token, create_session
from sunup.core.errors import ServiceError, UnauthorizedError
from sunup.services import Services
from sunup.sync.models import EntityType
from sunup.sync.notifications import publish_revocation
from sunup.sync.payloads import load_user
from sunup.sync.transaction import begin_write
from sunup.users.models import UserRow


class WrongPasswordError(ServiceError):
    error_code = "wrongPassword"


def authenticate_password(
    services: Services, email: str, password: str
) -> SessionResponse:
    """An unknown `email` gets the error of a wrong password, after the same work."""
    with services.database.open_read_session() as session:
        password_hash = session.scalar(
            select(UserRow.password_hash).where(UserRow.email == email)
        )
    if not services.secret_hasher.verify_secret(password, password_hash):
        raise WrongPasswordError("email and password do not match")

    with services.database.begin_transaction() as session:
        # The lock makes a concurrent `replace_password` wait, then revoke this session.
        user_id = session.scalar(
            select(UserRow.id)
            .where(UserRow.email == email, UserRow.password_hash == password_hash)
            .with_for_update(read=True)
        )
        if user_id is None:
            raise WrongPasswordError("password was replaced during the sign-in")
        return create_session(services, session, user_id)


def replace_password(
    services: Services, user_id: UUID, password: str, current_token: str | None
) -> SessionResponse:
    """Leave the user one session: that of `current_token`, or else a new one."""
    password_hash = services.secret_hasher.hash_secret(password)
    current_session_id = (
        find_session_id(services, user_id, current_token) if current_token else None
    )
    with begin_write(services, user_id) as transaction:
        session = transaction.session
        session.execute(
            update(UserRow)
            .where(UserRow.id == user_id)
            .values(password_hash=password_hash, updated_at=transaction.now)
        )
        session.execute(
            delete(SessionRow).where(
                SessionRow.user_id == user_id,
                SessionRow.id.is_distinct_from(current_session_id),
            )
        )
        # `hasPassword` may have changed.
        transaction.record_private_change(EntityType.USER, user_id)
        if current_token and current_session_id:
            user = load_user(session, user_id, services.settings.inbox_domain)
            response = SessionResponse(token=current_token, user=user)
        else:
            response = create_session(services, session, user_id)
    publish_revocation(services, user_id)
    return response


def find_session_id(services: Services, user_id: UUID, token: str) -> UUID | None:
    """Return None unless `token` names a live session of `user_id`."""
    try:
        principal = authenticate_token(services, token)
    except UnauthorizedError:
        return None
    return principal.session_id if principal.user_id == user_id else None
