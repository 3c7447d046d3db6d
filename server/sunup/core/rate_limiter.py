import hashlib

from limits import parse
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter
from redis import Redis

from sunup.core.errors import RateLimitedError


class RateLimiter:
    """Counts in Redis, so that a limit holds across API processes."""

    def __init__(self, redis: Redis, key_prefix: str) -> None:
        storage = RedisStorage(
            "redis://",
            connection_pool=redis.connection_pool,
            key_prefix=f"{key_prefix}:limits",
        )
        self._limiter = MovingWindowRateLimiter(storage)

    def enforce_limit(self, limit: str, scope: str, subject: str) -> None:
        """Count one use of `scope` by `subject`. `limit` has the form "10/hour"."""
        # `subject` can be an email or IP address, which Redis should not hold.
        subject_hash = hashlib.sha256(subject.encode()).hexdigest()
        if not self._limiter.hit(parse(limit), scope, subject_hash):
            raise RateLimitedError(f"{scope} exceeds the limit of {limit}")
