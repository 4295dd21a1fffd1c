"""The server keeps nothing between a preview and its import: the phone sends the file again."""

from typing import Annotated

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Depends, Form, UploadFile
from pydantic import Json

from ridgecap.accounts.access_tokens import Claims
from ridgecap.files.authenticated_route import AuthenticatedRoute
from ridgecap.imports import service
from ridgecap.imports.reading.sheet import MAX_FILE_BYTES
from ridgecap.imports.schemas import ImportOptions, ImportReport
from ridgecap.resources import AppResources
from ridgecap.transactions.authorization import open_read_context, open_write_context

MAX_BODY_BYTES = MAX_FILE_BYTES + 64 * 1024
# Parsing holds the GIL, so more threads would only slow the event loop.
PARSER_LIMITER = CapacityLimiter(2)

router = APIRouter(tags=["imports"], route_class=AuthenticatedRoute)


async def parse_upload(
    resources: AppResources, claims: Claims, file: UploadFile, options: Annotated[Json[ImportOptions], Form()]
) -> service.ParsedFile:
    """Authorize, then parse while holding neither a database connection nor the company lock."""
    async with open_read_context(resources, claims, service.DEFINITIONS[options.kind].roles) as context:
        company = context.company
    content = await file.read()
    return await to_thread.run_sync(service.parse_file, content, options, company, limiter=PARSER_LIMITER)


ParsedUpload = Annotated[service.ParsedFile, Depends(parse_upload)]


@router.post("/imports/preview", max_body_size=MAX_BODY_BYTES)
async def preview_import(resources: AppResources, claims: Claims, upload: ParsedUpload) -> ImportReport:
    """Report what importing a CSV or XLSX file would do with each row. Nothing is written."""
    async with open_read_context(resources, claims, upload.definition.roles) as context:
        await service.plan_import(context, upload)
    return await to_thread.run_sync(service.build_report, upload)


@router.post("/imports", max_body_size=MAX_BODY_BYTES)
async def apply_import(resources: AppResources, claims: Claims, upload: ParsedUpload) -> ImportReport:
    """Import the valid rows in one transaction. Repeating the request changes nothing."""
    async with open_write_context(resources, claims, upload.definition.roles, None) as context:
        await service.apply_import(context, upload)
    return await to_thread.run_sync(service.build_report, upload)
