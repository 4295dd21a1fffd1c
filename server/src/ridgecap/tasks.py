"""The background tasks and their schedule. Each is an async function whose first parameter is `Resources`."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import UUID

from celery import Celery

from ridgecap.accounts.tasks import delete_expired_credentials
from ridgecap.calendars.tasks import refresh_holiday_calendars
from ridgecap.common.clock import Clock, get_system_time
from ridgecap.common.task_queue import create_celery
from ridgecap.exports.service import BUILD_EXPORT_TASK
from ridgecap.exports.tasks import build_export, delete_expired_exports, retry_pending_exports
from ridgecap.files.tasks import delete_unreferenced_files
from ridgecap.jobs.tasks import close_expired_jobs
from ridgecap.mail.outbox import DELIVER_EMAIL_TASK
from ridgecap.mail.tasks import deliver_email, retry_due_emails
from ridgecap.messages.tasks import email_unread_messages
from ridgecap.reminders.tasks import send_colour_reminders
from ridgecap.resources import Resources, open_resources
from ridgecap.settings import Settings
from ridgecap.transactions.tasks import delete_old_idempotency_records

# Published by `enqueue_task`, with the id of one row.
ROW_TASKS: dict[str, Callable[[Resources, UUID], Awaitable[None]]] = {
    BUILD_EXPORT_TASK: build_export,
    DELIVER_EMAIL_TASK: deliver_email,
}

# Published by Celery beat, at the given interval.
PERIODIC_TASKS: dict[str, tuple[Callable[[Resources], Awaitable[None]], timedelta]] = {
    "accounts.delete_expired_credentials": (delete_expired_credentials, timedelta(hours=1)),
    "calendars.refresh_holiday_calendars": (refresh_holiday_calendars, timedelta(minutes=10)),
    "exports.delete_expired_exports": (delete_expired_exports, timedelta(hours=1)),
    "exports.retry_pending_exports": (retry_pending_exports, timedelta(minutes=1)),
    "files.delete_unreferenced_files": (delete_unreferenced_files, timedelta(hours=6)),
    "jobs.close_expired_jobs": (close_expired_jobs, timedelta(hours=1)),
    "mail.retry_due_emails": (retry_due_emails, timedelta(minutes=1)),
    "messages.email_unread_messages": (email_unread_messages, timedelta(minutes=2)),
    "reminders.send_colour_reminders": (send_colour_reminders, timedelta(hours=1)),
    "transactions.delete_old_idempotency_records": (delete_old_idempotency_records, timedelta(hours=6)),
}


def create_worker(settings: Settings, clock: Clock = get_system_time) -> Celery:
    celery = create_celery(settings.broker_url.get_secret_value())

    def register_task(name: str, function: Callable[..., Awaitable[None]]) -> None:
        # Database connections belong to one event loop, so each run opens its own resources.
        async def run_with_resources(row_ids: tuple[str, ...]) -> None:
            async with open_resources(settings, clock) as resources:
                await function(resources, *map(UUID, row_ids))

        @celery.task(name=name, shared=False)
        def run_task(*row_ids: str) -> None:
            asyncio.run(run_with_resources(row_ids))

    for name, row_function in ROW_TASKS.items():
        register_task(name, row_function)
    for name, (periodic_function, interval) in PERIODIC_TASKS.items():
        register_task(name, periodic_function)
        celery.add_periodic_task(interval.total_seconds(), celery.signature(name), name=name)
    return celery
