"""FastAPI gives a synchronous dependency and a returned model a thread switch each.

These routes take most requests, so they authenticate and serialise in the handler.
"""

from typing import Annotated

from fastapi import APIRouter, Query, Response

from sunup.auth.dependencies import BearerTokenDep
from sunup.auth.sessions import authenticate_token, load_principal
from sunup.devices.reports import store_device_report
from sunup.http.dependencies import ServicesDep
from sunup.sync.pull import MAX_PAGE_SIZE, read_changes
from sunup.sync.push import apply_mutations
from sunup.sync.schemas import PullResponse, PushRequest, PushResponse
from sunup.sync.transaction import begin_write

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("", response_model=PushResponse)
def push_mutations(
    body: PushRequest, token: BearerTokenDep, services: ServicesDep
) -> Response:
    """Applies the mutations in order. A repeated mutation id gets its first result."""
    principal = authenticate_token(services, token)
    with begin_write(services, principal.user_id) as transaction:
        transaction.events.actor_session_id = principal.session_id
        results = apply_mutations(transaction, body.mutations)
        if body.device_report is not None:
            store_device_report(transaction, principal, body.device_report)
    return build_response(PushResponse(results=results).model_dump_json())


@router.get("", response_model=PullResponse)
def pull_changes(
    token: BearerTokenDep,
    services: ServicesDep,
    since: str | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> Response:
    """Returns up to `limit` changes after `since`, or 410 for an unusable cursor."""
    inbox_domain, now = services.settings.inbox_domain, services.clock.now()
    with services.database.open_read_session() as session:
        user_id = load_principal(services, session, token).user_id
        page = read_changes(session, user_id, since, inbox_domain, now, limit)
    return build_response(page)


def build_response(json_text: str) -> Response:
    return Response(
        json_text, media_type="application/json", headers={"Cache-Control": "no-store"}
    )
