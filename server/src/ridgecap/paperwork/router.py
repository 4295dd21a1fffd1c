from dataclasses import asdict
from uuid import UUID

from fastapi import APIRouter, Response

from ridgecap.accounts.access_tokens import Claims
from ridgecap.members.models import ALL_ROLES
from ridgecap.paperwork.colour_schedule import build_colour_schedule
from ridgecap.paperwork.handover_certificate import build_handover_certificate
from ridgecap.pdf.rendering import PDF_RESPONSES, create_pdf_response, render_pdf
from ridgecap.resources import AppResources
from ridgecap.transactions.authorization import open_read_context

router = APIRouter(tags=["paperwork"])


@router.get("/jobs/{job_id}/colour-schedule", response_class=Response, responses=PDF_RESPONSES)
async def get_colour_schedule_pdf(resources: AppResources, claims: Claims, job_id: UUID) -> Response:
    # A context dependency would hold its database connection during rendering.
    async with open_read_context(resources, claims, ALL_ROLES, is_snapshot=True) as context:
        schedule = await build_colour_schedule(context, resources.object_store, job_id)
    content = await render_pdf("colour_schedule.typ", asdict(schedule))
    return create_pdf_response(content, filename=schedule.filename)


@router.get("/handovers/{handover_id}/certificate", response_class=Response, responses=PDF_RESPONSES)
async def get_handover_certificate_pdf(
    resources: AppResources, claims: Claims, handover_id: UUID
) -> Response:
    """Only a signed handover has a certificate."""
    async with open_read_context(resources, claims, ALL_ROLES, is_snapshot=True) as context:
        certificate = await build_handover_certificate(context, resources.object_store, handover_id)
    content = await render_pdf("handover_certificate.typ", asdict(certificate))
    return create_pdf_response(content, filename=certificate.filename)
