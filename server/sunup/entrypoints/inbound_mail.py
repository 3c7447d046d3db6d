"""Run with `python -m sunup.entrypoints.inbound_mail`."""

from sunup.bootstrap import create_services
from sunup.core.logging import configure_logging
from sunup.inbound_mail.receiver import run_receiver
from sunup.settings import load_settings

if __name__ == "__main__":
    configure_logging()
    run_receiver(create_services(load_settings()))
