from tests.messages.support import insert_message
from tests.permissions.entry import Entry
from tests.permissions.table import CREATE_REQUESTS, READ_REQUESTS

ENTRIES = [
    Entry("GET /messages", READ_REQUESTS, params={"jobId": "{message.job_id}"}),
    Entry("POST /messages", CREATE_REQUESTS, json={"jobId": "{job.id}", "photoPaths": ["{upload.path}"]}),
    Entry("POST /messages/{message.id}/read", READ_REQUESTS),
]


async def create_message(factory, job, supervisor):
    return await insert_message(factory, job, supervisor)
