from uuid import uuid4

import pytest

from ridgecap.stages.models import StageState
from tests.jobs.support import get_job_status, list_events, start_maintenance
from tests.support.responses import get_error


async def create_note(client, job, headers=None, **overrides):
    body = {"jobId": str(job.id), "text": "Slab is down"} | overrides
    return await client.post("/notes", json=body, headers=headers)


async def test_caller_is_author(sales_client, sales, job):
    response = await create_note(sales_client, job)

    assert (response.status_code, response.json()["authorId"]) == (201, str(sales.id))


async def test_note_is_private_by_default(supervisor_client, job):
    response = await create_note(supervisor_client, job)

    assert response.json()["sharedWithCustomer"] is False


async def test_note_saves_without_coordinates(supervisor_client, job):
    response = await create_note(supervisor_client, job)

    assert (response.json()["lat"], response.json()["lng"]) == (None, None)


async def test_note_keeps_coordinates(supervisor_client, job):
    response = await create_note(supervisor_client, job, lat=0, lng=144.963058)

    assert (response.json()["lat"], response.json()["lng"]) == (0, 144.963058)


@pytest.mark.parametrize(
    ("lat", "lng", "expected_field"),
    [(91, 0, "lat"), (0, -181, "lng"), ("NaN", 0, "lat"), (-37.8, None, "lng")],
)
async def test_invalid_coordinates_are_refused(supervisor_client, job, lat, lng, expected_field):
    response = await create_note(supervisor_client, job, lat=lat, lng=lng)

    assert list(response.json()["fields"]) == [expected_field]


async def test_note_is_dated_when_it_occurred(supervisor_client, job):
    response = await create_note(supervisor_client, job, occurredAt="2027-02-26T04:00:00Z")

    assert response.json()["createdAt"] == "2027-02-26T04:00:00.000000Z"


async def test_future_note_is_capped_at_server_time(supervisor_client, job):
    response = await create_note(supervisor_client, job, occurredAt="2027-03-05T04:00:00Z")

    assert response.json()["createdAt"] == "2027-03-01T00:00:00.000000Z"


async def test_offset_beyond_the_postgresql_range_is_stored_in_utc(supervisor_client, job):
    response = await create_note(supervisor_client, job, occurredAt="2027-02-26T23:59:00+23:59")

    assert response.json()["createdAt"] == "2027-02-26T00:00:00.000000Z"


async def test_note_requires_text_or_photo(supervisor_client, job):
    response = await create_note(supervisor_client, job, text=" ")

    assert get_error(response) == (422, "note_empty")


async def test_photo_without_text_is_accepted(factory, supervisor, supervisor_client, job):
    photo = await factory.create_file(supervisor)

    response = await create_note(supervisor_client, job, text="", photoPaths=[photo.path])

    assert response.json()["photoPaths"] == [photo.path]


async def test_more_than_20_photos_are_refused(supervisor_client, job):
    response = await create_note(supervisor_client, job, photoPaths=[f"/files/{uuid4()}" for _ in range(21)])

    assert response.json()["fields"] == {"photoPaths": "too_long"}


async def test_upload_of_another_member_cannot_be_attached(factory, admin, supervisor_client, job):
    photo = await factory.create_file(admin)

    response = await create_note(supervisor_client, job, photoPaths=[photo.path])

    assert response.status_code == 404


async def test_two_retries_create_one_note(factory, supervisor, supervisor_client, job):
    photo = await factory.create_file(supervisor)

    for _ in range(3):
        await create_note(supervisor_client, job, headers={"Idempotency-Key": "a"}, photoPaths=[photo.path])

    notes = (await supervisor_client.get("/notes")).json()["items"]
    assert [note["photoPaths"] for note in notes] == [[photo.path]]


async def test_note_starts_its_stage(factory, supervisor_client, job):
    stage = await factory.create_stage(job)

    await create_note(supervisor_client, job, stageId=str(stage.id), occurredAt="2027-02-26T04:00:00Z")

    record = (await supervisor_client.get(f"/stages/{stage.id}")).json()
    assert (record["state"], record["actualStart"]) == ("in_progress", "2027-02-26")


async def test_note_on_first_stage_moves_job_to_construction(factory, supervisor_client, job):
    stage = await factory.create_stage(job)

    await create_note(supervisor_client, job, stageId=str(stage.id))

    assert await get_job_status(supervisor_client, job) == "construction"


async def test_note_is_accepted_on_closed_job(factory, clock, supervisor_client, job):
    stage = await factory.create_stage(job, state=StageState.COMPLETE)
    await start_maintenance(factory, job)
    clock.set_time("2028-02-21T00:00+11:00")

    response = await create_note(supervisor_client, job, stageId=str(stage.id))

    assert response.status_code == 201


async def test_stage_of_another_job_is_not_found(factory, sales, customer, supervisor_client, job):
    other_stage = await factory.create_stage(await factory.create_job(sales, customer))

    response = await create_note(supervisor_client, job, stageId=str(other_stage.id))

    assert response.status_code == 404


async def test_shared_note_records_event(factory, supervisor, supervisor_client, job):
    stage = await factory.create_stage(job)
    photo = await factory.create_file(supervisor)

    await create_note(
        supervisor_client, job, stageId=str(stage.id), photoPaths=[photo.path], sharedWithCustomer=True
    )

    [event] = await list_events(supervisor_client, "note_shared")
    assert (event["subjectName"], event["details"]["photoCount"]) == ("Base", 1)


async def test_private_note_records_no_event(supervisor_client, job):
    await create_note(supervisor_client, job)

    assert await list_events(supervisor_client, "note_shared") == []


async def test_customer_cannot_create_note(customer_client, job):
    response = await create_note(customer_client, job)

    assert response.status_code == 403


async def test_other_company_cannot_create_note(other_company_client, job):
    response = await create_note(other_company_client, job)

    assert response.status_code == 404
