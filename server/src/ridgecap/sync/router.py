import hashlib
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query, Response

from ridgecap.sync.portal_pull import build_portal_records
from ridgecap.sync.schemas import PortalRecords, StaffRecords, SyncPage, SyncQuery
from ridgecap.sync.staff_pull import build_job_detail, build_sync_page
from ridgecap.transactions.dependencies import CustomerSnapshot, StaffSnapshot

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def get_sync_page(context: StaffSnapshot, query: Annotated[SyncQuery, Query()]) -> SyncPage:
    """Return the records changed or deleted after `cursor`."""
    return await build_sync_page(context, query)


@router.get("/sync/jobs/{job_id}")
async def get_job_detail(context: StaffSnapshot, job_id: UUID) -> StaffRecords:
    """Return the records that sync pages omit once the job is closed."""
    return await build_job_detail(context, job_id)


@router.get("/portal", response_model=PortalRecords, responses={304: {"description": "Not modified"}})
async def get_portal(
    context: CustomerSnapshot, if_none_match: Annotated[str | None, Header()] = None
) -> Response:
    """Return every record that the customer can read."""
    body = (await build_portal_records(context)).model_dump_json(by_alias=True).encode()
    etag = f'W/"{hashlib.sha256(body).hexdigest()}"'
    headers = {"ETag": etag, "Cache-Control": "no-store"}
    if if_none_match == etag:
        return Response(status_code=304, headers=headers)
    return Response(body, media_type="application/json", headers=headers)
