from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ridgecap.calendars import service
from ridgecap.calendars.records import ShutdownRecord
from ridgecap.calendars.schemas import ShutdownCreate, ShutdownUpdate
from ridgecap.common.pagination import Page, PageQuery
from ridgecap.transactions.dependencies import AdminWrite, StaffRead

router = APIRouter(tags=["shutdowns"])


@router.get("/shutdowns")
async def list_shutdowns(context: StaffRead, query: Annotated[PageQuery, Query()]) -> Page[ShutdownRecord]:
    return await context.fetch_page(Page[ShutdownRecord], service.select_shutdowns(context), query)


@router.post("/shutdowns", status_code=201)
async def create_shutdown(context: AdminWrite, body: ShutdownCreate) -> ShutdownRecord:
    return await context.build_response(ShutdownRecord, await service.create_shutdown(context, body))


@router.patch("/shutdowns/{shutdown_id}")
async def update_shutdown(context: AdminWrite, shutdown_id: UUID, body: ShutdownUpdate) -> ShutdownRecord:
    shutdown = await service.update_shutdown(context, shutdown_id, body)
    return await context.build_response(ShutdownRecord, shutdown)


@router.delete("/shutdowns/{shutdown_id}", status_code=204)
async def delete_shutdown(context: AdminWrite, shutdown_id: UUID) -> None:
    await service.delete_shutdown(context, shutdown_id)
