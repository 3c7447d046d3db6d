from threading import Event

from sunup.services import Services


def run_receiver(services: Services) -> None:
    """Receive mail until the process is terminated."""
    Event().wait()
