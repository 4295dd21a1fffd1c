from datetime import date

from ridgecap.jobs.models import JobStatus
from ridgecap.maintenance.models import Comment
from tests.permissions.entry import Entry
from tests.permissions.table import CREATE_REQUESTS, READ_REQUESTS, UPDATE_REQUESTS

ENTRIES = [
    Entry("GET /maintenance-requests", READ_REQUESTS, params={"jobId": "{request.job_id}"}),
    Entry("GET /maintenance-requests/{request.id}", READ_REQUESTS),
    Entry(
        "POST /maintenance-requests",
        CREATE_REQUESTS,
        json={"jobId": "{maintenance_job.id}", "title": "Tap drips", "photoPaths": ["{upload.path}"]},
    ),
    Entry("PATCH /maintenance-requests/{request.id}", UPDATE_REQUESTS, json={"assigneeId": "{sales.id}"}),
    Entry("GET /comments", READ_REQUESTS, params={"requestId": "{comment.request_id}"}),
    Entry("GET /comments/{comment.id}", READ_REQUESTS),
    Entry("POST /comments", CREATE_REQUESTS, json={"requestId": "{request.id}", "text": "Booked"}),
]


async def create_maintenance_job(factory, sales, customer):
    dates = {"handover_date": date(2027, 2, 20), "maintenance_ends_on": date(2028, 2, 20)}
    return await factory.create_job(sales, customer, status=JobStatus.MAINTENANCE, **dates)


async def create_request(factory, maintenance_job, request_photo):
    return await factory.create_request(maintenance_job, photo_paths=[request_photo.path])


async def create_comment(factory, request):
    return await factory.insert_row(
        Comment,
        {},
        company_id=request.company_id,
        request_id=request.id,
        author_id=request.raised_by,
        text="Still dripping",
        created_at=factory.now,
    )
