import pytest

from ridgecap.events.models import Event, EventAudience, EventDetails, EventKind
from tests.support.responses import get_error, list_ids


async def create_event(factory, job, **overrides):
    return await factory.insert_row(
        Event,
        overrides,
        company_id=job.company_id,
        kind=EventKind.JOB_CREATED,
        audience=EventAudience.EVERYONE,
        job_id=job.id,
        subject_type=job.record_type,
        subject_id=job.id,
        subject_name=job.address,
        details=EventDetails(),
        occurred_at=factory.now,
        created_at=factory.now,
    )


@pytest.fixture
async def event(factory, job):
    return await create_event(factory, job)


async def test_events_are_listed_newest_first(sales_client, factory, clock, job, event):
    clock.advance_time(minutes=1)
    newer_event = await create_event(factory, job)

    response = await sales_client.get("/events")

    assert list_ids(response.json()["items"]) == [str(newer_event.id), str(event.id)]


async def test_events_are_filtered_by_job(sales_client, factory, sales, customer, event):
    await create_event(factory, await factory.create_job(sales, customer))

    response = await sales_client.get("/events", params={"jobId": str(event.job_id)})

    assert list_ids(response.json()["items"]) == [str(event.id)]


async def test_customer_reads_an_event_of_their_job(customer_client, event):
    assert (await customer_client.get(f"/events/{event.id}")).json()["kind"] == "job_created"


async def test_customer_does_not_list_staff_events(customer_client, factory, job):
    await create_event(factory, job, audience=EventAudience.STAFF)

    assert (await customer_client.get("/events")).json()["items"] == []


async def test_another_customer_cannot_read_the_event(other_customer_client, event):
    assert get_error(await other_customer_client.get(f"/events/{event.id}")) == (404, "not_found")


async def test_another_company_cannot_read_the_event(other_company_client, event):
    assert get_error(await other_company_client.get(f"/events/{event.id}")) == (404, "not_found")
