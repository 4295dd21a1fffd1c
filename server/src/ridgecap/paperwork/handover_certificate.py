"""The content of a signed handover's certificate."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from obstore.store import ObjectStore

from ridgecap.checklists.models import ChecklistItem
from ridgecap.common.errors import RuleError
from ridgecap.files.schemas import ImageSize
from ridgecap.handover.defects import select_defects
from ridgecap.handover.models import Defect
from ridgecap.handover.service import get_handover
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.jobs.service import get_job
from ridgecap.paperwork.job_heading import JobHeading, build_job_heading
from ridgecap.pdf.formatting import format_date, format_instant
from ridgecap.pdf.letterhead import read_image
from ridgecap.transactions.context import Context


@dataclass(frozen=True)
class ChecklistRow:
    text: str
    done_on: str | None
    not_applicable_reason: str | None


@dataclass(frozen=True)
class DefectRow:
    area: str
    description: str
    is_fixed: bool
    # True if it became a maintenance request, which it does only when open after the signature.
    was_outstanding: bool
    is_recorded_after_signing: bool


@dataclass(frozen=True)
class HandoverCertificate:
    heading: JobHeading
    filename: str
    handover_date: str
    maintenance_ends_on: str
    checklist: list[ChecklistRow]
    defects: list[DefectRow]
    signer_name: str | None
    signed_at: str
    signature: bytes | None


async def build_handover_certificate(
    context: Context, object_store: ObjectStore, handover_id: UUID
) -> HandoverCertificate:
    handover = await get_handover(context, handover_id)
    job = await get_job(context, handover.job_id)
    if not (handover.signed_at and handover.signature_path and job.handover_date and job.maintenance_ends_on):
        raise RuleError("handover_not_signed", f"handover {handover.id} has no signature")
    heading = await build_job_heading(context, object_store, job)
    defects = await context.session.scalars(select_defects(context, JobOwnedQuery(job_id=job.id)))
    return HandoverCertificate(
        heading=heading,
        filename=f"{heading.job_number}-handover-certificate.pdf",
        handover_date=format_date(job.handover_date),
        maintenance_ends_on=format_date(job.maintenance_ends_on),
        checklist=[build_checklist_row(context, item) for item in handover.checklist],
        defects=[build_defect_row(defect, handover.signed_at) for defect in defects],
        signer_name=handover.signer_name,
        signed_at=format_instant(handover.signed_at, context.company.timezone),
        signature=await read_image(context, object_store, handover.signature_path, ImageSize.FULL),
    )


def build_checklist_row(context: Context, item: ChecklistItem) -> ChecklistRow:
    return ChecklistRow(
        text=item.text,
        not_applicable_reason=item.not_applicable_reason,
        done_on=format_date(context.company.to_business_date(item.done_at)) if item.done_at else None,
    )


def build_defect_row(defect: Defect, signed_at: datetime) -> DefectRow:
    return DefectRow(
        area=defect.area,
        description=defect.description,
        is_fixed=defect.fixed,
        was_outstanding=defect.request_id is not None,
        is_recorded_after_signing=defect.created_at > signed_at,
    )
