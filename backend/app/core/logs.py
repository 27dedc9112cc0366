"""Production logging: one JSON object per line on standard output, without tokens or health data."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def format_exception_without_message(exc_info: ExcInfo) -> str:
    """Return the stack and the exception type. The message is omitted, because it can quote a row or a request."""
    exception_type, _exception, exception_traceback = exc_info
    return "".join([*traceback.format_tb(exception_traceback), exception_type.__name__])


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception_without_message),
        structlog.processors.JSONRenderer(),
    ]
    structlog.configure(processors, logger_factory=structlog.WriteLoggerFactory(), cache_logger_on_first_use=True)

    formatter_class = structlog.stdlib.ProcessorFormatter
    library_handler = logging.StreamHandler(sys.stdout)
    library_handler.setFormatter(formatter_class(processors=[formatter_class.remove_processors_meta, *processors]))
    logging.basicConfig(level=logging.WARNING, handlers=[library_handler], force=True)
