from dev.identity.wiring import create_dev_identity_services
from dev.push.wiring import create_dev_push_services
from sunup.bootstrap import create_services
from sunup.services import Services
from sunup.settings import load_settings


def create_dev_services() -> Services:
    """Replace only what needs an outside account: push and identity providers."""
    return create_services(
        load_settings(), create_dev_push_services, create_dev_identity_services
    )
