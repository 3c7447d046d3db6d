from smtplib import SMTPDataError, SMTPSenderRefused
from uuid import uuid4

import pytest

from sunup.inbound_mail.models import ReceivedMailRow
from sunup.inbound_mail.receiver import MAX_MESSAGE_SIZE_BYTES
from tests.inbound_mail.messages import build_message

LAST_ALLOWED_MESSAGE = build_message("Number 500", message_id="<500@example.com>")


@pytest.fixture
def exhausted_address(database, clock, send_mail, owner, address):
    """An address that has just received its 500th message of the day."""
    with database.begin_transaction() as session:
        session.add_all(
            ReceivedMailRow(
                user_id=owner.user_id,
                fingerprint=uuid4().bytes,
                received_at=clock.now(),
            )
            for _ in range(499)
        )
    send_mail(address, LAST_ALLOWED_MESSAGE)
    return address


def test_mail_over_the_daily_limit_is_deferred(send_mail, exhausted_address):
    with pytest.raises(SMTPDataError, match=r"452.*500 messages a day"):
        send_mail(exhausted_address, build_message())


def test_redelivery_at_the_daily_limit_is_accepted(send_mail, owner, exhausted_address):
    send_mail(exhausted_address, LAST_ALLOWED_MESSAGE)

    assert len(owner.list_tasks()) == 1


def test_daily_limit_ends_after_24_hours(clock, send_mail, owner, exhausted_address):
    clock.advance_time(hours=24)

    send_mail(exhausted_address, build_message())

    assert len(owner.list_tasks()) == 2


def test_regenerated_address_has_its_own_limit(send_mail, owner, exhausted_address):
    user = owner.send_request("POST", "/inbox-address/regenerate").json()

    send_mail(user["inboxAddress"], build_message())

    assert len(owner.list_tasks()) == 2


def test_message_near_25_mb_on_one_line_is_accepted(send_mail, owner, address):
    send_mail(address, build_message(body="a" * (MAX_MESSAGE_SIZE_BYTES - 100)))

    assert owner.list_tasks()[0]["notes"] == "a" * 2000


def test_declared_size_over_25_mb_is_refused_before_the_data(send_mail, address):
    with pytest.raises(SMTPSenderRefused, match="552"):
        send_mail(address, build_message(body="a" * MAX_MESSAGE_SIZE_BYTES))


def test_undeclared_size_over_25_mb_is_refused(smtp_client, address):
    smtp_client.helo()
    smtp_client.mail("sender@example.com")
    smtp_client.rcpt(address)

    reply_code, _ = smtp_client.data(build_message(body="a" * MAX_MESSAGE_SIZE_BYTES))

    assert reply_code == 552


def test_recipient_101_is_deferred(send_mail):
    recipients = [f"alias{index}@in.sunup.example" for index in range(101)]

    refused_recipients = send_mail(recipients, build_message())

    assert refused_recipients == {
        recipients[100]: (452, b"4.5.3 recipient count exceeds 100")
    }


def test_deeply_nested_message_is_refused(send_mail, address):
    message = b"Content-Type: message/rfc822\r\n\r\n" * 5000 + build_message()

    with pytest.raises(SMTPDataError, match="554"):
        send_mail(address, message)
