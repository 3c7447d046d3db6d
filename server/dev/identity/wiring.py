"""Connects the local identity provider to the development server."""

from fastapi import FastAPI

from dev.ports import Ports
from sunup.core.clock import Clock
from sunup.identities.services import IdentityServices, create_identity_services
from sunup.services import Services
from sunup.settings import Settings


def build_identity_environment(ports: Ports) -> dict[str, str]:
    return {}


def create_dev_identity_services(settings: Settings, clock: Clock) -> IdentityServices:
    return create_identity_services(settings, clock)


def add_identity_routes(app: FastAPI, services: Services) -> None:
    """Serve the local identity provider from the development API."""
