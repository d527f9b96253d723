"""Logging that holds no codes, tokens, e-mail or network addresses, or diary text."""

import logging
import traceback
from types import TracebackType

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"
CODE_ATTRIBUTES = ("sqlite_errorname", "sqlstate", "errno")

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Formats exceptions without their message, in which drivers quote row values."""

    def format(self, record: logging.LogRecord) -> str:
        # Another handler may have cached the unredacted text on the record.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        lines = []
        error = exception_info[1]
        while error is not None:
            error_type = f"{type(error).__module__}.{type(error).__qualname__}"
            codes = [str(code) for name in CODE_ATTRIBUTES if (code := getattr(error, name, None))]
            lines.append(" ".join([error_type, *codes]) + "\n")
            lines.extend(traceback.format_tb(error.__traceback__))
            error = error.__cause__
        return "".join(lines).rstrip()


def is_loggable_server_record(record: logging.LogRecord) -> bool:
    """Reject uvicorn's WebSocket handshake lines, which hold the client address and the query."""
    return '"WebSocket ' not in str(record.msg)


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("bassinote").setLevel(level)

    # RequestMiddleware replaces uvicorn's access log, which holds addresses and query strings.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(is_loggable_server_record)
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
