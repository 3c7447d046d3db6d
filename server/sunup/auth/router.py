from fastapi import APIRouter

from sunup.auth.dependencies import PrincipalDep
from sunup.auth.schemas import CodeRequest, SessionResponse, VerifyRequest
from sunup.auth.service import consume_sign_in_code, send_sign_in_code
from sunup.auth.sessions import create_session, revoke_session
from sunup.http.dependencies import ClientIpDep, ServicesDep
from sunup.sync.notifications import publish_revocation
from sunup.users.service import get_or_create_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
def request_code(
    body: CodeRequest, services: ServicesDep, client_ip: ClientIpDep
) -> None:
    send_sign_in_code(services, body.email, body.locale, client_ip)


@router.post("/verify")
def verify_code(
    body: VerifyRequest, services: ServicesDep, client_ip: ClientIpDep
) -> SessionResponse:
    """Signs in, and creates the account at the first sign-in."""
    consume_sign_in_code(services, body.email, body.code, client_ip)
    with services.database.begin_transaction() as session:
        user = get_or_create_user(
            session,
            body.email,
            services.clock.now(),
            locale=body.locale,
            timezone=body.timezone,
        )
        return create_session(services, session, user.id)


@router.delete("/session", status_code=204)
def delete_session(principal: PrincipalDep, services: ServicesDep) -> None:
    with services.database.begin_transaction() as session:
        revoke_session(session, principal.session_id)
    publish_revocation(services, principal.user_id)
