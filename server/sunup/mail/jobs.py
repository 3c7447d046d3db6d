from sunup.core.encryption import TextCipher
from sunup.jobs.definition import JobDefinition
from sunup.mail.rendering import render_message
from sunup.mail.schemas import OutgoingMail
from sunup.services import Services


def create_mail_cipher(services: Services) -> TextCipher:
    return TextCipher(services.settings.secret_key, "queued-mail")


def enqueue_mail(services: Services, mail: OutgoingMail) -> None:
    """Queue `mail` encrypted, because it can hold a sign-in code or an invite token."""
    encrypted_mail = create_mail_cipher(services).encrypt_text(mail.model_dump_json())
    services.job_queue.enqueue_job(send_mail, encrypted_mail)


def send_mail(services: Services, encrypted_mail: str) -> None:
    mail_json = create_mail_cipher(services).decrypt_text(encrypted_mail)
    message = render_message(
        OutgoingMail.model_validate_json(mail_json),
        services.settings.outbound_mail.mail_from_address,
        services.clock.now(),
    )
    services.mail_transport.send_message(message)


# Every smtplib error is an OSError.
MAIL_JOBS = (JobDefinition(send_mail, retry_on=(OSError,), max_retries=8),)
