"""Delivers the fake gateway's pushes to connected development apps."""

import asyncio
from uuid import UUID

from fastapi import APIRouter, WebSocket
from redis.asyncio import Redis
from redis.asyncio.client import PubSub

from dev.push.gateway import get_device_channel_name
from sunup.http.dependencies import ServicesDep

POLL_TIMEOUT_SEC = 1

router = APIRouter()


@router.websocket("/dev/push/{device_id}")
async def stream_pushes(
    websocket: WebSocket, device_id: UUID, services: ServicesDep
) -> None:
    settings = services.settings
    redis = Redis.from_url(settings.redis_url, decode_responses=True)
    async with redis, redis.pubsub() as subscription, asyncio.TaskGroup() as tasks:
        await subscription.subscribe(get_device_channel_name(settings, device_id))
        await websocket.accept()
        forwarder = tasks.create_task(forward_payloads(subscription, websocket))
        # The app sends nothing, so the next event is its disconnection.
        await websocket.receive()
        forwarder.cancel()


async def forward_payloads(subscription: PubSub, websocket: WebSocket) -> None:
    while True:
        match await subscription.get_message(timeout=POLL_TIMEOUT_SEC):
            case {"type": "message", "data": payload_json}:
                await websocket.send_text(payload_json)
