from fastapi import APIRouter

from sunup.auth.schemas import SessionResponse
from sunup.http.dependencies import ClientIpDep, ServicesDep
from sunup.identities.schemas import (
    AppleSignInRequest,
    GoogleSignInRequest,
    IdentityProviders,
)
from sunup.identities.sign_in import (
    authenticate_apple_token,
    authenticate_google_token,
    enforce_identity_limit,
)

router = APIRouter(prefix="/auth", tags=["identities"])


@router.get("/providers")
def get_identity_providers(services: ServicesDep) -> IdentityProviders:
    apple, google = services.identity.apple, services.identity.google
    return IdentityProviders(
        apple=apple.client_config if apple else None,
        google=google.client_config if google else None,
    )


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
