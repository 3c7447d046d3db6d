"""Sends and checks sign-in codes. Hashing is slow, so it runs outside transactions."""

from datetime import timedelta

from sunup.auth.codes import (
    CODE_LIFETIME,
    WrongCodeError,
    delete_code,
    generate_code,
    record_attempt,
    store_code,
)
from sunup.i18n.translator import translate
from sunup.mail.jobs import enqueue_mail
from sunup.mail.schemas import OutgoingMail
from sunup.services import Services


def send_sign_in_code(
    services: Services, email: str, locale: str | None, client_ip: str
) -> None:
    limits, limiter = services.settings.auth, services.rate_limiter
    limiter.enforce_limit(
        limits.code_requests_per_ip, "code_requests_per_ip", client_ip
    )
    code = generate_code()
    code_hash = services.secret_hasher.hash_secret(code)
    with services.database.begin_transaction() as session:
        store_code(session, email, code_hash, services.clock.now())
        # After `store_code`, so that an early resend does not use up the address's
        # allowance.
        limiter.enforce_limit(
            limits.code_requests_per_address, "code_requests_per_address", email
        )
    enqueue_mail(services, build_code_mail(email, locale, code))


def build_code_mail(email: str, locale: str | None, code: str) -> OutgoingMail:
    lifetime_minutes = CODE_LIFETIME // timedelta(minutes=1)
    return OutgoingMail(
        recipient=email,
        locale=locale,
        subject=translate(locale, "auth.codeSubject", code=code),
        heading=translate(locale, "auth.codeHeading"),
        paragraphs=[translate(locale, "auth.codeInstructions", count=lifetime_minutes)],
        code=code,
        footer=translate(locale, "auth.codeFooter"),
    )


def enforce_sign_in_limits(
    services: Services, method: str, email: str, client_ip: str
) -> None:
    """Each `method` counts separately, so wrong passwords do not block a reset."""
    limits, limiter = services.settings.auth, services.rate_limiter
    limiter.enforce_limit(
        limits.sign_in_attempts_per_ip, f"{method}_attempts_per_ip", client_ip
    )
    limiter.enforce_limit(
        limits.sign_in_attempts_per_address, f"{method}_attempts_per_address", email
    )


def consume_sign_in_code(
    services: Services, email: str, code: str, client_ip: str
) -> None:
    """Raise unless `code` is the unused code of `email`.

    Call it outside a transaction. It commits its own, so that a failed attempt counts.
    """
    enforce_sign_in_limits(services, "code", email, client_ip)
    with services.database.begin_transaction() as session:
        code_hash = record_attempt(session, email, services.clock.now())
    if not services.secret_hasher.verify_secret(code, code_hash):
        raise WrongCodeError("code does not match")
    with services.database.begin_transaction() as session:
        if not delete_code(session, email, code_hash):
            raise WrongCodeError("code has already been used")
