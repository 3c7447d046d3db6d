"""The SMTP server that receives mail for inbox addresses."""

import asyncio
import signal
import ssl
from functools import partial

from aiosmtpd.smtp import SMTP

from sunup.inbound_mail.handler import InboundMailHandler
from sunup.inbound_mail.settings import InboundMailSettings
from sunup.services import Services

MAX_MESSAGE_SIZE_BYTES = 25 * 1024 * 1024


class LongLineSmtp(SMTP):
    # Mail clients exceed RFC 5321's 1,000 bytes a line, which aiosmtpd enforces.
    line_length_limit = MAX_MESSAGE_SIZE_BYTES


def create_tls_context(settings: InboundMailSettings) -> ssl.SSLContext | None:
    if settings.inbound_smtp_certificate_file is None:
        return None
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(
        settings.inbound_smtp_certificate_file, settings.inbound_smtp_key_file
    )
    return context


async def start_receiver(services: Services) -> asyncio.Server:
    settings = services.settings.inbound_mail
    create_protocol = partial(
        LongLineSmtp,
        InboundMailHandler(services),
        hostname=services.settings.inbox_domain,
        ident="ESMTP Sunup",
        data_size_limit=MAX_MESSAGE_SIZE_BYTES,
        enable_SMTPUTF8=True,
        tls_context=create_tls_context(settings),
    )
    return await asyncio.get_running_loop().create_server(
        create_protocol, settings.inbound_smtp_host, settings.inbound_smtp_port
    )


async def serve_until_signal(services: Services) -> None:
    stop_event = asyncio.Event()
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(stop_signal, stop_event.set)
    server = await start_receiver(services)
    await stop_event.wait()
    server.close()


def run_receiver(services: Services) -> None:
    """Receive mail until SIGINT or SIGTERM. Senders retry interrupted deliveries."""
    asyncio.run(serve_until_signal(services))
