"""Gives each end-to-end test or screenshot its own copy of the demo accounts."""

import secrets

from fastapi import APIRouter

from dev.demo.seed import DEMO_DOMAIN, create_demo_accounts, has_demo_accounts
from sunup.auth.schemas import DeviceLocale, DeviceTimezone, SessionResponse
from sunup.auth.sessions import create_session
from sunup.core.schemas import ApiModel
from sunup.http.dependencies import ServicesDep
from sunup.services import Services

router = APIRouter(include_in_schema=False)


class DemoAccountsRequest(ApiModel):
    locale: DeviceLocale = None
    timezone: DeviceTimezone = None


class DemoAccountsResponse(ApiModel):
    robin: SessionResponse
    sam: SessionResponse


@router.post("/dev/demo-accounts")
def copy_demo_accounts(
    body: DemoAccountsRequest, services: ServicesDep
) -> DemoAccountsResponse:
    robin_id, sam_id = create_demo_accounts(
        services, generate_unused_domain(services), body.locale, body.timezone
    )
    with services.database.begin_transaction() as session:
        return DemoAccountsResponse(
            robin=create_session(services, session, robin_id),
            sam=create_session(services, session, sam_id),
        )


def generate_unused_domain(services: Services) -> str:
    while True:
        domain = f"{secrets.token_hex(2)}.{DEMO_DOMAIN}"
        if not has_demo_accounts(services, domain):
            return domain
