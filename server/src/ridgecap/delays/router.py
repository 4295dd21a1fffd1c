from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ridgecap.common.pagination import Page
from ridgecap.delays import service
from ridgecap.delays.records import DelayRecord, PortalDelay
from ridgecap.delays.schemas import DelayCreate, DelayUpdate
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.transactions.dependencies import MemberRead, SiteWrite

router = APIRouter(tags=["delays"])


@router.get("/delays")
async def list_delays(
    context: MemberRead, query: Annotated[JobOwnedQuery, Query()]
) -> Page[DelayRecord] | Page[PortalDelay]:
    delays = service.select_delays(context, query)
    if context.actor.is_customer:
        return await context.fetch_page(Page[PortalDelay], delays, query)
    return await context.fetch_page(Page[DelayRecord], delays, query)


@router.get("/delays/{delay_id}")
async def get_delay(context: MemberRead, delay_id: UUID) -> DelayRecord | PortalDelay:
    delay = await service.get_delay(context, delay_id)
    return context.serialize(PortalDelay if context.actor.is_customer else DelayRecord, delay)


@router.post("/delays", status_code=201)
async def create_delay(context: SiteWrite, body: DelayCreate) -> DelayRecord:
    return await context.build_response(DelayRecord, await service.create_delay(context, body))


@router.patch("/delays/{delay_id}")
async def update_delay(context: SiteWrite, delay_id: UUID, body: DelayUpdate) -> DelayRecord:
    return await context.build_response(DelayRecord, await service.update_delay(context, delay_id, body))


@router.delete("/delays/{delay_id}", status_code=204)
async def delete_delay(context: SiteWrite, delay_id: UUID) -> None:
    await service.delete_delay(context, delay_id)
