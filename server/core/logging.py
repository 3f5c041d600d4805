"""Keeps tokens, authorization codes and client addresses out of the logs."""

import logging
import traceback
from types import TracebackType

ExceptionInfo = tuple[type[BaseException] | None, BaseException | None, TracebackType | None]

# gunicorn continues these messages with the client address or the query string.
GUNICORN_MESSAGE_PREFIXES = ("Invalid request", "Error handling request")


class RedactingFormatter(logging.Formatter):
    """Prints an exception's stack and type, but not its message, which may quote a token."""

    def formatException(self, exception_info: ExceptionInfo) -> str:
        _, exception, stack = exception_info
        frames = "".join(traceback.format_tb(stack))
        return f"Traceback (most recent call last):\n{frames}{type(exception).__name__}"


def redact_gunicorn_record(record: logging.LogRecord) -> bool:
    """A logging filter that removes the request's details from `record` and always keeps it."""
    for prefix in GUNICORN_MESSAGE_PREFIXES:
        if record.getMessage().startswith(prefix):
            record.msg = prefix
            record.args = ()
            if record.exc_info:
                record.exc_text = RedactingFormatter().formatException(record.exc_info)
    return True
