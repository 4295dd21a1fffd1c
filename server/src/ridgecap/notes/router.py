from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ridgecap.common.pagination import Page
from ridgecap.notes import service
from ridgecap.notes.records import NoteRecord, PortalNote
from ridgecap.notes.schemas import NoteCreate, NoteQuery, NoteUpdate
from ridgecap.transactions.dependencies import MemberRead, StaffWrite

router = APIRouter(tags=["notes"])


@router.get("/notes")
async def list_notes(
    context: MemberRead, query: Annotated[NoteQuery, Query()]
) -> Page[NoteRecord] | Page[PortalNote]:
    notes = service.select_notes(context, query)
    if context.actor.is_customer:
        return await context.fetch_page(Page[PortalNote], notes, query)
    return await context.fetch_page(Page[NoteRecord], notes, query)


@router.get("/notes/{note_id}")
async def get_note(context: MemberRead, note_id: UUID) -> NoteRecord | PortalNote:
    note = await service.get_note(context, note_id)
    return context.serialize(PortalNote if context.actor.is_customer else NoteRecord, note)


@router.post("/notes", status_code=201)
async def create_note(context: StaffWrite, body: NoteCreate) -> NoteRecord:
    return await context.build_response(NoteRecord, await service.create_note(context, body))


@router.patch("/notes/{note_id}")
async def update_note(context: StaffWrite, note_id: UUID, body: NoteUpdate) -> NoteRecord:
    return await context.build_response(NoteRecord, await service.update_note(context, note_id, body))


@router.delete("/notes/{note_id}", status_code=204)
async def delete_note(context: StaffWrite, note_id: UUID) -> None:
    await service.delete_note(context, note_id)
