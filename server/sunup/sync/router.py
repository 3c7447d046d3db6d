from fastapi import APIRouter, Response

from sunup.auth.dependencies import PrincipalDep
from sunup.devices.reports import store_device_report
from sunup.http.dependencies import ServicesDep
from sunup.sync.pull import read_changes
from sunup.sync.push import apply_mutations
from sunup.sync.schemas import PullResponse, PushRequest, PushResponse
from sunup.sync.transaction import begin_write

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("")
def push_mutations(
    body: PushRequest, principal: PrincipalDep, services: ServicesDep
) -> PushResponse:
    """Applies the mutations in order. A repeated mutation id gets its first result."""
    with begin_write(services, principal.user_id) as transaction:
        transaction.events.actor_session_id = principal.session_id
        results = apply_mutations(transaction, body.mutations)
        if body.device_report is not None:
            store_device_report(transaction, principal, body.device_report)
    return PushResponse(results=results)


@router.get("", response_model=PullResponse)
def pull_changes(
    principal: PrincipalDep, services: ServicesDep, since: str | None = None
) -> Response:
    """Returns one page of changes after `since`, or 410 for an unusable cursor."""
    with services.database.open_read_session() as session:
        page = read_changes(
            session,
            principal.user_id,
            since,
            services.settings.inbox_domain,
            services.clock.now(),
        )
    return Response(
        page, media_type="application/json", headers={"Cache-Control": "no-store"}
    )
