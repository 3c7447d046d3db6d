from collections.abc import Sequence
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from sunup.assistants.models import AssistantConnectionRow
from sunup.assistants.schemas import AssistantCredentials, ConnectAssistantRequest
from sunup.core.errors import NotFoundError, ServiceError, UnauthorizedError
from sunup.core.tokens import generate_token, hash_token
from sunup.services import Services
from sunup.sync.transaction import WriteTransaction

MCP_PATH = "/mcp"
# Makes a leaked token recognisable to people and to secret scanners.
TOKEN_PREFIX = "sunup_mcp_"
MAX_CONNECTIONS_PER_USER = 20
# `last_used_at` is written at most this often, so that most calls write nothing.
LAST_USE_RESOLUTION = timedelta(minutes=1)


class AssistantLimitError(ServiceError):
    status_code = HTTPStatus.CONFLICT
    error_code = "assistantLimitReached"


def create_connection(
    transaction: WriteTransaction, request: ConnectAssistantRequest, api_url: str
) -> AssistantCredentials:
    session, user_id = transaction.session, transaction.actor_id
    if len(list_connections(session, user_id)) >= MAX_CONNECTIONS_PER_USER:
        raise AssistantLimitError(
            f"user {user_id} already has {MAX_CONNECTIONS_PER_USER} connections"
        )
    token = TOKEN_PREFIX + generate_token()
    connection = AssistantConnectionRow(
        id=uuid4(),
        user_id=user_id,
        label=request.label,
        token_hash=hash_token(token),
        scopes=sorted({scope.value for scope in request.scopes}),
        created_at=transaction.now,
    )
    session.add(connection)
    return AssistantCredentials(id=connection.id, token=token, url=api_url + MCP_PATH)


def list_connections(
    session: Session, user_id: UUID
) -> Sequence[AssistantConnectionRow]:
    return session.scalars(
        select(AssistantConnectionRow)
        .filter_by(user_id=user_id)
        .order_by(AssistantConnectionRow.created_at, AssistantConnectionRow.id)
    ).all()


def revoke_connection(session: Session, user_id: UUID, connection_id: UUID) -> None:
    deleted_id = session.scalar(
        delete(AssistantConnectionRow)
        .filter_by(id=connection_id, user_id=user_id)
        .returning(AssistantConnectionRow.id)
    )
    if deleted_id is None:
        raise NotFoundError(f"assistant {connection_id} not found")


def authenticate_connection(services: Services, token: str) -> AssistantConnectionRow:
    """Nothing is cached, so a revocation takes effect on the next call."""
    now = services.clock.now()
    with services.database.begin_transaction() as session:
        connection = session.scalar(
            select(AssistantConnectionRow).filter_by(token_hash=hash_token(token))
        )
        if connection is None:
            raise UnauthorizedError(
                "unauthorized: assistant token is unknown or revoked"
            )
        last_used_at = connection.last_used_at
        if last_used_at is None or now - last_used_at >= LAST_USE_RESOLUTION:
            session.execute(
                update(AssistantConnectionRow)
                .filter_by(id=connection.id)
                .values(last_used_at=now)
            )
    return connection
