from sunup.auth.schemas import SessionResponse
from sunup.auth.sessions import create_session
from sunup.identities.apple import AppleGrant
from sunup.identities.jobs import enqueue_code_exchange
from sunup.identities.linking import get_or_link_user_id
from sunup.identities.models import Provider
from sunup.identities.nonces import consume_nonce
from sunup.identities.schemas import (
    AppleSignInRequest,
    GoogleSignInRequest,
    IdentitySignInRequest,
)
from sunup.identities.verifier import IdentityClaims
from sunup.services import Services


def enforce_identity_limit(services: Services, client_ip: str) -> None:
    limit = services.settings.auth.sign_in_attempts_per_ip
    services.rate_limiter.enforce_limit(limit, "identity_attempts_per_ip", client_ip)


def authenticate_apple_token(
    services: Services, request: AppleSignInRequest
) -> SessionResponse:
    apple = services.identity.require_apple()
    claims = apple.verifier.verify_token(request.identity_token)
    consume_nonce(services, claims, request.nonce)
    # Apple gives the name to the client, and never puts it in the token.
    claims.name = request.display_name
    response = create_identity_session(services, Provider.APPLE, claims, request)
    code = AppleGrant(client_id=claims.audience, secret=request.authorization_code)
    enqueue_code_exchange(services, claims.subject, code)
    return response


def authenticate_google_token(
    services: Services, request: GoogleSignInRequest
) -> SessionResponse:
    google = services.identity.require_google()
    claims = google.verifier.verify_token(request.identity_token)
    if google.requires_nonce(claims):
        consume_nonce(services, claims, request.nonce)
    return create_identity_session(services, Provider.GOOGLE, claims, request)


def create_identity_session(
    services: Services,
    provider: Provider,
    claims: IdentityClaims,
    request: IdentitySignInRequest,
) -> SessionResponse:
    with services.database.begin_transaction() as session:
        user_id = get_or_link_user_id(
            session, provider, claims, request, services.clock.now()
        )
        return create_session(services, session, user_id)
