"""Runs one API process."""

import argparse

from sunup.app import create_app
from sunup.bootstrap import create_services
from sunup.core.logging import configure_logging
from sunup.http.server import serve_app
from sunup.settings import load_settings


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()

    configure_logging()
    settings = load_settings()
    app = create_app(settings, create_services(settings))
    serve_app(app, arguments.host, arguments.port)


if __name__ == "__main__":
    main()
