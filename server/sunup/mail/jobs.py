from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet

from sunup.core.keys import derive_key
from sunup.jobs.definition import JobDefinition
from sunup.mail.rendering import render_message
from sunup.mail.schemas import OutgoingMail
from sunup.services import Services


def create_mail_cipher(services: Services) -> Fernet:
    return Fernet(
        urlsafe_b64encode(derive_key(services.settings.secret_key, "queued-mail"))
    )


def enqueue_mail(services: Services, mail: OutgoingMail) -> None:
    """Queue `mail` encrypted, because it can hold a sign-in code or an invite token."""
    encrypted_mail = create_mail_cipher(services).encrypt(
        mail.model_dump_json().encode()
    )
    services.job_queue.enqueue_job(send_mail, encrypted_mail.decode())


def send_mail(services: Services, encrypted_mail: str) -> None:
    mail = OutgoingMail.model_validate_json(
        create_mail_cipher(services).decrypt(encrypted_mail)
    )
    from_address = services.settings.outbound_mail.mail_from_address
    services.mail_transport.send_message(
        render_message(mail, from_address, services.clock.now())
    )


# Every smtplib error is an OSError.
MAIL_JOBS = (JobDefinition(send_mail, retry_on=(OSError,), max_retries=8),)
