from functools import partial
from smtplib import SMTP

import pytest
from anyio.from_thread import start_blocking_portal

from dev.push.keys import write_loopback_certificate
from sunup.inbound_mail.receiver import start_receiver
from sunup.inbound_mail.settings import InboundMailSettings


@pytest.fixture
def settings(settings, tmp_path):
    inbound_mail = InboundMailSettings(
        inbound_smtp_host="127.0.0.1",
        inbound_smtp_port=0,
        inbound_smtp_certificate_file=write_loopback_certificate(tmp_path),
    )
    return settings.model_copy(update={"inbound_mail": inbound_mail})


@pytest.fixture
def smtp_client(services):
    with start_blocking_portal() as portal:
        server = portal.call(start_receiver, services)
        host, port = server.sockets[0].getsockname()
        with SMTP(host, port, local_hostname="localhost", timeout=60) as client:
            yield client
        portal.call(server.close)


@pytest.fixture
def send_mail(smtp_client):
    """`send_mail(recipients, message)` raises unless the reply is 250."""
    return partial(smtp_client.sendmail, "sender@example.com")


@pytest.fixture
def address(owner):
    return owner.user["inboxAddress"]
