from tests.permissions.entry import STAFF_ONLY_TEXT, Entry
from tests.permissions.table import READ_NOTES, WRITE_NOTES

COORDINATES = {"lat": -37.813611, "lng": 144.963056}

ENTRIES = [
    Entry("GET /notes", READ_NOTES, params={"jobId": "{job.id}", "stageId": "{shared_note.stage_id}"}),
    Entry("GET /notes/{shared_note.id}", READ_NOTES),
    Entry(
        "POST /notes",
        WRITE_NOTES,
        json={"jobId": "{job.id}", "stageId": "{stage.id}", "photoPaths": ["{upload.path}"]},
    ),
    Entry("PATCH /notes/{own_note.id}", WRITE_NOTES, json={"text": "Frame is up"}),
    Entry("DELETE /notes/{own_note.id}", WRITE_NOTES),
]

HIDDEN_FROM_CUSTOMER = ["GET /notes/{private_note.id}"]


async def create_shared_note(factory, job, stage, admin, shared_photo):
    fields = {"stage_id": stage.id, "photo_paths": [shared_photo.path], **COORDINATES}
    return await factory.create_note(job, admin, shared_with_customer=True, **fields)


async def create_private_note(factory, job, stage, admin, private_photo):
    fields = {"stage_id": stage.id, "photo_paths": [private_photo.path], **COORDINATES}
    return await factory.create_note(job, admin, text=STAFF_ONLY_TEXT, **fields)


async def create_own_note(factory, job, caller):
    return await factory.create_note(job, caller, text=STAFF_ONLY_TEXT)
