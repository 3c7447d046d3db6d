from sunup.services import Services
from sunup.sync.events import CommitEvents


def enqueue_pushes(services: Services, events: CommitEvents) -> None:
    """Enqueue the pushes that a committed write transaction calls for."""
