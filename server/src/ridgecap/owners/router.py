from uuid import UUID

from fastapi import APIRouter

from ridgecap.leads.records import LeadRecord
from ridgecap.owners import service
from ridgecap.owners.schemas import JointOwnerCreate
from ridgecap.transactions.dependencies import SalesWrite

router = APIRouter(tags=["owners"])


@router.post("/leads/{lead_id}/owners")
async def add_joint_owner(context: SalesWrite, lead_id: UUID, body: JointOwnerCreate) -> LeadRecord:
    """Give a second customer the lead's quotes and job. The invite waits until a quote has been sent."""
    return await context.build_response(LeadRecord, await service.add_joint_owner(context, lead_id, body))


@router.delete("/leads/{lead_id}/owners/{member_id}", status_code=204)
async def remove_owner(context: SalesWrite, lead_id: UUID, member_id: UUID) -> None:
    """Remove either of two owners. The other becomes `customerMemberId`, and the lead's contact."""
    await service.remove_owner(context, lead_id, member_id)
