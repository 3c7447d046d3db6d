"""Keeps an Apple refresh token per identity, only to revoke it at account deletion."""

from uuid import UUID

import httpx2
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from sunup.core.encryption import TextCipher
from sunup.identities.apple import AppleGrant
from sunup.identities.models import IdentityRow, Provider
from sunup.jobs.definition import JobDefinition
from sunup.services import Services

GRANT_KEY_PURPOSE = "apple-grant"


def encrypt_grant(services: Services, grant: AppleGrant) -> str:
    cipher = TextCipher(services.settings.secret_key, GRANT_KEY_PURPOSE)
    return cipher.encrypt_text(grant.model_dump_json())


def decrypt_grant(services: Services, encrypted_grant: str) -> AppleGrant:
    cipher = TextCipher(services.settings.secret_key, GRANT_KEY_PURPOSE)
    return AppleGrant.model_validate_json(cipher.decrypt_text(encrypted_grant))


def enqueue_code_exchange(services: Services, subject: str, code: AppleGrant) -> None:
    services.job_queue.enqueue_job(
        exchange_apple_code, subject, encrypt_grant(services, code)
    )


def enqueue_token_revocations(
    services: Services, session: Session, user_id: UUID
) -> None:
    """Call it in the transaction that deletes the user."""
    # The lock makes a concurrent `exchange_apple_code` see the deletion.
    encrypted_grants = session.scalars(
        select(IdentityRow.encrypted_refresh_grant)
        .where(IdentityRow.user_id == user_id)
        .with_for_update()
    )
    for encrypted_grant in filter(None, encrypted_grants):
        services.job_queue.enqueue_job(revoke_apple_token, encrypted_grant)


def exchange_apple_code(services: Services, subject: str, encrypted_code: str) -> None:
    apple = services.identity.require_apple()
    refresh_token = apple.exchange_code(decrypt_grant(services, encrypted_code))
    encrypted_grant = encrypt_grant(services, refresh_token)
    with services.database.begin_transaction() as session:
        user_id = session.scalar(
            update(IdentityRow)
            .filter_by(provider=Provider.APPLE, subject=subject)
            .values(encrypted_refresh_grant=encrypted_grant)
            .returning(IdentityRow.user_id)
        )
    if user_id is None:
        # The account was deleted while this job was queued.
        services.job_queue.enqueue_job(revoke_apple_token, encrypted_grant)


def revoke_apple_token(services: Services, encrypted_grant: str) -> None:
    apple = services.identity.require_apple()
    apple.revoke_token(decrypt_grant(services, encrypted_grant))


IDENTITY_JOBS = (
    # Eight retries end within the five minutes for which a code is valid.
    JobDefinition(exchange_apple_code, retry_on=(httpx2.HTTPError,), max_retries=8),
    JobDefinition(revoke_apple_token, retry_on=(httpx2.HTTPError,), max_retries=50),
)
