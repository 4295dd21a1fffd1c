from dataclasses import asdict
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from ridgecap.accounts.access_tokens import Claims as TokenClaims
from ridgecap.claims import billing_settings, schedules, service
from ridgecap.claims.accounting import build_accounting_csv
from ridgecap.claims.document import build_invoice_document
from ridgecap.claims.job_account import build_statement
from ridgecap.claims.models import ClaimSchedule
from ridgecap.claims.records import BillingSettingsRecord, ClaimRecord, ClaimScheduleRecord, JobStatement
from ridgecap.claims.schemas import (
    AccountingQuery,
    AdjustmentCreate,
    BillingSettingsUpdate,
    ClaimIssue,
    ClaimVoid,
    ScheduleUpdate,
)
from ridgecap.claims.visibility import select_visible_schedules
from ridgecap.common.pagination import Page, PageQuery
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.members.models import ALL_ROLES
from ridgecap.pdf.rendering import PDF_RESPONSES, create_pdf_response, render_pdf
from ridgecap.resources import AppResources
from ridgecap.transactions.authorization import open_read_context
from ridgecap.transactions.dependencies import (
    AdminWrite,
    MemberRead,
    MemberSnapshot,
    StaffRead,
    StaffSnapshot,
)

router = APIRouter(tags=["claims"])


@router.get("/billing-settings")
async def get_billing_settings(context: StaffRead) -> BillingSettingsRecord:
    return context.serialize(BillingSettingsRecord, await billing_settings.get_billing_settings(context))


@router.patch("/billing-settings")
async def update_billing_settings(context: AdminWrite, body: BillingSettingsUpdate) -> BillingSettingsRecord:
    settings = await billing_settings.update_billing_settings(context, body)
    return await context.build_response(BillingSettingsRecord, settings)


@router.put("/billing-settings/schedule")
async def update_company_schedule(context: AdminWrite, body: ScheduleUpdate) -> BillingSettingsRecord:
    """Replace the claim schedule that conversion copies to a new job."""
    settings = await billing_settings.update_company_schedule(context, body)
    return await context.build_response(BillingSettingsRecord, settings)


@router.get("/claim-schedules")
async def list_claim_schedules(
    context: MemberRead, query: Annotated[PageQuery, Query()]
) -> Page[ClaimScheduleRecord]:
    schedule_query = select_visible_schedules(context.actor).order_by(ClaimSchedule.id)
    return await context.fetch_page(Page[ClaimScheduleRecord], schedule_query, query)


@router.get("/claim-schedules/{job_id}")
async def get_claim_schedule(context: MemberRead, job_id: UUID) -> ClaimScheduleRecord:
    return context.serialize(ClaimScheduleRecord, await schedules.get_schedule(context, job_id))


@router.put("/claim-schedules/{job_id}")
async def update_claim_schedule(
    context: AdminWrite, job_id: UUID, body: ScheduleUpdate
) -> ClaimScheduleRecord:
    schedule = await schedules.update_schedule(context, job_id, body)
    return await context.build_response(ClaimScheduleRecord, schedule)


@router.get("/claims")
async def list_claims(context: MemberRead, query: Annotated[JobOwnedQuery, Query()]) -> Page[ClaimRecord]:
    return await context.fetch_page(Page[ClaimRecord], service.select_claims(context, query), query)


@router.get("/claims/{claim_id}")
async def get_claim(context: MemberRead, claim_id: UUID) -> ClaimRecord:
    return context.serialize(ClaimRecord, await service.get_claim(context, claim_id))


@router.get("/claims/{claim_id}/pdf", response_class=Response, responses=PDF_RESPONSES)
async def get_claim_pdf(resources: AppResources, token_claims: TokenClaims, claim_id: UUID) -> Response:
    """A draft or an opening balance has no PDF."""
    # A context dependency would hold its database connection during rendering.
    async with open_read_context(resources, token_claims, ALL_ROLES) as context:
        document = await build_invoice_document(context, resources.object_store, claim_id)
    content = await render_pdf("invoice.typ", asdict(document))
    return create_pdf_response(content, filename=f"{document.reference}.pdf")


@router.post("/claims/{claim_id}/issue")
async def issue_claim(context: AdminWrite, claim_id: UUID, body: ClaimIssue) -> ClaimRecord:
    return await context.build_response(ClaimRecord, await service.issue_claim(context, claim_id, body))


@router.post("/claims/{claim_id}/void")
async def void_claim(context: AdminWrite, claim_id: UUID, body: ClaimVoid) -> ClaimRecord:
    return await context.build_response(ClaimRecord, await service.void_claim(context, claim_id, body))


@router.post("/jobs/{job_id}/adjustments", status_code=201)
async def issue_adjustment(context: AdminWrite, job_id: UUID, body: AdjustmentCreate) -> ClaimRecord:
    """Issue an invoice or credit note for whatever is unbilled after the last instalment."""
    return await context.build_response(ClaimRecord, await service.issue_adjustment(context, job_id, body))


@router.get("/jobs/{job_id}/statement")
async def get_job_statement(context: MemberSnapshot, job_id: UUID) -> JobStatement:
    return await build_statement(context, job_id)


@router.get("/accounting.csv", response_class=Response, responses={200: {"content": {"text/csv": {}}}})
async def get_accounting_csv(context: StaffSnapshot, query: Annotated[AccountingQuery, Query()]) -> Response:
    """Return the company's invoices, credit notes, voids, payments and refunds in date order."""
    headers = {"Content-Disposition": 'attachment; filename="accounting.csv"', "Cache-Control": "no-store"}
    return Response(await build_accounting_csv(context, query), media_type="text/csv", headers=headers)
