import hashlib
import secrets

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sunup.users.models import IssuedInboxAliasRow

INBOX_ALIAS_LENGTH = 10
# Lower case, without the look-alikes 0, 1, i, l and o.
INBOX_ALIAS_ALPHABET = "23456789abcdefghjkmnpqrstuvwxyz"


def generate_inbox_alias() -> str:
    return "".join(
        secrets.choice(INBOX_ALIAS_ALPHABET) for _ in range(INBOX_ALIAS_LENGTH)
    )


def reserve_inbox_alias(session: Session, alias: str) -> bool:
    """Return False if `alias` was ever issued before."""
    statement = (
        insert(IssuedInboxAliasRow)
        .values(alias_hash=hashlib.sha256(alias.encode()).digest())
        .on_conflict_do_nothing()
        .returning(IssuedInboxAliasRow.alias_hash)
    )
    return session.scalar(statement) is not None


def issue_inbox_alias(session: Session) -> str:
    while True:
        alias = generate_inbox_alias()
        if reserve_inbox_alias(session, alias):
            return alias
