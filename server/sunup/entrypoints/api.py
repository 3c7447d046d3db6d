"""Run with `uvicorn --factory sunup.entrypoints.api:create_production_app`."""

from fastapi import FastAPI

from sunup.app import create_app
from sunup.bootstrap import create_services
from sunup.core.logging import configure_logging
from sunup.settings import load_settings


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings()
    return create_app(settings, create_services(settings))
