"""Builds raw messages, so that tests control every byte."""

from uuid import uuid4


def build_part(content_type, body, *headers):
    content = body if isinstance(body, bytes) else body.encode()
    lines = [f"Content-Type: {content_type}", *headers, "", ""]
    return "\r\n".join(lines).encode() + content


def build_multipart(subtype, *parts):
    boundary = uuid4().hex
    delimiter = f"\r\n--{boundary}".encode()
    body = b"".join(delimiter + b"\r\n" + part for part in parts) + delimiter + b"--"
    return build_part(f"multipart/{subtype}; boundary={boundary}", body)


def build_message(subject="Call plumber", body="The tap drips.", message_id=None):
    headers = [f"Message-ID: {message_id}"] if message_id else []
    return build_part("text/plain", body, f"Subject: {subject}", *headers)
