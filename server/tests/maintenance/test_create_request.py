from uuid import uuid4

from tests.jobs.support import list_events
from tests.support.responses import get_error


async def create_request(client, job, **overrides):
    body = {"jobId": str(job.id), "title": "Tap drips", "description": "Since Monday", "area": "Kitchen"}
    return await client.post("/maintenance-requests", json=body | overrides)


async def test_customer_raises_open_request(customer_client, customer, maintenance_job):
    request = (await create_request(customer_client, maintenance_job)).json()

    assert (request["status"], request["priority"], request["raisedBy"]) == (
        "open",
        "normal",
        str(customer.id),
    )


async def test_staff_member_raises_urgent_request(sales_client, maintenance_job):
    response = await create_request(sales_client, maintenance_job, priority="urgent")

    assert (response.status_code, response.json()["priority"]) == (201, "urgent")


async def test_new_request_records_event(customer_client, admin_client, maintenance_job):
    await create_request(customer_client, maintenance_job)

    [event] = await list_events(admin_client, "request_raised")
    assert event["subjectName"] == "Tap drips"


async def test_request_before_handover_is_refused(customer_client, job):
    response = await create_request(customer_client, job)

    assert get_error(response) == (422, "maintenance_not_started")


async def test_request_on_last_day_is_accepted(clock, customer_client, maintenance_job):
    clock.set_time("2028-02-20T23:59+11:00")

    response = await create_request(customer_client, maintenance_job)

    assert response.status_code == 201


async def test_request_after_last_day_is_refused(clock, customer_client, maintenance_job):
    clock.set_time("2028-02-21T00:00+11:00")

    response = await create_request(customer_client, maintenance_job)

    assert get_error(response) == (422, "maintenance_ended")
    assert response.json()["message"].startswith("Maintenance period has ended")


async def test_title_is_required(customer_client, maintenance_job):
    response = await create_request(customer_client, maintenance_job, title=" ")

    assert response.json()["fields"] == {"title": "string_too_short"}


async def test_six_photos_are_accepted(factory, customer, customer_client, maintenance_job):
    photo_paths = [(await factory.create_file(customer)).path for _ in range(6)]

    response = await create_request(customer_client, maintenance_job, photoPaths=photo_paths)

    assert response.json()["photoPaths"] == photo_paths


async def test_seven_photos_are_refused(customer_client, maintenance_job):
    photo_paths = [f"/files/{uuid4()}" for _ in range(7)]

    response = await create_request(customer_client, maintenance_job, photoPaths=photo_paths)

    assert response.json()["fields"] == {"photoPaths": "too_long"}


async def test_upload_of_another_member_cannot_be_attached(factory, admin, customer_client, maintenance_job):
    photo = await factory.create_file(admin)

    response = await create_request(customer_client, maintenance_job, photoPaths=[photo.path])

    assert response.status_code == 404


async def test_other_customer_cannot_raise_request(other_customer_client, maintenance_job):
    response = await create_request(other_customer_client, maintenance_job)

    assert response.status_code == 404
