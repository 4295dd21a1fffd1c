from uuid import uuid4

import pytest

from ridgecap.reminders.colours import record_colour_reminders
from tests.claims.support import open_context
from tests.quotes.pdf_text import download_text
from tests.support.responses import get_error


async def list_items(client, path):
    return (await client.get(path)).raise_for_status().json()["items"]


async def test_lead_is_won_and_backfilled_at_the_contract_date(create_job, admin_client):
    await create_job()

    [lead] = await list_items(admin_client, "/leads")

    assert (lead["status"], lead["isBackfilled"], lead["createdAt"][:10]) == ("won", True, "2026-09-14")


async def test_quote_is_accepted_and_backfilled_at_the_contract_date(create_job, admin_client):
    await create_job()

    [quote] = await list_items(admin_client, "/quotes")

    assert (quote["status"], quote["total"]) == ("accepted", "1000.00")
    assert (quote["isBackfilled"], quote["respondedAt"][:10]) == (True, "2026-09-14")


async def test_quote_pdf_claims_no_acceptance_in_the_app(create_job, admin_client):
    job = await create_job()

    text = await download_text(admin_client, {"id": job.record["quoteId"]})

    assert "record of a contract that was signed on 14 Sep" in text
    assert "Accepted in the Ridgecap app" not in text


async def test_finished_stages_are_complete(create_job):
    job = await create_job(completed_count=2)

    assert [stage.state for stage in job.stages] == ["complete", "complete", "not_started"]


@pytest.mark.parametrize(
    ("completed_count", "expected"), [(0, "pre_construction"), (1, "construction"), (3, "handover")]
)
async def test_status_follows_the_finished_stages(post_job, completed_count, expected):
    response = await post_job(completed_count)

    assert response.json()["status"] == expected


async def test_repeated_id_creates_nothing_more(post_job, admin_client):
    job_id = str(uuid4())
    await post_job(id=job_id)

    response = await post_job(id=job_id)

    assert response.json()["id"] == job_id
    assert len(await list_items(admin_client, "/leads")) == 1


@pytest.mark.parametrize(
    "overrides", [{"address": "9 Other Street"}, {"paidAmount": "200.00"}, {"completed_count": 2}]
)
async def test_repeated_id_with_other_values_is_refused(post_job, overrides):
    job_id = str(uuid4())
    await post_job(id=job_id)

    response = await post_job(id=job_id, **overrides)

    assert get_error(response) == (422, "running_job_differs")


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"contractPrice": "0"}, (422, "contract_price_zero")),
        ({"billedAmount": "1000.01"}, (422, "exceeds_contract_price")),
        ({"paidAmount": "1000.01"}, (422, "exceeds_contract_price")),
        ({"contractDate": "2027-03-02"}, (422, "contract_date_in_future")),
        ({"phone": "12"}, (422, "invalid_phone")),
        ({"completedTemplateIds": [str(uuid4())]}, (404, "not_found")),
    ],
)
async def test_invalid_input_creates_no_lead(post_job, admin_client, overrides, expected):
    response = await post_job(**overrides)

    assert get_error(response) == expected
    assert await list_items(admin_client, "/leads") == []


async def test_staff_email_is_refused(post_job, sales):
    assert get_error(await post_job(email=sales.email)) == (422, "email_belongs_to_staff")


@pytest.mark.parametrize(("are_chosen", "expected"), [(True, False), (False, True)])
async def test_only_unchosen_colours_become_overdue(
    resources, factory, company, admin, admin_client, create_job, are_chosen, expected
):
    await factory.create_option(await factory.create_category(company))
    await create_job(areColoursChosen=are_chosen)

    async with open_context(resources, admin) as context:
        await record_colour_reminders(context.session, context.company, context.now)

    kinds = [event["kind"] for event in await list_items(admin_client, "/events")]
    assert ("colours_overdue" in kinds) is expected


async def test_later_category_opens_no_selection(create_job, admin_client):
    await create_job()

    (await admin_client.post("/colour-categories", json={"name": "Roof"})).raise_for_status()

    assert await list_items(admin_client, "/selections") == []


async def test_only_remaining_stages_are_planned_from_the_start_date(create_job):
    job = await create_job(completed_count=2, startDate="2027-03-02")

    assert [stage.plannedStart for stage in job.stages] == [None, None, "2027-03-02"]


async def test_job_starts_on_track(create_job):
    job = await create_job(startDate="2027-03-02")

    assert job.record["dueFinish"] == job.stages[-1].plannedEnd
    assert job.record["dueFinish"] > "2027-03-02"


async def test_reopening_a_completed_stage_moves_no_dates(create_job, admin_client):
    job = await create_job(startDate="2027-03-02")

    reopen_path = f"/stages/{job.stages[0].id}/reopen"
    (await admin_client.post(reopen_path, json={"reason": "Cracked slab"})).raise_for_status()

    assert [stage["plannedStart"] for stage in await list_items(admin_client, "/stages")][:2] == [
        None,
        "2027-03-02",
    ]


async def test_note_on_a_completed_stage_gives_it_no_start(create_job, admin_client):
    job = await create_job()
    stage_id = job.stages[0].id

    note = {"jobId": job.record["id"], "stageId": stage_id, "text": "The slab in September"}
    (await admin_client.post("/notes", json=note)).raise_for_status()

    assert (await admin_client.get(f"/stages/{stage_id}")).json()["actualStart"] is None
