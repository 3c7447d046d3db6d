import asyncio
import logging
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import anyio
from redis import RedisError
from redis.asyncio import Redis

from sunup.settings import Settings
from sunup.sync.notifications import Notification, get_channel_name

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SEC = 5
HEALTH_CHECK_INTERVAL_SEC = 15


class Subscriber:
    """The state of one WebSocket."""

    def __init__(self) -> None:
        self.wake_event = asyncio.Event()
        # True at first, as a revocation may have preceded the subscription.
        self.needs_authentication = True


class ChangeBroadcaster:
    """Shares one Redis subscription among all the WebSockets of a process."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._subscribers_by_user: dict[UUID, set[Subscriber]] = {}

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[Subscriber]:
        subscriber = Subscriber()
        subscribers = self._subscribers_by_user.setdefault(user_id, set())
        subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            subscribers.remove(subscriber)
            if not subscribers:
                del self._subscribers_by_user[user_id]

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
            self._wake_users(self._subscribers_by_user, needs_authentication=True)

    async def _listen_to_channel(self) -> None:
        redis = Redis.from_url(
            self._settings.redis_url, health_check_interval=HEALTH_CHECK_INTERVAL_SEC
        )
        async with redis, redis.pubsub() as subscription:
            await subscription.subscribe(get_channel_name(self._settings))
            while True:
                self._handle_message(
                    await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SEC)
                )

    def _handle_message(self, message: object) -> None:
        match message:
            case {"type": "subscribe"}:
                # Anything published before the subscription began was missed.
                self._wake_users(self._subscribers_by_user, needs_authentication=True)
            case {"type": "message", "data": bytes(data)}:
                notification = Notification.model_validate_json(data)
                self._wake_users(notification.user_ids, notification.is_revocation)

    def _wake_users(self, user_ids: Iterable[UUID], needs_authentication: bool) -> None:
        for user_id in user_ids:
            for subscriber in self._subscribers_by_user.get(user_id, ()):
                subscriber.needs_authentication |= needs_authentication
                subscriber.wake_event.set()
