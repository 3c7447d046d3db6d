from dataclasses import dataclass
from email import message_from_bytes

from bs4 import ParserRejectedMarkup

from sunup.core.text import truncate_text
from sunup.inbound_mail.body import read_body
from sunup.inbound_mail.decoding import read_header
from sunup.tasks.schemas import MAX_NOTES_LENGTH, MAX_TITLE_LENGTH

MAX_BODY_LENGTH = 2000

# The email package raises built-in errors for invalid parameters and excessive nesting.
MALFORMED_MAIL_ERRORS = (ParserRejectedMarkup, RecursionError, TypeError, ValueError)


@dataclass(frozen=True)
class ParsedMail:
    message_id: str | None
    # None for a message with neither subject nor text.
    title: str | None
    notes: str | None


def parse_mail(content: bytes) -> ParsedMail:
    # The default policy leaves headers and text undecoded. The newer ones decode them
    # with Python's charset names, which lack labels that mail clients send.
    message = message_from_bytes(content)
    subject = read_header(message, "subject")
    notes = read_body(message, MAX_BODY_LENGTH)
    title = subject or " ".join(notes.partition("\n")[0].split())

    if len(subject) > MAX_TITLE_LENGTH:
        notes = f"{subject}\n\n{notes}".strip()[:MAX_NOTES_LENGTH]
    return ParsedMail(
        message_id=read_header(message, "message-id") or None,
        title=truncate_text(title, MAX_TITLE_LENGTH) or None,
        notes=notes or None,
    )
