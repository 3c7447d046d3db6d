import re
from dataclasses import dataclass
from http import HTTPStatus
from uuid import UUID

from sunup.core.errors import ServiceError

CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9a-f]{32})-(?P<version>[0-9]{1,18})")


class CursorExpiredError(ServiceError):
    """The device must discard its confirmed state and pull from zero."""

    status_code = HTTPStatus.GONE
    error_code = "cursorExpired"


@dataclass(frozen=True)
class Cursor:
    epoch: UUID
    version: int


def format_cursor(cursor: Cursor) -> str:
    return f"{cursor.epoch.hex}-{cursor.version}"


def parse_cursor(text: str | None, latest: Cursor) -> Cursor:
    """Return the position that `text` names in the change log that ends at `latest`."""
    if not text:
        return Cursor(latest.epoch, 0)
    match = CURSOR_PATTERN.fullmatch(text)
    if (
        not match
        or match["epoch"] != latest.epoch.hex
        or int(match["version"]) > latest.version
    ):
        raise CursorExpiredError("since is not a position in this user's change log")
    return Cursor(latest.epoch, int(match["version"]))
