from ridgecap.checklists.models import ChecklistItem
from ridgecap.handover.models import Defect
from ridgecap.jobs.models import JobStatus
from tests.permissions.entry import Entry
from tests.permissions.table import READ_JOBS, SIGN_HANDOVER, WRITE_JOBS

ENTRIES = [
    Entry("GET /handovers", READ_JOBS, params={"jobId": "{handover.job_id}"}),
    Entry("GET /handovers/{handover.id}", READ_JOBS),
    Entry(
        "PUT /handovers/{handover.id}/checklist/{handover.checklist[0].id}", WRITE_JOBS, json={"done": True}
    ),
    Entry("POST /handovers/{handover.id}/checklist", WRITE_JOBS, json={"text": "Pool fence"}),
    # `hex` excludes the item from the foreign id cases: deleting an unknown item succeeds.
    Entry(
        "DELETE /handovers/{extended_handover.id}/checklist/{extended_handover.checklist[0].id.hex}",
        WRITE_JOBS,
    ),
    Entry(
        "POST /handover/sign",
        SIGN_HANDOVER,
        json={"jobId": "{ready_handover.job_id}", "signerName": "Amara", "signaturePath": "{upload.path}"},
    ),
    Entry("GET /defects", READ_JOBS, params={"jobId": "{defect.job_id}"}),
    Entry("GET /defects/{defect.id}", READ_JOBS),
    Entry(
        "POST /defects",
        WRITE_JOBS,
        json={"jobId": "{job.id}", "description": "Chipped tile", "photoPaths": ["{upload.path}"]},
    ),
    Entry("PATCH /defects/{defect.id}", WRITE_JOBS, json={"photoPaths": ["{upload.path}"]}),
    Entry("DELETE /defects/{defect.id}", WRITE_JOBS),
]


async def create_handover(factory, job):
    return await factory.create_handover(job)


async def create_ready_handover(factory, sales, customer):
    job = await factory.create_job(sales, customer, status=JobStatus.HANDOVER)
    return await factory.create_handover(job, checklist=[])


async def create_extended_handover(factory, sales, customer):
    job = await factory.create_job(sales, customer)
    return await factory.create_handover(job, checklist=[ChecklistItem(text="Pool key", added_by=sales.id)])


async def create_defect(factory, job, defect_photo):
    return await factory.insert_row(
        Defect,
        {},
        company_id=job.company_id,
        job_id=job.id,
        description="Chipped tile",
        area="Kitchen",
        photo_paths=[defect_photo.path],
        created_by=defect_photo.uploader_id,
        created_at=factory.now,
    )
