"""Session tokens: a JWT that names a row of the sessions table."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from sunup.auth.models import SessionRow
from sunup.auth.schemas import SessionResponse
from sunup.core.database import get_connection
from sunup.core.errors import UnauthorizedError
from sunup.core.keys import derive_key
from sunup.services import Services
from sunup.sync.payloads import load_user

TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "sunup:session"
SESSION_IDLE_TIMEOUT = timedelta(days=365)
# A session in use is extended at most this often, so that most requests write nothing.
SESSION_RENEWAL_INTERVAL = timedelta(days=1)

SELECT_SESSION = select(SessionRow.user_id, SessionRow.expires_at).where(
    SessionRow.id == bindparam("session_id")
)


@dataclass(frozen=True)
class Principal:
    """The authenticated caller."""

    user_id: UUID
    session_id: UUID


@cache
def derive_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(derive_key(secret_key, "session-token"), TOKEN_ALGORITHM)


def create_session(
    services: Services, session: Session, user_id: UUID
) -> SessionResponse:
    now = services.clock.now()
    row = SessionRow(
        id=uuid4(),
        user_id=user_id,
        created_at=now,
        expires_at=now + SESSION_IDLE_TIMEOUT,
    )
    session.add(row)
    key = derive_signing_key(services.settings.secret_key)
    claims = {"aud": TOKEN_AUDIENCE, "sub": str(user_id), "sid": str(row.id)}
    return SessionResponse(
        token=jwt.encode(claims, key, TOKEN_ALGORITHM),
        user=load_user(session, user_id, services.settings.inbox_domain),
    )


def decode_session_id(services: Services, token: str) -> UUID:
    key = derive_signing_key(services.settings.secret_key)
    try:
        claims = jwt.decode(
            token,
            key,
            [TOKEN_ALGORITHM],
            audience=TOKEN_AUDIENCE,
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("bearer token is not a session token") from error
    return UUID(claims["sid"])


def authenticate_token(services: Services, token: str) -> Principal:
    with services.database.open_read_session() as session:
        return load_principal(services, session, token)


def load_principal(services: Services, session: Session, token: str) -> Principal:
    """`session` must come from `open_read_session`, so that a renewal commits."""
    session_id = decode_session_id(services, token)
    now = services.clock.now()
    parameters = {"session_id": session_id}
    row = get_connection(session).execute(SELECT_SESSION, parameters).one_or_none()
    if row is None or row.expires_at <= now:
        raise UnauthorizedError("session has been revoked or has expired")

    expires_at = now + SESSION_IDLE_TIMEOUT
    if expires_at - row.expires_at >= SESSION_RENEWAL_INTERVAL:
        session.execute(
            update(SessionRow).filter_by(id=session_id).values(expires_at=expires_at)
        )
    return Principal(user_id=row.user_id, session_id=session_id)


def revoke_session(session: Session, session_id: UUID) -> None:
    """After the commit, `publish_revocation` closes the session's WebSocket."""
    session.execute(delete(SessionRow).where(SessionRow.id == session_id))
