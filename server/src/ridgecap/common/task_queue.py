"""Publishing Celery tasks once the transaction that needs them has committed."""

from uuid import UUID

import structlog
from anyio import fail_after, to_thread
from celery import Celery
from sqlalchemy.ext.asyncio import AsyncSession

logger = structlog.get_logger()

PENDING_TASKS_KEY = "pending_tasks"
# A broker that accepts a connection and never answers would otherwise hold the response indefinitely.
PUBLISH_TIMEOUT_SECONDS = 2


def create_celery(broker_url: str) -> Celery:
    celery = Celery("ridgecap", broker=broker_url, set_as_current=False)
    celery.conf.update(task_acks_late=True, task_ignore_result=True, broker_connection_retry_on_startup=True)
    return celery


def enqueue_task(session: AsyncSession, task_name: str, row_id: UUID) -> None:
    """Publish `task_name(row_id)` after `session` commits."""
    session.info.setdefault(PENDING_TASKS_KEY, []).append((task_name, row_id))


async def publish_pending_tasks(session: AsyncSession, celery: Celery) -> None:
    """Never raise: the rows are committed, and a scheduled task retries those left unprocessed."""
    try:
        for task_name, row_id in session.info.pop(PENDING_TASKS_KEY, []):
            with fail_after(PUBLISH_TIMEOUT_SECONDS):
                await to_thread.run_sync(celery.send_task, task_name, [str(row_id)], abandon_on_cancel=True)
    except Exception as error:
        logger.warning("task_publish_failed", error_type=type(error).__name__)
