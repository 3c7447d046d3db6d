import smtplib
import ssl
from email.message import Message
from typing import Protocol

from sunup.mail.settings import MailSettings

SMTP_TIMEOUT_SEC = 15


class MailTransport(Protocol):
    def send_message(self, message: Message) -> None: ...


class SmtpTransport:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings

    def send_message(self, message: Message) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                connection.login(
                    settings.smtp_username, settings.smtp_password.get_secret_value()
                )
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SEC, context=context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SEC)
