import json
from dataclasses import dataclass
from pathlib import Path

import typst

from dev.server.seed.context import ApiClient, JsonObject, SeedContext, SeededJob
from dev.server.seed.timeline import Process
from ridgecap.documents.models import DocumentCategory
from ridgecap.pdf.formatting import format_date
from ridgecap.pdf.rendering import FONT_DIRECTORY

DRAWING_DIRECTORY = Path(__file__).parent / "drawings"
REVISION_DELAY_DAYS = 12


@dataclass(frozen=True)
class NoticeSpec:
    title: str
    category: DocumentCategory
    is_shared: bool
    statement: str


CONTRACT = NoticeSpec(
    "Building contract",
    DocumentCategory.CONTRACT,
    is_shared=True,
    statement="The builder will complete the home in the accepted quote, to the plans and specifications.",
)
PERMIT = NoticeSpec(
    "Building permit",
    DocumentCategory.PERMITS,
    is_shared=True,
    statement="Inspections are required before footings, before the slab, at frame and on completion.",
)
SOIL_REPORT = NoticeSpec(
    "Soil report",
    DocumentCategory.OTHER,
    is_shared=False,
    statement="The site is Class M, moderately reactive clay. No fill was found in three bore holes.",
)
OCCUPANCY_PERMIT = NoticeSpec(
    "Certificate of occupancy",
    DocumentCategory.CERTIFICATES,
    is_shared=True,
    statement="The final inspection is approved, and the home is suitable for occupation.",
)


async def simulate_documents(context: SeedContext, job: SeededJob, address: str) -> Process:
    timeline = context.timeline
    admin = context.staff["admin"]
    company_name = (await admin.send_request("GET", "/company"))["name"]

    async def add_notice(spec: NoticeSpec) -> None:
        issue_date = format_date(timeline.get_time())
        details = {"Owner": job.customer_name, "Site": address, "Builder": company_name, "Issued": issue_date}
        content = render_drawing("notice.typ", title=spec.title, details=details, statement=spec.statement)
        await add_document(admin, job, content, spec.title, spec.category, is_shared=spec.is_shared)

    def render_plan(revision: int) -> bytes:
        return render_drawing("floor_plan.typ", company_name=company_name, address=address, revision=revision)

    await add_notice(CONTRACT)
    await add_notice(SOIL_REPORT)
    plan = await add_document(
        admin, job, render_plan(1), "Floor plan", DocumentCategory.PLANS, is_shared=True
    )

    revision_day = job.spec.contract_day + REVISION_DELAY_DAYS
    if revision_day < 0:
        yield timeline.to_time(revision_day, 14)
        body = {"documentId": plan["id"], "filePath": await admin.upload_document(render_plan(2))}
        await admin.send_request("POST", "/document-revisions", body)
        await add_notice(PERMIT)
    if job.spec.handover:
        yield timeline.to_time(job.spec.handover.day - 1, 14)
        await add_notice(OCCUPANCY_PERMIT)


def render_drawing(template_name: str, **data: object) -> bytes:
    return typst.compile(
        DRAWING_DIRECTORY / template_name,
        font_paths=[FONT_DIRECTORY],
        ignore_system_fonts=True,
        sys_inputs={"data": json.dumps(data)},
    )


async def add_document(
    client: ApiClient,
    job: SeededJob,
    content: bytes,
    title: str,
    category: DocumentCategory,
    *,
    is_shared: bool,
) -> JsonObject:
    body = {"jobId": job.id, "title": title, "category": category, "sharedWithCustomer": is_shared}
    return await client.send_request(
        "POST", "/documents", body | {"filePath": await client.upload_document(content)}
    )
