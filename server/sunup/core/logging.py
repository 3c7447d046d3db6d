import logging
import traceback
from types import TracebackType

from pythonjsonlogger.core import LogData
from pythonjsonlogger.json import JsonFormatter
from typing_extensions import override

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None]
    | tuple[None, None, None]
)


class RedactingJsonFormatter(JsonFormatter):
    """Omits an exception's message, which can quote a row or a request."""

    @override
    def formatException(self, ei: ExceptionInfo) -> str:
        exception_type, _, stack = ei
        return "".join([*traceback.format_tb(stack), repr(exception_type)])

    @override
    def process_log_record(self, log_data: LogData) -> LogData:
        # Celery repeats a failed job's exception in its message and in `data`.
        if job := log_data.pop("data", None):
            log_data["message"] = (
                f"job {job.get('name')} {job.get('description', 'ran')}"
            )
        return log_data


def configure_logging() -> None:
    """Write one JSON object a line to stderr."""
    handler = logging.StreamHandler()
    handler.setFormatter(
        RedactingJsonFormatter(["levelname", "name", "message"], timestamp=True)
    )
    # At INFO, libraries log URLs and addresses: httpx2 logs push endpoints, aiosmtpd
    # senders.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("sunup").setLevel(logging.INFO)
