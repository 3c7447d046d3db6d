"""Sign-in codes. Nothing here reads the users table, so nothing reveals an account."""

import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sunup.auth.models import SignInCodeRow
from sunup.core.errors import RateLimitedError, ServiceError

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=30)
MAX_ATTEMPTS_PER_CODE = 5


class WrongCodeError(ServiceError):
    error_code = "wrongCode"


class CodeExpiredError(ServiceError):
    error_code = "codeExpired"


class CodeAlreadySentError(RateLimitedError):
    error_code = "codeAlreadySent"


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def store_code(session: Session, email: str, code_hash: str, now: datetime) -> None:
    """Replace the code of `email`, unless that is newer than RESEND_INTERVAL."""
    values = {"code_hash": code_hash, "attempt_count": 0, "created_at": now}
    statement = (
        insert(SignInCodeRow)
        .values(email=email, **values)
        .on_conflict_do_update(
            index_elements=[SignInCodeRow.email],
            set_=values,
            where=SignInCodeRow.created_at <= now - RESEND_INTERVAL,
        )
        .returning(SignInCodeRow.email)
    )
    if session.scalar(statement) is None:
        raise CodeAlreadySentError(
            f"a code was sent less than {RESEND_INTERVAL.seconds} seconds ago"
        )


def record_attempt(session: Session, email: str, now: datetime) -> str:
    """Count one attempt at the code of `email`, and return the code's hash."""
    code = session.scalar(
        update(SignInCodeRow)
        .where(SignInCodeRow.email == email)
        .values(attempt_count=SignInCodeRow.attempt_count + 1)
        .returning(SignInCodeRow)
    )
    if code is None:
        raise WrongCodeError("code does not match")
    if (
        now >= code.created_at + CODE_LIFETIME
        or code.attempt_count > MAX_ATTEMPTS_PER_CODE
    ):
        raise CodeExpiredError("code has expired or has no attempts left")
    return code.code_hash


def delete_code(session: Session, email: str, code_hash: str) -> bool:
    """Return False if a concurrent request has already used or replaced the code."""
    statement = (
        delete(SignInCodeRow)
        .where(SignInCodeRow.email == email, SignInCodeRow.code_hash == code_hash)
        .returning(SignInCodeRow.email)
    )
    return session.scalar(statement) is not None
