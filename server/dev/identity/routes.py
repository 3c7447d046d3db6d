"""The HTTP interface of the local identity provider."""

from http import HTTPStatus
from typing import Annotated, Literal

import jwt
from fastapi import APIRouter, Form, HTTPException
from pydantic import BaseModel

from dev.identity.provider import APPLE_SERVICE_ID, LocalIdentityProvider, Profile
from sunup.core.tokens import generate_token
from sunup.identities.apple import APPLE_ISSUER
from sunup.identities.settings import APPLE_KEY_ALGORITHM, IdentitySettings
from sunup.settings import Settings

ROUTE_PREFIX = "/dev/identity"


class ClientForm(BaseModel):
    client_id: str
    client_secret: str


class TokenForm(ClientForm):
    grant_type: Literal["authorization_code"]
    code: str
    redirect_uri: str | None = None


class RevokeForm(ClientForm):
    token: str
    token_type_hint: Literal["refresh_token"]


def authenticate_client(settings: IdentitySettings, form: ClientForm) -> None:
    private_key = settings.apple_sign_in_private_key.get_secret_value()
    try:
        jwt.decode(
            form.client_secret,
            jwt.Key.load(private_key, APPLE_KEY_ALGORITHM),
            issuer=settings.apple_sign_in_team_id,
            subject=form.client_id,
            audience=APPLE_ISSUER,
            options={"require": ["sub", "iat", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise HTTPException(HTTPStatus.BAD_REQUEST, "invalid_client") from error


def create_router(provider: LocalIdentityProvider, settings: Settings) -> APIRouter:
    router = APIRouter(prefix=ROUTE_PREFIX, include_in_schema=False)

    @router.get("/keys")
    def get_key_set() -> dict[str, object]:
        return {"keys": [provider.get_public_key()]}

    @router.post("/google")
    def authorize_google(profile: Profile) -> dict[str, str]:
        return provider.authorize_google(profile)

    @router.post("/apple")
    def authorize_apple(profile: Profile) -> dict[str, str]:
        return provider.authorize_apple(profile)

    @router.post("/apple/token")
    def exchange_code(form: Annotated[TokenForm, Form()]) -> dict[str, str]:
        authenticate_client(settings.identity, form)
        client_id = provider.authorization_codes.pop(form.code, None)
        redirect_uri = settings.web_url if client_id == APPLE_SERVICE_ID else None
        if form.client_id != client_id or form.redirect_uri != redirect_uri:
            raise HTTPException(HTTPStatus.BAD_REQUEST, "invalid_grant")
        refresh_token = generate_token()
        provider.refresh_tokens[refresh_token] = form.client_id
        return {"refresh_token": refresh_token}

    @router.post("/apple/revoke")
    def revoke_token(form: Annotated[RevokeForm, Form()]) -> None:
        authenticate_client(settings.identity, form)
        if provider.refresh_tokens.get(form.token) == form.client_id:
            del provider.refresh_tokens[form.token]

    return router
