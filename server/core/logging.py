import logging
import traceback
from types import TracebackType

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Prints an exception's stack and type, but not its message, which may quote a token."""

    def formatException(self, exception_info: ExceptionInfo) -> str:
        _, exception, stack = exception_info
        frames = "".join(traceback.format_tb(stack))
        return f"Traceback (most recent call last):\n{frames}{type(exception).__name__}"
