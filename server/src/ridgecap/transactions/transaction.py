"""The write transaction that every route and task shares."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.common.task_queue import publish_pending_tasks
from ridgecap.companies.models import Company
from ridgecap.resources import Resources
from ridgecap.sync.change_log import write_record_changes


@asynccontextmanager
async def open_transaction(resources: Resources) -> AsyncIterator[AsyncSession]:
    """On a normal exit, log the changed records, commit, then publish tasks. On an exception, roll back."""
    async with resources.connection_queue.reserve_connection(), resources.create_write_session() as session:
        yield session
        await session.flush()
        await write_record_changes(session)
        await session.commit()
    await publish_pending_tasks(session, resources.celery)


async def lock_company(session: AsyncSession, company_id: UUID) -> Company:
    """Serialize the company's writes. Call it before reading any record that the transaction changes."""
    return await session.get_one(
        Company, company_id, with_for_update={"key_share": True}, populate_existing=True
    )
