"""Builds `Services`. Nothing here connects to PostgreSQL or Redis yet."""

from collections.abc import Callable

from redis import Redis

from sunup.core.clock import Clock, SystemClock
from sunup.core.database import Database
from sunup.core.hashing import SecretHasher
from sunup.core.rate_limiter import RateLimiter
from sunup.identities.services import IdentityServices, create_identity_services
from sunup.jobs.queue import CeleryJobQueue, create_celery_client
from sunup.mail.transport import SmtpTransport
from sunup.push.listener import enqueue_pushes
from sunup.push.services import PushServices, create_push_services
from sunup.services import Services
from sunup.settings import Settings
from sunup.sync.notifications import publish_commit

# A write publishes to Redis before it responds, so an unresponsive Redis adds this much
# latency.
REDIS_TIMEOUT_SEC = 1


def create_services(
    settings: Settings,
    push_factory: Callable[
        [Settings, Clock, Database], PushServices
    ] = create_push_services,
    identity_factory: Callable[
        [Settings, Clock], IdentityServices
    ] = create_identity_services,
) -> Services:
    clock = SystemClock()
    database = Database(settings.database_url, settings.database_pool_size)
    redis = Redis.from_url(
        settings.redis_url,
        socket_timeout=REDIS_TIMEOUT_SEC,
        socket_connect_timeout=REDIS_TIMEOUT_SEC,
    )
    return Services(
        settings=settings,
        clock=clock,
        database=database,
        redis=redis,
        rate_limiter=RateLimiter(redis, settings.redis_key_prefix),
        secret_hasher=SecretHasher(),
        job_queue=CeleryJobQueue(create_celery_client(settings)),
        mail_transport=SmtpTransport(settings.outbound_mail),
        push=push_factory(settings, clock, database),
        identity=identity_factory(settings, clock),
        commit_listeners=(publish_commit, enqueue_pushes),
    )
