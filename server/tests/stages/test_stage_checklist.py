import asyncio
from uuid import uuid4

from tests.jobs.support import get_job_status, list_events
from tests.support.responses import get_error


async def set_item(client, stage, index=0, **overrides):
    url = f"/stages/{stage.id}/checklist/{stage.checklist[index].id}"
    return await client.put(url, json={"done": True} | overrides)


def list_done_values(stage_record):
    return [item["done"] for item in stage_record["checklist"]]


async def test_tick_sets_one_item(supervisor_client, stage):
    response = await set_item(supervisor_client, stage, index=1)

    assert list_done_values(response.json()) == [False, True]


async def test_tick_records_member_and_time(supervisor_client, supervisor, stage):
    response = await set_item(supervisor_client, stage, occurredAt="2027-02-26T08:00:00+11:00")

    item = response.json()["checklist"][0]
    assert (item["doneBy"], item["doneAt"]) == (str(supervisor.id), "2027-02-25T21:00:00.000000Z")


async def test_future_tick_is_capped_at_server_time(supervisor_client, stage):
    response = await set_item(supervisor_client, stage, occurredAt="2030-01-01T00:00:00Z")

    assert response.json()["checklist"][0]["doneAt"] == "2027-03-01T00:00:00.000000Z"


async def test_repeated_tick_keeps_first_member(supervisor_client, admin_client, supervisor, stage):
    await set_item(supervisor_client, stage)

    response = await set_item(admin_client, stage)

    assert response.json()["checklist"][0]["doneBy"] == str(supervisor.id)


async def test_untick_clears_member_and_time(supervisor_client, stage):
    await set_item(supervisor_client, stage)

    response = await set_item(supervisor_client, stage, done=False)

    item = response.json()["checklist"][0]
    assert (item["done"], item["doneBy"], item["doneAt"]) == (False, None, None)


async def test_concurrent_ticks_are_both_kept(supervisor_client, admin_client, stage):
    await asyncio.gather(set_item(supervisor_client, stage, index=0), set_item(admin_client, stage, index=1))

    response = await admin_client.get(f"/stages/{stage.id}")

    assert list_done_values(response.json()) == [True, True]


async def test_tick_on_started_stage_reaches_next_sync_page(supervisor_client, stage):
    await set_item(supervisor_client, stage, index=0)
    cursor = (await supervisor_client.get("/sync")).json()["cursor"]

    await set_item(supervisor_client, stage, index=1)

    [record] = (await supervisor_client.get("/sync", params={"cursor": cursor})).json()["records"]["jobStage"]
    assert list_done_values(record) == [True, True]


async def test_first_tick_starts_stage_on_its_business_date(supervisor_client, stage):
    response = await set_item(supervisor_client, stage, occurredAt="2027-02-25T21:00:00Z")

    assert (response.json()["state"], response.json()["actualStart"]) == ("in_progress", "2027-02-26")


async def test_earlier_tick_that_syncs_later_moves_actual_start(supervisor_client, stage):
    await set_item(supervisor_client, stage, index=0)

    response = await set_item(supervisor_client, stage, index=1, occurredAt="2027-02-26T08:00:00+11:00")

    assert response.json()["actualStart"] == "2027-02-26"


async def test_first_tick_moves_job_to_construction(supervisor_client, job, stage):
    await set_item(supervisor_client, stage)

    assert await get_job_status(supervisor_client, job) == "construction"


async def test_stage_start_is_recorded_once(supervisor_client, stage):
    await set_item(supervisor_client, stage, index=0)
    await set_item(supervisor_client, stage, index=1)

    events = await list_events(supervisor_client, "stage_started")

    assert [event["subjectName"] for event in events] == ["Base"]


async def test_untick_does_not_start_stage(supervisor_client, stage):
    response = await set_item(supervisor_client, stage, done=False)

    assert response.json()["state"] == "not_started"


async def test_untick_on_completed_stage_is_refused(supervisor_client, completed_stage):
    response = await set_item(supervisor_client, completed_stage, done=False)

    assert get_error(response) == (422, "stage_complete")


async def test_late_tick_leaves_stage_complete(supervisor_client, completed_stage):
    response = await set_item(supervisor_client, completed_stage)

    assert response.json()["state"] == "complete"


async def test_unknown_item_is_not_found(supervisor_client, stage):
    response = await supervisor_client.put(f"/stages/{stage.id}/checklist/{uuid4()}", json={"done": True})

    assert response.status_code == 404


async def test_sales_consultant_cannot_tick(sales_client, stage):
    response = await set_item(sales_client, stage)

    assert response.status_code == 403


async def test_other_company_cannot_tick(other_company_client, stage):
    response = await set_item(other_company_client, stage)

    assert response.status_code == 404
