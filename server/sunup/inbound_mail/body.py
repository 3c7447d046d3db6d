"""Finds the text that a mail client would show for a MIME message."""

import re
from email.message import Message

from sunup.inbound_mail.decoding import decode_text, normalize_text, read_header
from sunup.inbound_mail.flowed_text import unwrap_flowed_text
from sunup.inbound_mail.html_text import convert_html_to_text

ATTACHED_MESSAGE_TYPES = ("message/rfc822", "message/global")
TEXT_TYPES = ("text/plain", "text/html")
# Bounds the time to convert one part.
MAX_PART_SIZE_BYTES = 1024 * 1024


def read_body(message: Message, max_length: int) -> str:
    """Return the start of the text, or of an attached message's if there is none."""
    attached_messages = (
        attached_message
        for part in message.walk()
        if part.get_content_type() in ATTACHED_MESSAGE_TYPES
        for attached_message in list_subparts(part)
    )
    return read_first_text([message, *attached_messages], max_length)


def read_first_text(parts: list[Message], max_length: int) -> str:
    texts = (read_inline_text(part, max_length) for part in parts)
    return next(filter(None, texts), "")


def read_inline_text(part: Message, max_length: int) -> str:
    content_type = part.get_content_type()
    if part.get_content_disposition() == "attachment":
        return ""
    if content_type in TEXT_TYPES:
        return read_text_part(part)[:max_length]
    if part.get_content_maintype() != "multipart":
        return ""
    if not part.is_multipart():
        # The boundary is missing, so the parser has left the content as text.
        return read_text_part(part)[:max_length]

    subparts = list_subparts(part)
    if content_type == "multipart/alternative":
        subparts.sort(key=lambda subpart: subpart.get_content_type() != "text/plain")
        return read_first_text(subparts, max_length)
    # Apple Mail splits the text around each inline attachment.
    text = ""
    for subpart in subparts:
        if len(text) < max_length:
            text = f"{text}\n\n{read_inline_text(subpart, max_length)}".strip()
    return text[:max_length]


def list_subparts(part: Message) -> list[Message]:
    return [subpart for subpart in part.get_payload() if isinstance(subpart, Message)]


def read_text_part(part: Message) -> str:
    if encoding := read_header(part, "content-transfer-encoding"):
        # `get_payload` does not recognise a value with a trailing space.
        part.replace_header("content-transfer-encoding", encoding)
    content = part.get_payload(decode=True)
    assert isinstance(content, bytes), "a text part has no subparts"
    text = decode_text(content[:MAX_PART_SIZE_BYTES], part.get_content_charset())
    if part.get_content_type() == "text/html":
        text = convert_html_to_text(text)
    elif has_parameter(part, "format", "flowed"):
        text = unwrap_flowed_text(text, has_parameter(part, "delsp", "yes"))
    return normalize_lines(normalize_text(text))


def has_parameter(part: Message, name: str, value: str) -> bool:
    return str(part.get_param(name)).lower() == value


def normalize_lines(text: str) -> str:
    """End lines with LF and no spaces, and keep one blank line of each run."""
    stripped_text = "\n".join(line.rstrip() for line in text.splitlines())
    return re.sub(r"\n{3,}", "\n\n", stripped_text).strip()
