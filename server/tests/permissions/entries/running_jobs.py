from ridgecap.running_jobs import creation
from ridgecap.running_jobs.schemas import RunningJobCreate
from tests.claims.support import open_context
from tests.permissions.entry import Entry
from tests.permissions.table import WRITE_CLAIMS, WRITE_SETTINGS

JOB_FIELDS = {
    "name": "Ruth Okafor",
    "email": "ruth.okafor@example.com",
    "address": "3 Grevillea Way",
    "contractPrice": "1000.00",
    "contractDate": "2026-09-14",
    "completedTemplateIds": [],
    "areColoursChosen": True,
    "billedAmount": "300.00",
    "paidAmount": "300.00",
}

ENTRIES = [
    Entry(
        "POST /running-jobs",
        WRITE_CLAIMS,
        json=JOB_FIELDS
        | {"supervisorId": "{supervisor.id}", "completedTemplateIds": ["{stage_template.id}"]},
    ),
    Entry(
        "PATCH /jobs/{running_job.id}/opening-balance",
        WRITE_CLAIMS,
        json={"paidAmount": "200.00", "stageIds": ["{running_job_stage.id}"]},
    ),
    Entry("POST /jobs/{running_job.id}/portal-invite", WRITE_SETTINGS),
]


async def create_running_job(resources, admin, customer, stage_template):
    body = RunningJobCreate(**JOB_FIELDS | {"email": customer.email})
    async with open_context(resources, admin) as context:
        return await creation.create_running_job(context, body)


async def create_running_job_stage(factory, running_job):
    return await factory.create_stage(running_job, order=99)
