from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ridgecap.common.pagination import Page
from ridgecap.messages import service
from ridgecap.messages.records import MessageRecord, ReadMarkerRecord
from ridgecap.messages.schemas import MessageCreate, MessageQuery
from ridgecap.transactions.dependencies import MemberRead, MemberWrite

router = APIRouter(tags=["messages"])


@router.get("/messages")
async def list_messages(context: MemberRead, query: Annotated[MessageQuery, Query()]) -> Page[MessageRecord]:
    """Return one job's thread, newest first."""
    return await context.fetch_page(Page[MessageRecord], service.select_messages(context, query), query)


@router.post("/messages", status_code=201)
async def create_message(context: MemberWrite, body: MessageCreate) -> MessageRecord:
    return await context.build_response(MessageRecord, await service.create_message(context, body))


@router.post("/messages/{message_id}/read")
async def mark_message_read(context: MemberWrite, message_id: UUID) -> ReadMarkerRecord:
    """Mark this message and the earlier ones of its thread as read by the caller."""
    marker = await service.mark_message_read(context, message_id)
    return await context.build_response(ReadMarkerRecord, marker)
