"""Runs one server process with the development fakes."""

import logging
import sys

from dev.demo.router import router as demo_router
from dev.identity.wiring import add_identity_routes
from dev.push.wiring import add_push_routes
from dev.services import create_dev_services
from sunup.app import create_app
from sunup.http.server import serve_app
from sunup.inbound_mail.receiver import run_receiver
from sunup.jobs.worker import create_celery_app
from sunup.services import Services


def run_api(services: Services, host: str, port: int) -> None:
    app = create_app(services.settings, services)
    app.include_router(demo_router)
    add_identity_routes(app, services)
    add_push_routes(app, services)
    serve_app(app, host, port)


def main() -> None:
    logging.basicConfig(
        level=logging.WARNING, format="%(levelname)s %(name)s: %(message)s"
    )
    logging.getLogger("dev").setLevel(logging.INFO)
    services = create_dev_services()
    match sys.argv[1:]:
        case ["api", host, port]:
            run_api(services, host, int(port))
        case ["celery", *arguments]:
            create_celery_app(services).start(arguments)
        case ["inbound_mail"]:
            run_receiver(services)
        case _:
            raise SystemExit(
                "expected: api <host> <port> | celery <arguments> | inbound_mail"
            )


if __name__ == "__main__":
    main()
