from uuid import UUID

from fastapi import APIRouter

from sunup.assistants.connections import (
    create_connection,
    list_connections,
    revoke_connection,
)
from sunup.assistants.schemas import (
    AssistantCredentials,
    AssistantList,
    ConnectAssistantRequest,
)
from sunup.auth.dependencies import PrincipalDep
from sunup.http.dependencies import ServicesDep
from sunup.sync.transaction import begin_write

router = APIRouter(prefix="/assistants", tags=["assistants"])


@router.post("")
def connect_assistant(
    body: ConnectAssistantRequest, principal: PrincipalDep, services: ServicesDep
) -> AssistantCredentials:
    with begin_write(services, principal.user_id) as transaction:
        return create_connection(transaction, body, services.settings.api_url)


@router.get("")
def list_assistants(principal: PrincipalDep, services: ServicesDep) -> AssistantList:
    """Returns the caller's connections, oldest first."""
    with services.database.open_read_session() as session:
        connections = list_connections(session, principal.user_id)
    return AssistantList.model_validate(
        {"assistants": connections}, from_attributes=True
    )


@router.delete("/{assistant_id}", status_code=204)
def revoke_assistant(
    assistant_id: UUID, principal: PrincipalDep, services: ServicesDep
) -> None:
    with services.database.begin_transaction() as session:
        revoke_connection(session, principal.user_id, assistant_id)
