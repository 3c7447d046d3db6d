"""The list of routers. The OpenAPI document depends on nothing else."""

from fastapi import FastAPI
from starlette.types import Lifespan

from sunup.accounts.router import router as accounts_router
from sunup.assistants.router import router as assistants_router
from sunup.auth.router import router as auth_router
from sunup.core.schemas import ErrorResponse
from sunup.devices.router import router as devices_router
from sunup.health.router import router as health_router
from sunup.identities.router import router as identities_router
from sunup.inbound_mail.router import router as inbound_mail_router
from sunup.passwords.router import router as passwords_router
from sunup.push.router import router as push_router
from sunup.sharing.router import router as sharing_router
from sunup.sync.live import router as live_router
from sunup.sync.router import router as sync_router

ROUTERS = (
    sync_router,
    live_router,
    accounts_router,
    assistants_router,
    auth_router,
    devices_router,
    health_router,
    identities_router,
    inbound_mail_router,
    passwords_router,
    push_router,
    sharing_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Sunup API",
        version="1.0.0",
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        # These pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
        lifespan=lifespan,
    )
    for router in ROUTERS:
        api.include_router(router)
    return api
