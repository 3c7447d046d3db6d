"""The WebSocket that tells a device when to pull. It carries no data."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from sunup.auth.sessions import authenticate_token
from sunup.core.database import DATABASE_UNAVAILABLE_ERRORS
from sunup.core.errors import UnauthorizedError
from sunup.http.dependencies import ServicesDep
from sunup.services import Services
from sunup.sync.broadcaster import ChangeBroadcaster
from sunup.sync.schemas import LiveAuthentication

AUTHENTICATION_TIMEOUT_SEC = 10
CLOSE_CODE_UNAUTHORIZED = 4401

router = APIRouter()


@router.websocket("/sync/live")
async def stream_changes(websocket: WebSocket, services: ServicesDep) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_connection(websocket, services)
        except UnauthorizedError:
            await websocket.close(CLOSE_CODE_UNAUTHORIZED)
        except (TimeoutError, *DATABASE_UNAVAILABLE_ERRORS):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def serve_connection(websocket: WebSocket, services: Services) -> None:
    token = await receive_token(websocket)
    principal = await run_in_threadpool(authenticate_token, services, token)
    broadcaster: ChangeBroadcaster = websocket.app.state.broadcaster
    with broadcaster.subscribe_user(principal.user_id) as subscriber:
        disconnect = asyncio.create_task(wait_for_disconnect(websocket))
        disconnect.add_done_callback(lambda _: subscriber.wake_event.set())
        try:
            while not disconnect.done():
                await websocket.send_json({"type": "changed"})
                await subscriber.wake_event.wait()
                subscriber.wake_event.clear()
                if subscriber.needs_authentication:
                    subscriber.needs_authentication = False
                    await run_in_threadpool(authenticate_token, services, token)
        finally:
            disconnect.cancel()


async def receive_token(websocket: WebSocket) -> str:
    """The token is a message, as browsers cannot set a header and proxies log URLs."""
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SEC)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return LiveAuthentication.model_validate_json(message.get("text") or "").token
    except ValidationError as error:
        raise UnauthorizedError(
            "first message must be a JSON object with a token"
        ) from error


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue
