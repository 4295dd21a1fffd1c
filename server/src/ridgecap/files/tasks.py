from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, Uuid, any_, exists, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from ridgecap.files.models import StoredContent, StoredFile
from ridgecap.files.references import FILE_REFERENCES
from ridgecap.files.schemas import ImageSize
from ridgecap.files.storage import delete_object, get_image_key
from ridgecap.resources import Resources
from ridgecap.transactions.transaction import lock_company, open_transaction

# At least the refresh token lifetime, so that a phone that is still signed in finds its uploads.
UNREFERENCED_FILE_RETENTION = timedelta(days=90)
# Far longer than an upload takes between writing its content and committing its StoredFile.
UNUSED_CONTENT_RETENTION = timedelta(days=1)


async def delete_unreferenced_files(resources: Resources) -> None:
    # Rows are committed first, so that a failure never leaves a StoredFile without its content.
    await expire_files(resources)
    await delete_unused_content(resources)


def select_due_files(now: datetime) -> Select[StoredFile]:
    """Select the unreferenced files that are either not yet marked or past their retention."""
    return select(StoredFile).where(
        StoredFile.unreferenced_since.is_(None)
        | (StoredFile.unreferenced_since <= now - UNREFERENCED_FILE_RETENTION),
        *(~exists().where(condition) for condition in FILE_REFERENCES.values()),
    )


async def expire_files(resources: Resources) -> None:
    now = resources.clock()
    due_files = select_due_files(now)
    file_ids_by_company: defaultdict[UUID, list[UUID]] = defaultdict(list)
    async with resources.create_read_session() as session:
        for file in await session.scalars(due_files):
            file_ids_by_company[file.company_id].append(file.id)

    for company_id, file_ids in file_ids_by_company.items():
        async with open_transaction(resources) as session:
            # Uploads and attachments hold the same lock, so this second evaluation is final.
            await lock_company(session, company_id)
            query = due_files.where(StoredFile.id == any_(literal(file_ids, ARRAY(Uuid))))
            for file in await session.scalars(query):
                if file.unreferenced_since is None:
                    file.unreferenced_since = now
                else:
                    await session.delete(file)


async def delete_unused_content(resources: Resources) -> None:
    unused_content = select(StoredContent).where(
        StoredContent.written_at <= resources.clock() - UNUSED_CONTENT_RETENTION,
        ~exists().where(StoredFile.storage_id == StoredContent.id),
    )
    async with resources.create_read_session() as session:
        content_ids = (await session.scalars(unused_content.with_only_columns(StoredContent.id))).all()

    for content_id in content_ids:
        async with open_transaction(resources) as session:
            # An upload of the same image waits for this row lock, and so writes after the deletion.
            query = unused_content.where(StoredContent.id == content_id).with_for_update()
            if content := await session.scalar(query):
                for size in ImageSize:
                    key = get_image_key(content.company_id, content.id, size)
                    await delete_object(resources.object_store, key)
                await session.delete(content)
