"""Tells every API process, through Redis, whose WebSockets have something to do."""

import logging
from uuid import UUID

from pydantic import BaseModel
from redis import RedisError

from sunup.services import Services
from sunup.settings import Settings
from sunup.sync.events import CommitEvents

logger = logging.getLogger(__name__)


class Notification(BaseModel):
    user_ids: set[UUID]
    is_revocation: bool = False


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:changes"


def publish_commit(services: Services, events: CommitEvents) -> None:
    if events.changed_user_ids:
        publish_notification(services, Notification(user_ids=events.changed_user_ids))


def publish_revocation(services: Services, user_id: UUID) -> None:
    """Close the sockets of the user's deleted sessions. Call it after the commit."""
    publish_notification(services, Notification(user_ids={user_id}, is_revocation=True))


def publish_notification(services: Services, notification: Notification) -> None:
    channel_name = get_channel_name(services.settings)
    try:
        services.redis.publish(channel_name, notification.model_dump_json())
    except RedisError:
        logger.warning("notification not published: Redis is unavailable")
