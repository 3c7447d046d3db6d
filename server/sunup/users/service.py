from datetime import datetime
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sunup.i18n.translator import FALLBACK_LANGUAGE
from sunup.sync.change_log import create_change_log
from sunup.users.inbox_aliases import issue_inbox_alias
from sunup.users.models import UserRow
from sunup.users.schemas import MAX_DISPLAY_NAME_LENGTH

DEFAULT_SUMMARY_TIME = "07:30"
DEFAULT_TIMEZONE = "UTC"


def find_user_by_email(session: Session, email: str) -> UserRow | None:
    return session.scalar(select(UserRow).where(UserRow.email == email))


def get_or_create_user(
    session: Session,
    email: str,
    now: datetime,
    *,
    locale: str | None = None,
    timezone: str | None = None,
    display_name: str | None = None,
) -> UserRow:
    """`email` must be normalised. The keyword arguments apply only to a new user."""
    if existing_user := find_user_by_email(session, email):
        return existing_user

    statement = insert(UserRow).values(
        id=uuid4(),
        email=email,
        display_name=display_name or email.partition("@")[0][:MAX_DISPLAY_NAME_LENGTH],
        locale=locale or FALLBACK_LANGUAGE,
        timezone=timezone or DEFAULT_TIMEZONE,
        inbox_alias=issue_inbox_alias(session),
        summary_time=DEFAULT_SUMMARY_TIME,
        summary_enabled=True,
        created_at=now,
        updated_at=now,
        field_timestamps={},
    )
    user = session.scalar(
        statement.on_conflict_do_nothing(index_elements=[UserRow.email]).returning(
            UserRow
        )
    )
    if user is None:
        # A concurrent sign-in created the user first.
        return session.scalars(select(UserRow).where(UserRow.email == email)).one()
    create_change_log(session, user.id)
    return user
