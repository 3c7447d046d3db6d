"""Decides the SMTP replies. A 250 is sent only after the task is committed."""

import asyncio
import logging
from collections.abc import Iterable

from aiosmtpd.smtp import SMTP, Envelope, Session

from sunup.core.errors import RateLimitedError
from sunup.inbound_mail.decoding import normalize_text
from sunup.inbound_mail.parser import MALFORMED_MAIL_ERRORS, ParsedMail, parse_mail
from sunup.inbound_mail.service import create_mail_task, find_user_id_by_alias
from sunup.services import Services
from sunup.sync.transaction import begin_write

logger = logging.getLogger(__name__)

# The least that RFC 5321 allows. A sender delivers to the rest in another transaction.
MAX_RECIPIENTS = 100
ACCEPTED_REPLY = "250 OK"


class InboundMailHandler:
    def __init__(self, services: Services) -> None:
        self._services = services
        # aiosmtpd finds its hooks by these names.
        self.handle_RCPT = self._add_recipient
        self.handle_DATA = self._receive_message

    async def _add_recipient(
        self,
        server: SMTP,
        session: Session,
        envelope: Envelope,
        address: str,
        options: list[str],
    ) -> str:
        """Accept any alias, so that the reply does not reveal which ones exist."""
        inbox_domain = self._services.settings.inbox_domain.lower()
        if not address.lower().endswith(f"@{inbox_domain}"):
            return f"550 5.7.1 recipient domain must be {inbox_domain}"
        if len(envelope.rcpt_tos) >= MAX_RECIPIENTS:
            return f"452 4.5.3 recipient count exceeds {MAX_RECIPIENTS}"
        envelope.rcpt_tos.append(address)
        return ACCEPTED_REPLY

    async def _receive_message(
        self, server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        try:
            return await asyncio.to_thread(
                deliver_message,
                self._services,
                envelope.rcpt_tos,
                envelope.original_content or b"",
            )
        except Exception:
            # aiosmtpd would answer 500, and the sender would not try again.
            logger.exception("inbound mail deferred")
            return "451 4.3.0 message could not be stored, try again later"


def deliver_message(
    services: Services, recipients: Iterable[str], content: bytes
) -> str:
    """Return the SMTP reply. A retry skips the recipients that have the message."""
    try:
        mail = parse_mail(content)
    except MALFORMED_MAIL_ERRORS:
        logger.exception("inbound mail refused")
        return "554 5.6.0 message has malformed MIME or HTML"

    reply = ACCEPTED_REPLY
    for alias in set(map(extract_alias, recipients)):
        try:
            deliver_to_alias(services, alias, mail)
        except RateLimitedError as error:
            reply = f"452 4.2.2 {error}"
    return reply


def extract_alias(address: str) -> str:
    """Ignore case and a `+suffix`."""
    local_part = address.rpartition("@")[0]
    return normalize_text(local_part).partition("+")[0].lower()


def deliver_to_alias(services: Services, alias: str, mail: ParsedMail) -> None:
    with services.database.open_read_session() as session:
        user_id = find_user_id_by_alias(session, alias)
    if user_id is not None:
        with begin_write(services, user_id) as transaction:
            create_mail_task(transaction, mail)
