"""One JSON object a line on standard output, for this package and its libraries alike."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def get_logger(name: str) -> structlog.stdlib.BoundLogger:
    """Return a logger that drops entries below WARNING unless `configure_logging` has run."""
    logger: structlog.stdlib.BoundLogger = structlog.wrap_logger(logging.getLogger(name))
    return logger


def describe_exception(error: BaseException) -> dict[str, object]:
    """Omit the message: PostgreSQL, Pydantic and the standard library all quote input values in theirs."""
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.filename}:{frame.lineno} in {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
        "causes": [describe_exception(cause) for cause in causes if cause],
    }


def format_exception(exc_info: ExcInfo) -> dict[str, object]:
    return describe_exception(exc_info[1])


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)
    logging.captureWarnings(True)
    # Alembic logs two INFO entries for each readiness check.
    logging.getLogger("alembic").setLevel(logging.WARNING)
    # uvicorn logs the URL of each request and socket with its query string.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(lambda record: '"WebSocket %s"' not in str(record.msg))
