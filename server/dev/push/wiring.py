"""Connects the fake push gateway to the development server."""

from fastapi import FastAPI

from dev.ports import Ports
from sunup.core.clock import Clock
from sunup.core.database import Database
from sunup.push.services import PushServices, create_push_services
from sunup.services import Services
from sunup.settings import Settings


def build_push_environment(ports: Ports) -> dict[str, str]:
    return {}


def create_dev_push_services(
    settings: Settings, clock: Clock, database: Database
) -> PushServices:
    return create_push_services(settings, clock, database)


def add_push_routes(app: FastAPI, services: Services) -> None:
    """Let development apps receive pushes from the development API."""
