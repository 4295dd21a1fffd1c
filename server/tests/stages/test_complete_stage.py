from tests.jobs.support import get_job_status, list_events
from tests.support.responses import get_error


async def complete_stage(client, stage, **body):
    return await client.post(f"/stages/{stage.id}/complete", json=body)


async def test_unticked_item_blocks_completion(supervisor_client, stage):
    await supervisor_client.put(f"/stages/{stage.id}/checklist/{stage.checklist[0].id}", json={"done": True})

    response = await complete_stage(supervisor_client, stage)

    assert get_error(response) == (422, "checklist_incomplete")


async def test_customer_sees_completion(supervisor_client, customer_client, ticked_stage):
    await complete_stage(supervisor_client, ticked_stage)

    [stage] = (await customer_client.get("/portal")).json()["portalJobStage"]
    assert (stage["state"], stage["actualEnd"]) == ("complete", "2027-03-01")


async def test_friday_completion_synced_on_monday_is_dated_friday(supervisor_client, ticked_stage):
    response = await complete_stage(supervisor_client, ticked_stage, occurredAt="2027-02-26T08:00:00+11:00")

    assert (response.json()["actualStart"], response.json()["actualEnd"]) == ("2027-02-22", "2027-02-26")


async def test_future_completion_is_capped_at_server_time(supervisor_client, ticked_stage):
    response = await complete_stage(supervisor_client, ticked_stage, occurredAt="2027-03-05T08:00:00+11:00")

    assert response.json()["actualEnd"] == "2027-03-01"


async def test_stage_without_checklist_starts_and_ends_on_completion(factory, supervisor_client, job):
    stage = await factory.create_stage(job, checklist=[])

    response = await complete_stage(supervisor_client, stage)

    assert (response.json()["actualStart"], response.json()["actualEnd"]) == ("2027-03-01", "2027-03-01")


async def test_repeated_completion_keeps_first_date(clock, admin_client, completed_stage):
    clock.advance_time(days=2)

    response = await complete_stage(admin_client, completed_stage)

    assert response.json()["actualEnd"] == "2027-03-01"


async def test_repeated_completion_records_one_event(admin_client, completed_stage):
    await complete_stage(admin_client, completed_stage)

    assert len(await list_events(admin_client, "stage_completed")) == 1


async def test_job_stays_in_construction_while_stage_remains(factory, supervisor_client, job, ticked_stage):
    await factory.create_stage(job, name="Frame", order=1)

    await complete_stage(supervisor_client, ticked_stage)

    assert await get_job_status(supervisor_client, job) == "construction"
    assert await list_events(supervisor_client, "handover_ready") == []


async def test_last_completion_moves_job_to_handover(supervisor_client, job, ticked_stage):
    await complete_stage(supervisor_client, ticked_stage)

    assert await get_job_status(supervisor_client, job) == "handover"
    assert len(await list_events(supervisor_client, "handover_ready")) == 1


async def test_customer_cannot_complete_stage(customer_client, ticked_stage):
    response = await complete_stage(customer_client, ticked_stage)

    assert response.status_code == 403
