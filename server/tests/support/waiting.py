import time

from sqlalchemy import text

POLL_INTERVAL_SEC = 0.02

COUNT_LOCK_WAITERS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def wait_until(get_value, timeout_sec=30):
    """Poll `get_value` and return its first truthy result."""
    deadline = time.monotonic() + timeout_sec
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"no result within {timeout_sec} seconds"
        time.sleep(POLL_INTERVAL_SEC)
    return value


def count_lock_waiters(database):
    with database.open_read_session() as session:
        return session.scalar(COUNT_LOCK_WAITERS)


def wait_for_lock_waiter(database):
    wait_until(lambda: count_lock_waiters(database))
