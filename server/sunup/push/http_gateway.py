import asyncio
import logging
from collections import defaultdict
from collections.abc import Sequence
from threading import Lock, Thread
from urllib.parse import urlsplit
from uuid import UUID

import httpx2
from typing_extensions import override

from sunup.core.database import Database
from sunup.push.apns import ApnsTransport, is_apns_token_gone
from sunup.push.errors import PushUnsupportedError
from sunup.push.gateway import Push, PushGateway, SendResult
from sunup.push.schemas import ApnsRegistration, PushRegistration
from sunup.push.web_push import WebPushTransport, is_subscription_gone

logger = logging.getLogger(__name__)

# httpx2 opens at most this many streams on an HTTP/2 connection.
MAX_CONCURRENT_REQUESTS_PER_SERVICE = 100
# httpx2 replaces a connection that is silent for this long during a request.
NETWORK_TIMEOUT_SEC = 5
# The sum of these two bounds `send`, and must be shorter than a delivery's lease.
QUEUE_TIMEOUT_SEC = 10
REQUEST_TIMEOUT_SEC = 10
# APNs treats frequent reconnection as an attack. NAT gateways drop a connection that
# is idle for over four minutes.
IDLE_CONNECTION_TIMEOUT_SEC = 200


class HttpPushGateway(PushGateway):
    """Sends concurrently through APNs and Web Push. A transport is None if unset."""

    def __init__(
        self,
        database: Database,
        apns: ApnsTransport | None,
        web_push: WebPushTransport | None,
    ) -> None:
        super().__init__(database)
        self._apns = apns
        self._web_push = web_push
        self._client = httpx2.AsyncClient(
            http2=True,
            follow_redirects=False,
            timeout=NETWORK_TIMEOUT_SEC,
            limits=httpx2.Limits(keepalive_expiry=IDLE_CONNECTION_TIMEOUT_SEC),
        )
        self._semaphores_by_service: dict[str, asyncio.Semaphore] = defaultdict(
            lambda: asyncio.Semaphore(MAX_CONCURRENT_REQUESTS_PER_SERVICE)
        )
        self._event_loop: asyncio.AbstractEventLoop | None = None
        self._event_loop_lock = Lock()

    @override
    def register(self, device_id: UUID, registration: PushRegistration) -> None:
        if isinstance(registration, ApnsRegistration):
            self._require_apns()
        else:
            self._require_web_push().validate_registration(registration)
        super().register(device_id, registration)

    @override
    def send(self, pushes: Sequence[Push]) -> list[SendResult]:
        return asyncio.run_coroutine_threadsafe(
            self._send_pushes(pushes), self._get_event_loop()
        ).result()

    def _get_event_loop(self) -> asyncio.AbstractEventLoop:
        """The loop owns the connections. Only a process that sends starts it."""
        with self._event_loop_lock:
            if self._event_loop is None:
                self._event_loop = asyncio.new_event_loop()
                Thread(target=self._event_loop.run_forever, daemon=True).start()
            return self._event_loop

    async def _send_pushes(self, pushes: Sequence[Push]) -> list[SendResult]:
        return await asyncio.gather(*map(self._queue_push, pushes))

    async def _queue_push(self, push: Push) -> SendResult:
        """Time in the queue never cuts a request short, which could duplicate it."""
        semaphore = self._semaphores_by_service[get_service_name(push.registration)]
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_SEC):
                await semaphore.acquire()
        except TimeoutError:
            return SendResult.NOT_ATTEMPTED
        try:
            return await self._send_push(push)
        finally:
            semaphore.release()

    async def _send_push(self, push: Push) -> SendResult:
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SEC):
                response = await self._client.send(self._build_request(push))
        except Exception:
            # One device's failure must not discard the results of the others.
            logger.exception("push failed", extra={"device_id": push.device_id})
            return SendResult.FAILED
        return classify_response(push, response)

    def _build_request(self, push: Push) -> httpx2.Request:
        if isinstance(push.registration, ApnsRegistration):
            return self._require_apns().build_request(
                push.registration, push.payload, push.expires_at
            )
        return self._require_web_push().build_request(
            push.registration, push.payload, push.expires_at
        )

    def _require_apns(self) -> ApnsTransport:
        if self._apns is None:
            raise PushUnsupportedError("APNS_PRIVATE_KEY is not set on this server")
        return self._apns

    def _require_web_push(self) -> WebPushTransport:
        if self._web_push is None:
            raise PushUnsupportedError("VAPID_PRIVATE_KEY is not set on this server")
        return self._web_push


def get_service_name(registration: PushRegistration) -> str:
    if isinstance(registration, ApnsRegistration):
        return registration.transport
    return urlsplit(registration.endpoint).netloc


def classify_response(push: Push, response: httpx2.Response) -> SendResult:
    if response.is_success:
        return SendResult.ACCEPTED
    is_apns = isinstance(push.registration, ApnsRegistration)
    is_token_gone = is_apns_token_gone if is_apns else is_subscription_gone
    if is_token_gone(response):
        return SendResult.TOKEN_GONE
    details = {
        "device_id": push.device_id,
        "host": response.url.host,
        "status": response.status_code,
        # APNs answers with an error code. A Web Push service may quote the endpoint.
        "reason": response.text if is_apns else None,
    }
    logger.warning("push rejected", extra=details)
    return SendResult.FAILED
