from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sunup.auth.sessions import Principal, authenticate_token
from sunup.core.errors import UnauthorizedError
from sunup.http.dependencies import ServicesDep

CredentialsDep = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_bearer_token(credentials: CredentialsDep) -> str:
    if credentials is None:
        raise UnauthorizedError("Authorization header must hold a bearer token")
    return credentials.credentials


BearerTokenDep = Annotated[str, Depends(get_bearer_token)]


def authenticate_request(services: ServicesDep, token: BearerTokenDep) -> Principal:
    return authenticate_token(services, token)


PrincipalDep = Annotated[Principal, Depends(authenticate_request)]
