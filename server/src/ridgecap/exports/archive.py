"""Writing an export's ZIP archive to a temporary file, one entry at a time, and storing it."""

import asyncio
import csv
from collections.abc import AsyncIterator, Iterable
from io import TextIOWrapper
from pathlib import Path
from tempfile import TemporaryFile
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo
from zoneinfo import ZoneInfo

from ridgecap.claims.accounting import build_accounting_csv
from ridgecap.claims.schemas import AccountingQuery
from ridgecap.exports.documents import DocumentLoader, DocumentSource, list_documents, render_document
from ridgecap.exports.member_context import load_member_context
from ridgecap.exports.models import Export
from ridgecap.exports.progress import ExportProgress
from ridgecap.exports.rows import stream_rows
from ridgecap.exports.tables import Table, iterate_tables
from ridgecap.exports.uploads import Upload, index_uploads
from ridgecap.files.storage import read_object
from ridgecap.pdf.formatting import format_date
from ridgecap.resources import Resources
from ridgecap.transactions.context import Context

README_TEMPLATE = Path(__file__).with_name("archive_readme.txt").read_text(encoding="utf-8")
# S3 accepts 10,000 parts, which limits an archive to 156 GiB.
UPLOAD_PART_BYTES = 16 * 1024 * 1024
# Enough to keep the render threads busy. A loaded document holds its images in memory.
MAX_PENDING_DOCUMENT_COUNT = 4


async def store_archive(resources: Resources, export: Export) -> int:
    """Return the size of the archive in bytes."""
    with TemporaryFile() as file:
        with ZipFile(file, "w", ZIP_DEFLATED) as archive:
            await write_entries(archive, resources, export)
        size_bytes = file.tell()
        file.seek(0)
        await resources.object_store.put_async(
            export.object_key, file, chunk_size=UPLOAD_PART_BYTES, max_concurrency=2
        )
    return size_bytes


async def write_entries(archive: ZipFile, resources: Resources, export: Export) -> None:
    # One snapshot, so that the files agree with each other while members keep working.
    async with resources.create_snapshot_session() as session:
        context = await load_member_context(resources, session, export.requested_by)
        tables = list(iterate_tables())
        documents = await list_documents(context)
        uploads_by_path = await index_uploads(context)
        progress = ExportProgress(resources, export.id, len(tables) + len(documents) + len(uploads_by_path))

        archive.writestr("README.txt", format_readme(context))
        # No table holds the previous values of corrected and deleted payments.
        archive.writestr("accounting.csv", await build_accounting_csv(context, AccountingQuery()))
        for table in tables:
            await write_table(archive, context, table, stream_rows(context, table, uploads_by_path))
            await progress.finish_step()
        await write_documents(archive, resources, context, documents, progress)
    await write_uploads(archive, resources, uploads_by_path.values(), progress)


def format_readme(context: Context) -> str:
    return README_TEMPLATE.format(
        company_name=context.company.name,
        export_date=format_date(context.today),
        currency=context.company.currency,
        timezone=context.company.timezone,
    )


async def write_table(
    archive: ZipFile, context: Context, table: Table, rows: AsyncIterator[list[str]]
) -> None:
    # Given only a name, ZipFile.open() dates the entry 1980.
    local_time = context.now.astimezone(ZoneInfo(context.company.timezone))
    entry = ZipInfo(f"records/{table.filename}", local_time.timetuple()[:6])
    entry.compress_type = ZIP_DEFLATED
    # Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
    with TextIOWrapper(archive.open(entry, "w", force_zip64=True), "utf-8-sig", newline="") as stream:
        writer = csv.writer(stream)
        writer.writerow(table.headers)
        async for row in rows:
            writer.writerow(row)


async def write_documents(
    archive: ZipFile,
    resources: Resources,
    context: Context,
    documents: Iterable[tuple[DocumentLoader, UUID]],
    progress: ExportProgress,
) -> None:
    """A session runs one query at a time, so documents load in turn while earlier ones render in threads."""
    pending_slots = asyncio.Semaphore(MAX_PENDING_DOCUMENT_COUNT)

    async def write_document(source: DocumentSource) -> None:
        # On a failure the task group cancels the loop below, so the slot need not be released.
        document = await render_document(source)
        archive.writestr(document.archive_name, document.content)
        pending_slots.release()

    async with asyncio.TaskGroup() as task_group:
        for load_document, record_id in documents:
            await pending_slots.acquire()
            source = await load_document(context, resources.object_store, record_id)
            task_group.create_task(write_document(source))
            await progress.finish_step()


async def write_uploads(
    archive: ZipFile, resources: Resources, uploads: Iterable[Upload], progress: ExportProgress
) -> None:
    """A file that the object store has lost is listed, so that it cannot block every export."""
    missing_names = []
    for upload in uploads:
        content = await read_object(resources.object_store, upload.object_key)
        if content is None:
            missing_names.append(upload.archive_name)
        else:
            archive.writestr(upload.archive_name, content, ZIP_STORED)
        await progress.finish_step()
    if missing_names:
        archive.writestr("missing-photos.txt", "\n".join(missing_names))
