from datetime import date

from ridgecap.delays.models import Delay, DelayCause
from tests.permissions.entry import STAFF_ONLY_TEXT, Entry
from tests.permissions.table import READ_JOBS, WRITE_JOBS

ENTRIES = [
    Entry("GET /delays", READ_JOBS, params={"jobId": "{shared_delay.job_id}"}),
    Entry("GET /delays/{shared_delay.id}", READ_JOBS),
    Entry(
        "POST /delays",
        WRITE_JOBS,
        json={"stageId": "{stage.id}", "cause": "rain", "dayCount": 2, "occurredOn": "2027-03-01"},
    ),
    Entry("PATCH /delays/{private_delay.id}", WRITE_JOBS, json={"stageId": "{stage.id}"}),
    Entry("DELETE /delays/{private_delay.id}", WRITE_JOBS),
]

HIDDEN_FROM_CUSTOMER = ["GET /delays/{private_delay.id}"]


async def insert_delay(factory, stage, author, **fields):
    return await factory.insert_row(
        Delay,
        fields,
        company_id=stage.company_id,
        job_id=stage.job_id,
        stage_id=stage.id,
        author_id=author.id,
        cause=DelayCause.RAIN,
        day_count=1,
        occurred_on=date(2027, 3, 1),
        created_at=factory.now,
    )


async def create_shared_delay(factory, stage, admin):
    return await insert_delay(factory, stage, admin, note="Too wet to pour", shared_with_customer=True)


async def create_private_delay(factory, stage, admin):
    return await insert_delay(factory, stage, admin, note=STAFF_ONLY_TEXT, shared_with_customer=False)
