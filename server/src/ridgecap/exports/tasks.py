from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update

from ridgecap.common.task_queue import enqueue_task
from ridgecap.exports.archive import store_archive
from ridgecap.exports.completion import finish_export
from ridgecap.exports.models import Export, ExportStatus
from ridgecap.exports.service import BUILD_EXPORT_TASK
from ridgecap.files.storage import delete_object
from ridgecap.logs.configuration import get_logger
from ridgecap.resources import Resources
from ridgecap.transactions.transaction import open_transaction

logger = get_logger(__name__)

MAX_ATTEMPT_COUNT = 3
# Lets a download that started before the export expired finish.
DELETION_DELAY = timedelta(hours=6)


async def build_export(resources: Resources, export_id: UUID) -> None:
    """An attempt that raises leaves the export pending, for `retry_pending_exports`."""
    # A duplicate task finds the lock taken. PostgreSQL releases it if this worker dies.
    acquire_lock = select(func.pg_try_advisory_xact_lock(func.hashtextextended(f"export:{export_id}", 0)))
    async with resources.create_write_session() as lock_session:
        if not await lock_session.scalar(acquire_lock):
            return
        export = await start_attempt(resources, export_id)
        if export is None:
            return
        if export.attempt_count > MAX_ATTEMPT_COUNT:
            logger.error("export_failed", export_id=str(export_id))
            await finish_export(resources, export_id, ExportStatus.FAILED)
        else:
            size_bytes = await store_archive(resources, export)
            await finish_export(resources, export_id, ExportStatus.READY, size_bytes)


async def start_attempt(resources: Resources, export_id: UUID) -> Export | None:
    """Return None unless the export is pending. Counting first includes attempts that kill the worker."""
    async with open_transaction(resources) as session:
        return await session.scalar(
            update(Export)
            .where(Export.id == export_id, Export.status == ExportStatus.PENDING)
            .values(attempt_count=Export.attempt_count + 1, progress_percent=0)
            .returning(Export)
        )


async def retry_pending_exports(resources: Resources) -> None:
    """Publish a task for each pending export, in case its task was lost or its attempt failed."""
    async with open_transaction(resources) as session:
        query = select(Export.id).where(Export.status == ExportStatus.PENDING)
        for export_id in await session.scalars(query):
            enqueue_task(session, BUILD_EXPORT_TASK, export_id)


async def delete_expired_exports(resources: Resources) -> None:
    query = select(Export).where(Export.expires_at <= resources.clock() - DELETION_DELAY)
    async with open_transaction(resources) as session:
        for export in await session.scalars(query.with_for_update(skip_locked=True)):
            await delete_object(resources.object_store, export.object_key)
            await session.delete(export)
