from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ridgecap.common.pagination import Page
from ridgecap.jobs import conversion, service
from ridgecap.jobs.records import JobRecord, PortalJob
from ridgecap.jobs.schemas import JobQuery, JobUpdate, LeadConvert
from ridgecap.transactions.dependencies import MemberRead, SalesWrite, SiteWrite

router = APIRouter(tags=["jobs"])


@router.post("/leads/{lead_id}/convert", status_code=201)
async def convert_lead(context: SalesWrite, lead_id: UUID, body: LeadConvert) -> JobRecord:
    return await context.build_response(JobRecord, await conversion.convert_lead(context, lead_id, body))


@router.get("/jobs")
async def list_jobs(
    context: MemberRead, query: Annotated[JobQuery, Query()]
) -> Page[JobRecord] | Page[PortalJob]:
    jobs = service.select_jobs(context, query)
    if context.actor.is_customer:
        return await context.fetch_page(Page[PortalJob], jobs, query)
    return await context.fetch_page(Page[JobRecord], jobs, query)


@router.get("/jobs/{job_id}")
async def get_job(context: MemberRead, job_id: UUID) -> JobRecord | PortalJob:
    job = await service.get_job(context, job_id)
    return context.serialize(PortalJob if context.actor.is_customer else JobRecord, job)


@router.patch("/jobs/{job_id}")
async def update_job(context: SiteWrite, job_id: UUID, body: JobUpdate) -> JobRecord:
    return await context.build_response(JobRecord, await service.update_job(context, job_id, body))
