"""Tells every API process, through Redis, which users have something new to pull."""

import asyncio
import logging
from collections.abc import AsyncIterator, Collection, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import anyio
from redis import RedisError
from redis.asyncio import Redis

from sunup.services import Services
from sunup.settings import Settings
from sunup.sync.events import CommitEvents

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SEC = 5
HEALTH_CHECK_INTERVAL_SEC = 15


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:changes"


def publish_change(services: Services, user_ids: Collection[UUID]) -> None:
    """Wake the users' WebSockets, which then check their sessions and prompt a pull."""
    if not user_ids:
        return
    try:
        services.redis.publish(
            get_channel_name(services.settings), " ".join(map(str, user_ids))
        )
    except RedisError:
        logger.warning("change notification not published: Redis is unavailable")


def publish_commit(services: Services, events: CommitEvents) -> None:
    publish_change(services, events.changed_user_ids)


class ChangeBroadcaster:
    """Shares one Redis subscription among all the WebSockets of a process."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._events_by_user: dict[UUID, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the user may have changes."""
        event = asyncio.Event()
        events = self._events_by_user.setdefault(user_id, set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user[user_id]

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(self._listen_with_retries)
            yield
            # Unlike Task.cancel, this repeats if the Redis client swallows it once.
            tasks.cancel_scope.cancel()

    async def _listen_with_retries(self) -> None:
        while True:
            try:
                await self._listen_to_channel()
            except (RedisError, OSError):
                logger.warning("change subscription lost: Redis is unavailable")
            await asyncio.sleep(RECONNECT_DELAY_SEC)
            # While Redis is down, connected devices pull at this interval.
            self._wake_users(self._events_by_user)

    async def _listen_to_channel(self) -> None:
        redis = Redis.from_url(
            self._settings.redis_url,
            decode_responses=True,
            health_check_interval=HEALTH_CHECK_INTERVAL_SEC,
        )
        async with redis, redis.pubsub() as subscription:
            await subscription.subscribe(get_channel_name(self._settings))
            while True:
                match await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SEC):
                    case {"type": "subscribe"}:
                        # Anything published before the subscription began was missed.
                        self._wake_users(self._events_by_user)
                    case {"type": "message", "data": user_ids}:
                        self._wake_users(map(UUID, user_ids.split()))

    def _wake_users(self, user_ids: Iterable[UUID]) -> None:
        for user_id in user_ids:
            for event in self._events_by_user.get(user_id, ()):
                event.set()
