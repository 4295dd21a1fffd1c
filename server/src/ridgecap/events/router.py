from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ridgecap.common.pagination import Page
from ridgecap.events import service
from ridgecap.events.records import EventRecord
from ridgecap.events.schemas import EventQuery, UpdatesRead
from ridgecap.members.records import MemberRecord
from ridgecap.transactions.dependencies import MemberRead, MemberWrite

router = APIRouter(tags=["events"])


@router.get("/events")
async def list_events(context: MemberRead, query: Annotated[EventQuery, Query()]) -> Page[EventRecord]:
    return await context.fetch_page(Page[EventRecord], service.select_events(context, query), query)


@router.get("/events/{event_id}")
async def get_event(context: MemberRead, event_id: UUID) -> EventRecord:
    return context.serialize(EventRecord, await service.get_event(context, event_id))


@router.post("/updates/read")
async def mark_updates_read(context: MemberWrite, body: UpdatesRead) -> MemberRecord:
    return await context.build_response(MemberRecord, await service.mark_updates_read(context, body.read_at))
