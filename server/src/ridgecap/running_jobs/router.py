from uuid import UUID

from fastapi import APIRouter

from ridgecap.claims.records import ClaimRecord
from ridgecap.jobs.records import JobRecord
from ridgecap.running_jobs import correction, creation, invitation
from ridgecap.running_jobs.schemas import OpeningBalanceUpdate, RunningJobCreate
from ridgecap.transactions.dependencies import AdminWrite

router = APIRouter(tags=["running jobs"])


@router.post("/running-jobs", status_code=201)
async def create_running_job(context: AdminWrite, body: RunningJobCreate) -> JobRecord:
    """Add a home that is already under way, with its won lead, accepted quote and opening balance."""
    return await context.build_response(JobRecord, await creation.create_running_job(context, body))


@router.patch("/jobs/{job_id}/opening-balance")
async def correct_opening_balance(
    context: AdminWrite, job_id: UUID, body: OpeningBalanceUpdate
) -> ClaimRecord:
    claim = await correction.correct_opening_balance(context, job_id, body)
    return await context.build_response(ClaimRecord, claim)


@router.post("/jobs/{job_id}/portal-invite")
async def invite_to_portal(context: AdminWrite, job_id: UUID) -> JobRecord:
    """Invite the job's customers, and start e-mailing them about it."""
    return await context.build_response(JobRecord, await invitation.invite_to_portal(context, job_id))
