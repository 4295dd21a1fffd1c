from ridgecap.checklists.models import ChecklistItem
from ridgecap.stages.models import StageState
from tests.permissions.entry import Entry
from tests.permissions.table import READ_JOBS, WRITE_JOBS

ENTRIES = [
    Entry("GET /stages", READ_JOBS, params={"jobId": "{stage.job_id}"}),
    Entry("GET /stages/{stage.id}", READ_JOBS),
    Entry("PATCH /stages/{stage.id}", WRITE_JOBS, json={"plannedStart": "2027-03-08"}),
    Entry("PUT /stages/{stage.id}/checklist/{stage.checklist[0].id}", WRITE_JOBS, json={"done": True}),
    Entry("POST /stages/{stage.id}/checklist", WRITE_JOBS, json={"text": "Pool fence"}),
    # `hex` excludes the item from the foreign id cases: deleting an unknown item succeeds.
    Entry("DELETE /stages/{extended_stage.id}/checklist/{extended_stage.checklist[0].id.hex}", WRITE_JOBS),
    Entry("POST /stages/{completable_stage.id}/complete", WRITE_JOBS),
    Entry("POST /stages/{complete_stage.id}/reopen", WRITE_JOBS, json={"reason": "Failed inspection"}),
]


async def create_stage(factory, job):
    return await factory.create_stage(job, order=2)


async def create_completable_stage(factory, job):
    return await factory.create_stage(job, order=1, state=StageState.IN_PROGRESS, checklist=[])


async def create_complete_stage(factory, job):
    return await factory.create_stage(job, order=0, state=StageState.COMPLETE, checklist=[])


async def create_extended_stage(factory, job):
    return await factory.create_stage(
        job, order=3, checklist=[ChecklistItem(text="Pool fence", added_by=job.sold_by)]
    )
