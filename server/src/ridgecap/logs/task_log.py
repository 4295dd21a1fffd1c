"""Carrying a request id through the broker, so that a task logs under the id of its request."""

import logging
from typing import Any

import structlog
from celery import Task, signals

from ridgecap.logs.configuration import get_logger
from ridgecap.request_id import generate_request_id

logger = get_logger(__name__)


def attach_request_id(sender: str, headers: dict[str, object], **_: object) -> None:
    """A task that beat publishes has no request, and gets an id of its own."""
    request_id = structlog.contextvars.get_contextvars().get("request_id") or generate_request_id()
    headers["request_id"] = request_id
    logger.info("task_publishing", published_task=sender, request_id=request_id)


def bind_task_context(task: "Task[Any, Any]", **_: object) -> None:
    structlog.contextvars.bind_contextvars(request_id=task.request.get("request_id"), task=task.name)


def log_task_failure(exception: BaseException, **_: object) -> None:
    logger.error("task_failed", exc_info=exception)


def clear_task_context(**_: object) -> None:
    structlog.contextvars.clear_contextvars()


def configure_task_logging() -> None:
    signals.before_task_publish.connect(attach_request_id)
    signals.task_prerun.connect(bind_task_context)
    signals.task_failure.connect(log_task_failure)
    signals.task_postrun.connect(clear_task_context)
    # Celery's own entry for a failed task contains the exception's message.
    logging.getLogger("celery.app.trace").addFilter(lambda record: record.levelno < logging.WARNING)
