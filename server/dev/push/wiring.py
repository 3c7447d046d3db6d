"""Connects the fake push gateway to the development server."""

from fastapi import FastAPI

from dev.push.gateway import FakePushGateway
from dev.push.router import router
from sunup.core.clock import Clock
from sunup.core.database import Database
from sunup.push.schemas import PushConfig
from sunup.push.services import PushServices
from sunup.services import Services
from sunup.settings import Settings


def create_dev_push_services(
    settings: Settings, clock: Clock, database: Database
) -> PushServices:
    return PushServices(
        gateway=FakePushGateway(database, settings),
        config=PushConfig(vapid_public_key="development-key", apns_available=True),
    )


def add_push_routes(app: FastAPI, services: Services) -> None:
    app.include_router(router)
