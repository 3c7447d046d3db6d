import hashlib
import json
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from sunup.core.errors import RateLimitedError
from sunup.i18n.translator import translate
from sunup.inbound_mail.models import ReceivedMailRow
from sunup.inbound_mail.parser import ParsedMail
from sunup.sync.models import EntityType
from sunup.sync.transaction import WriteTransaction
from sunup.tasks.schemas import TaskSource
from sunup.tasks.service import create_task
from sunup.users.inbox_aliases import issue_inbox_alias
from sunup.users.models import UserRow

MAX_MESSAGES_PER_DAY = 500


def find_user_id_by_alias(session: Session, alias: str) -> UUID | None:
    return session.scalar(select(UserRow.id).where(UserRow.inbox_alias == alias))


def replace_inbox_alias(transaction: WriteTransaction) -> None:
    session, user_id = transaction.session, transaction.actor_id
    session.execute(
        update(UserRow)
        .where(UserRow.id == user_id)
        .values(inbox_alias=issue_inbox_alias(session), updated_at=transaction.now)
    )
    # Mail to the old alias does not count against the new one's daily limit.
    session.execute(delete(ReceivedMailRow).where(ReceivedMailRow.user_id == user_id))
    transaction.record_private_change(EntityType.USER, user_id)


def create_mail_task(transaction: WriteTransaction, mail: ParsedMail) -> None:
    """Add `mail` to the actor's Inbox, unless it is a redelivery."""
    session = transaction.session
    user = session.get_one(UserRow, transaction.actor_id)
    fingerprint = build_fingerprint(mail)
    if session.get(ReceivedMailRow, (user.id, fingerprint)):
        return
    enforce_daily_limit(transaction)

    session.add(
        ReceivedMailRow(
            user_id=user.id, fingerprint=fingerprint, received_at=transaction.now
        )
    )
    title = mail.title or translate(user.locale, "inboundMail.noSubject")
    create_task(
        transaction, {"title": title, "notes": mail.notes, "source": TaskSource.EMAIL}
    )


def build_fingerprint(mail: ParsedMail) -> bytes:
    """Return a hash that only a redelivery repeats.

    It covers the text, because some senders reuse a Message-ID for different mail.
    """
    message_id = mail.message_id or str(uuid4())
    identity = json.dumps([message_id, mail.title, mail.notes])
    return hashlib.sha256(identity.encode()).digest()


def enforce_daily_limit(transaction: WriteTransaction) -> None:
    """Count in PostgreSQL, so that mail is accepted while Redis is down."""
    message_count = transaction.session.scalars(
        select(func.count()).where(
            ReceivedMailRow.user_id == transaction.actor_id,
            ReceivedMailRow.received_at > transaction.now - timedelta(days=1),
        )
    ).one()
    if message_count >= MAX_MESSAGES_PER_DAY:
        raise RateLimitedError(
            f"recipient has reached the limit of {MAX_MESSAGES_PER_DAY} messages a day"
        )
