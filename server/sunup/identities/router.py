from fastapi import APIRouter

from sunup.auth.schemas import SessionResponse
from sunup.http.dependencies import ClientIpDep, ServicesDep
from sunup.identities.schemas import AppleSignInRequest, GoogleSignInRequest
from sunup.identities.sign_in import (
    authenticate_apple_token,
    authenticate_google_token,
    enforce_identity_limit,
)

router = APIRouter(prefix="/auth", tags=["identities"])


@router.post("/apple")
def sign_in_with_apple(
    body: AppleSignInRequest, services: ServicesDep, client_ip: ClientIpDep
) -> SessionResponse:
    enforce_identity_limit(services, client_ip)
    return authenticate_apple_token(services, body)


@router.post("/google")
def sign_in_with_google(
    body: GoogleSignInRequest, services: ServicesDep, client_ip: ClientIpDep
) -> SessionResponse:
    enforce_identity_limit(services, client_ip)
    return authenticate_google_token(services, body)
