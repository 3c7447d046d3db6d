"""A stand-in for APNs or a Web Push service: HTTP/2 over TLS, on loopback."""

import asyncio
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import UTC, datetime
from pathlib import Path

from anyio.from_thread import start_blocking_portal
from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded
from typing_extensions import override

from dev.ports import LOOPBACK_HOST
from dev.push.keys import encode_private_key, generate_private_key


@dataclass(frozen=True)
class ReceivedRequest:
    # Includes HTTP/2's pseudo-headers, such as ":path".
    headers: dict[str, str]
    body: bytes
    received_at: datetime


@dataclass
class MockEndpoint:
    """The response to give, and the requests received so far."""

    host: str = ""
    latency_sec: float = 0
    status_code: int = 200
    response_headers: dict[str, str] = field(default_factory=dict)
    response_body: bytes = b""
    requests: list[ReceivedRequest] = field(default_factory=list)
    connection_count: int = 0

    @property
    def url(self) -> str:
        return f"https://{self.host}"


class Http2Protocol(asyncio.Protocol):
    def __init__(self, endpoint: MockEndpoint) -> None:
        self._endpoint = endpoint
        self._connection = H2Connection(H2Configuration(client_side=False))
        self._streams: dict[int, tuple[dict[str, str], bytearray]] = {}

    @override
    def connection_made(self, transport: asyncio.BaseTransport) -> None:
        assert isinstance(transport, asyncio.Transport)
        self._transport = transport
        self._endpoint.connection_count += 1
        self._connection.initiate_connection()

    @override
    def data_received(self, data: bytes) -> None:
        for event in self._connection.receive_data(data):
            match event:
                case RequestReceived():
                    headers = {
                        name.decode(): value.decode() for name, value in event.headers
                    }
                    self._streams[event.stream_id] = (headers, bytearray())
                case DataReceived():
                    _, body = self._streams[event.stream_id]
                    body.extend(event.data)
                    self._connection.acknowledge_received_data(
                        event.flow_controlled_length, event.stream_id
                    )
                case StreamEnded():
                    self._record_request(event.stream_id)
        self._transport.write(self._connection.data_to_send())

    def _record_request(self, stream_id: int) -> None:
        headers, body = self._streams.pop(stream_id)
        request = ReceivedRequest(headers, bytes(body), datetime.now(UTC))
        self._endpoint.requests.append(request)
        asyncio.get_running_loop().call_later(
            self._endpoint.latency_sec, self._send_response, stream_id
        )

    def _send_response(self, stream_id: int) -> None:
        endpoint = self._endpoint
        headers = {":status": str(endpoint.status_code), **endpoint.response_headers}
        self._connection.send_headers(stream_id, list(headers.items()))
        self._connection.send_data(stream_id, endpoint.response_body, end_stream=True)
        self._transport.write(self._connection.data_to_send())


async def start_server(
    endpoint: MockEndpoint, certificate_path: Path
) -> asyncio.Server:
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_path)
    tls_context.set_alpn_protocols(["h2"])
    return await asyncio.get_running_loop().create_server(
        lambda: Http2Protocol(endpoint), LOOPBACK_HOST, port=0, ssl=tls_context
    )


@contextmanager
def run_mock_endpoint(certificate_path: Path) -> Iterator[MockEndpoint]:
    endpoint = MockEndpoint()
    with start_blocking_portal() as portal:
        server = portal.call(start_server, endpoint, certificate_path)
        _, port = server.sockets[0].getsockname()
        endpoint.host = f"{LOOPBACK_HOST}:{port}"
        yield endpoint
        portal.call(server.close)


def build_transport_environment(
    apns: MockEndpoint, web_push: MockEndpoint, certificate_path: Path
) -> dict[str, str]:
    """Return the variables that make the real transports send only to the mocks."""
    return {
        "APNS_PRIVATE_KEY": encode_private_key(generate_private_key()),
        "APNS_KEY_ID": "KEY1234567",
        "APNS_TEAM_ID": "TEAM123456",
        "APNS_URL": apns.url,
        "APNS_SANDBOX_URL": f"{apns.url}/sandbox",
        "VAPID_PRIVATE_KEY": encode_private_key(generate_private_key()),
        "VAPID_SUBJECT": "mailto:ops@sunup.example",
        "WEB_PUSH_ALLOWED_HOSTS": f'["{web_push.host}"]',
        # httpx2 reads these two.
        "SSL_CERT_FILE": str(certificate_path),
        "no_proxy": LOOPBACK_HOST,
    }
