from fastapi import APIRouter

from sunup.auth.dependencies import CredentialsDep
from sunup.auth.schemas import SessionResponse
from sunup.auth.service import consume_sign_in_code, enforce_sign_in_limits
from sunup.http.dependencies import ClientIpDep, ServicesDep
from sunup.passwords.schemas import PasswordSignInRequest, SetPasswordRequest
from sunup.passwords.service import authenticate_password, replace_password
from sunup.users.service import get_or_create_user

router = APIRouter(prefix="/auth/password", tags=["passwords"])


@router.post("")
def sign_in_with_password(
    body: PasswordSignInRequest, services: ServicesDep, client_ip: ClientIpDep
) -> SessionResponse:
    enforce_sign_in_limits(services, "password", body.email, client_ip)
    return authenticate_password(services, body.email, body.password)


# The empty requirement marks the bearer token as optional.
@router.put("", openapi_extra={"security": [{}]})
def set_password(
    body: SetPasswordRequest,
    services: ServicesDep,
    client_ip: ClientIpDep,
    credentials: CredentialsDep,
) -> SessionResponse:
    """Signs up, or resets or changes the password, and revokes all other sessions."""
    consume_sign_in_code(services, body.email, body.code, client_ip)
    with services.database.begin_transaction() as session:
        user = get_or_create_user(
            session,
            body.email,
            services.clock.now(),
            locale=body.locale,
            timezone=body.timezone,
        )
    current_token = credentials.credentials if credentials else None
    return replace_password(services, user.id, body.password, current_token)
