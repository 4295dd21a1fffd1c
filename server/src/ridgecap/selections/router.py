from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ridgecap.common.pagination import Page
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.selections import service, submission
from ridgecap.selections.records import SelectionRecord, SubmittedSelections
from ridgecap.selections.schemas import SelectionSubmit, SelectionUnlock, SelectionUpdate
from ridgecap.transactions.dependencies import CustomerWrite, MemberRead, StaffWrite

router = APIRouter(tags=["selections"])


@router.get("/selections")
async def list_selections(
    context: MemberRead, query: Annotated[JobOwnedQuery, Query()]
) -> Page[SelectionRecord]:
    selections = service.select_selections(context, query.job_id)
    return await context.fetch_page(Page[SelectionRecord], selections, query)


@router.get("/selections/{selection_id}")
async def get_selection(context: MemberRead, selection_id: UUID) -> SelectionRecord:
    return context.serialize(SelectionRecord, await service.get_selection(context, selection_id))


@router.patch("/selections/{selection_id}")
async def update_selection(
    context: CustomerWrite, selection_id: UUID, body: SelectionUpdate
) -> SelectionRecord:
    selection = await service.update_selection(context, selection_id, body)
    return await context.build_response(SelectionRecord, selection)


@router.post("/selections/submit")
async def submit_selections(context: CustomerWrite, body: SelectionSubmit) -> SubmittedSelections:
    """Lock the job's open selections. `selections_incomplete` lists the missing selection ids in `fields`."""
    result = await submission.submit_selections(context, body)
    return await context.build_response(SubmittedSelections, result)


@router.post("/selections/{selection_id}/unlock")
async def unlock_selection(context: StaffWrite, selection_id: UUID, body: SelectionUnlock) -> SelectionRecord:
    selection = await service.unlock_selection(context, selection_id, body.reason)
    return await context.build_response(SelectionRecord, selection)
