"""Celery's command line: `python -m sunup.entrypoints.celery worker`, or `beat`."""

import sys

from sunup.bootstrap import create_services
from sunup.core.logging import configure_logging
from sunup.jobs.worker import create_celery_app
from sunup.settings import load_settings

if __name__ == "__main__":
    configure_logging()
    celery = create_celery_app(create_services(load_settings()))
    celery.start(["--quiet", *sys.argv[1:]])
