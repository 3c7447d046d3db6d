from collections.abc import Iterator
from contextlib import contextmanager

from dev.environment import UNLIMITED_RATE, get_database_url, get_redis_url
from dev.storage import create_temporary_database, delete_redis_keys


@contextmanager
def create_ephemeral_storage(name: str) -> Iterator[dict[str, str]]:
    """Yield the environment for a temporary database and Redis key prefix `name`."""
    delete_redis_keys(get_redis_url(), name)
    try:
        with create_temporary_database(get_database_url(), name) as database_url:
            yield {
                "DATABASE_URL": database_url,
                "REDIS_KEY_PREFIX": name,
                # Automated clients sign in to the same demo accounts many times.
                "CODE_REQUESTS_PER_ADDRESS": UNLIMITED_RATE,
                "SIGN_IN_ATTEMPTS_PER_ADDRESS": UNLIMITED_RATE,
            }
    finally:
        delete_redis_keys(get_redis_url(), name)
