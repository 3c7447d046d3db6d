"""The list of routers. The OpenAPI document depends on nothing else."""

from fastapi import FastAPI

from sunup.auth.router import router as auth_router
from sunup.core.schemas import ErrorResponse
from sunup.sync.router import router as sync_router

ROUTERS = (auth_router, sync_router)


def create_api() -> FastAPI:
    api = FastAPI(
        title="Sunup API",
        version="1.0.0",
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    for router in ROUTERS:
        api.include_router(router)
    return api
