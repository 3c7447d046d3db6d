from collections.abc import Callable
from dataclasses import dataclass

from redis import Redis

from sunup.core.clock import Clock
from sunup.core.database import Database
from sunup.core.hashing import SecretHasher
from sunup.core.rate_limiter import RateLimiter
from sunup.identities.services import IdentityServices
from sunup.jobs.queue import JobQueue
from sunup.mail.transport import MailTransport
from sunup.push.services import PushServices
from sunup.settings import Settings
from sunup.sync.events import CommitEvents


@dataclass(frozen=True)
class Services:
    """Every dependency of the service functions. An entry point builds it."""

    settings: Settings
    clock: Clock
    database: Database
    redis: Redis
    rate_limiter: RateLimiter
    secret_hasher: SecretHasher
    job_queue: JobQueue
    mail_transport: MailTransport
    push: PushServices
    identity: IdentityServices
    commit_listeners: tuple[Callable[["Services", CommitEvents], None], ...]
