from collections import deque
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage

MAX_STORED_MESSAGES = 10_000


@dataclass(frozen=True)
class StoredMessage:
    to: str
    subject: str
    text: str
    html: str


def get_body_text(message: EmailMessage, subtype: str) -> str:
    body = message.get_body((subtype,))
    return str(body.get_content()) if body else ""


def parse_message(recipient: str, content: bytes) -> StoredMessage:
    message = message_from_bytes(content, policy=policy.default)
    return StoredMessage(
        to=recipient.lower(),
        subject=str(message["Subject"]),
        text=get_body_text(message, "plain"),
        html=get_body_text(message, "html"),
    )


class MessageStore:
    def __init__(self) -> None:
        self._messages: deque[StoredMessage] = deque(maxlen=MAX_STORED_MESSAGES)

    def add_message(self, recipient: str, content: bytes) -> StoredMessage:
        message = parse_message(recipient, content)
        self._messages.appendleft(message)
        return message

    def list_messages(self, recipient: str | None = None) -> list[StoredMessage]:
        """Return the messages to `recipient`, or all messages, newest first."""
        messages = list(self._messages)
        if recipient is None:
            return messages
        return [message for message in messages if message.to == recipient.lower()]
