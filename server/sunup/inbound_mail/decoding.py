"""Turns a message's bytes into text."""

import re
import unicodedata
from email.errors import HeaderParseError
from email.header import decode_header
from email.message import Message

import webencodings

ENCODED_WORD = r"=\?[\w.:*-]+\?[BbQq]\?[ ->@-~]*\?="
# Adjacent words are decoded together, because a character can span two of them.
ENCODED_WORDS_PATTERN = re.compile(rf"{ENCODED_WORD}(?:\s*{ENCODED_WORD})*", re.ASCII)
# Terminal colour codes, control characters other than whitespace, and the BOM.
UNPRINTABLE_PATTERN = re.compile(r"\x1b\[[0-9;]*m|[\x00-\x08\x0e-\x1f\x7f\ufeff]")
MAX_HEADER_LENGTH = 64 * 1024


def decode_text(content: bytes, charset: str | None) -> str:
    """`charset` is a WHATWG label. A missing or unknown one means UTF-8."""
    encoding = webencodings.lookup(charset or "") or webencodings.UTF8
    text, _ = webencodings.decode(content, encoding)
    return text


def normalize_text(text: str) -> str:
    return unicodedata.normalize("NFC", UNPRINTABLE_PATTERN.sub("", text))


def read_header(message: Message, name: str) -> str:
    """Return the decoded header on one line, or "" if it is absent."""
    # Unlike `get`, `raw_items` preserves bytes outside ASCII, as surrogate escapes.
    raw_values = (value for key, value in message.raw_items() if key.lower() == name)
    raw_value = next(raw_values, "")[:MAX_HEADER_LENGTH]
    text = decode_text(raw_value.encode("ascii", "surrogateescape"), "utf-8")
    decoded_text = ENCODED_WORDS_PATTERN.sub(decode_encoded_words, text)
    return " ".join(normalize_text(decoded_text).split())


def decode_encoded_words(match: re.Match[str]) -> str:
    """Decode a run of RFC 2047 words. Invalid base64 stays as written."""
    try:
        fragments = decode_header(match[0])
    except HeaderParseError:
        return match[0]
    return "".join(decode_text(content, charset) for content, charset in fragments)
