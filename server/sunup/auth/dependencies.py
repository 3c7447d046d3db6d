from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sunup.auth.sessions import Principal, authenticate_token
from sunup.core.errors import UnauthorizedError
from sunup.http.dependencies import ServicesDep

CredentialsDep = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def authenticate_request(
    services: ServicesDep, credentials: CredentialsDep
) -> Principal:
    if credentials is None:
        raise UnauthorizedError("Authorization header must hold a bearer token")
    return authenticate_token(services, credentials.credentials)


PrincipalDep = Annotated[Principal, Depends(authenticate_request)]
