from fastapi import APIRouter

from sunup.auth.dependencies import PrincipalDep
from sunup.http.dependencies import ServicesDep
from sunup.inbound_mail.service import replace_inbox_alias
from sunup.sync.payloads import load_user
from sunup.sync.transaction import begin_write
from sunup.users.schemas import User

router = APIRouter(tags=["inbound_mail"])


@router.post("/inbox-address/regenerate")
def regenerate_inbox_address(principal: PrincipalDep, services: ServicesDep) -> User:
    """Returns the user with a new `inboxAddress`. The old one stops working at once."""
    with begin_write(services, principal.user_id) as transaction:
        replace_inbox_alias(transaction)
        return load_user(
            transaction.session, principal.user_id, services.settings.inbox_domain
        )
