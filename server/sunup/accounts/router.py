from fastapi import APIRouter

from sunup.accounts.deletion import delete_user
from sunup.auth.dependencies import PrincipalDep
from sunup.http.dependencies import ServicesDep

router = APIRouter(tags=["accounts"])


@router.delete("/account", status_code=204)
def delete_account(principal: PrincipalDep, services: ServicesDep) -> None:
    """Deletes the caller's data at once, and revokes every token of the account."""
    delete_user(services, principal.user_id)
