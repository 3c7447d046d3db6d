import logging
from collections.abc import Sequence
from uuid import UUID

from redis import Redis
from typing_extensions import override

from sunup.core.database import Database
from sunup.push.gateway import Push, PushGateway, SendResult
from sunup.push.payloads import ActivityPayload
from sunup.settings import Settings

logger = logging.getLogger(__name__)


def get_device_channel_name(settings: Settings, device_id: UUID) -> str:
    return f"{settings.redis_key_prefix}:dev-push:{device_id}"


class FakePushGateway(PushGateway):
    """Accepts any token, logs each payload, and publishes it to the development API."""

    def __init__(self, database: Database, settings: Settings) -> None:
        super().__init__(database)
        self._settings = settings

    @override
    def send(self, pushes: Sequence[Push]) -> list[SendResult]:
        with Redis.from_url(self._settings.redis_url) as redis:
            for push in pushes:
                payload_json = push.payload.model_dump_json()
                logger.info("Push to device %s: %s", push.device_id, payload_json)
                # iOS applies a Live Activity push without involving the app.
                if not isinstance(push.payload, ActivityPayload):
                    channel = get_device_channel_name(self._settings, push.device_id)
                    redis.publish(channel, payload_json)
        return [SendResult.ACCEPTED] * len(pushes)
