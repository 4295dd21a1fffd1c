import asyncio
from uuid import uuid4

import pytest

from ridgecap.leads.models import LeadStatus
from ridgecap.quotes.models import QuoteStatus
from tests.jobs.support import list_events
from tests.support.responses import get_error, list_ids


@pytest.fixture(autouse=True)
async def template(factory, company):
    return await factory.create_stage_template(company, order=1)


@pytest.fixture
async def won_lead(factory, admin, sales, customer):
    lead = await factory.create_lead(admin, status=LeadStatus.WON)
    await factory.create_sent_quote(lead, customer, status=QuoteStatus.ACCEPTED, created_by=sales.id)
    return lead


async def convert_lead(client, lead, **overrides):
    body = {"contractDate": "2027-02-26", "address": "8 Wattle Court"} | overrides
    return await client.post(f"/leads/{lead.id}/convert", json=body)


async def test_job_has_submitted_details(sales_client, won_lead, supervisor):
    job_id = str(uuid4())

    response = await convert_lead(sales_client, won_lead, id=job_id, supervisorId=str(supervisor.id))

    job = response.json()
    assert response.status_code == 201
    assert (job["id"], job["supervisorId"]) == (job_id, str(supervisor.id))
    assert (job["address"], job["contractDate"]) == ("8 Wattle Court", "2027-02-26")


async def test_job_starts_in_pre_construction(sales_client, won_lead):
    response = await convert_lead(sales_client, won_lead)

    assert response.json()["status"] == "pre_construction"


async def test_job_is_sold_by_author_of_accepted_quote(admin_client, won_lead, sales):
    response = await convert_lead(admin_client, won_lead)

    assert response.json()["soldBy"] == str(sales.id)


async def test_job_belongs_to_customer_of_accepted_quote(sales_client, customer_client, won_lead):
    job = (await convert_lead(sales_client, won_lead)).json()

    response = await customer_client.get("/jobs")

    assert list_ids(response.json()["items"]) == [job["id"]]


async def test_first_job_is_number_one(sales_client, won_lead):
    response = await convert_lead(sales_client, won_lead)

    assert response.json()["number"] == 1


async def test_job_number_follows_highest_number(factory, sales, customer, sales_client, won_lead):
    await factory.create_job(sales, customer, number=41)

    response = await convert_lead(sales_client, won_lead)

    assert response.json()["number"] == 42


async def test_stages_are_copied_in_template_order(factory, company, sales_client, won_lead):
    await factory.create_stage_template(company, name="Frame", order=5)
    await factory.create_stage_template(company, name="Site works", order=0)

    await convert_lead(sales_client, won_lead)

    stages = (await sales_client.get("/stages")).json()["items"]
    assert [(stage["order"], stage["name"], stage["state"]) for stage in stages] == [
        (0, "Site works", "not_started"),
        (1, "Base", "not_started"),
        (2, "Frame", "not_started"),
    ]


async def test_archived_template_is_not_copied(factory, company, sales_client, won_lead, template):
    await factory.create_stage_template(company, name="Pool", archived=True)

    await convert_lead(sales_client, won_lead)

    stages = (await sales_client.get("/stages")).json()["items"]
    assert [stage["templateId"] for stage in stages] == [str(template.id)]


async def test_stage_checklist_is_copied_unticked(sales_client, won_lead):
    await convert_lead(sales_client, won_lead)

    [stage] = (await sales_client.get("/stages")).json()["items"]
    assert [(item["text"], item["done"]) for item in stage["checklist"]] == [("Slab poured", False)]


async def test_each_category_gets_open_selection(factory, company, sales_client, won_lead):
    roof = await factory.create_category(company)
    bricks = await factory.create_category(company, name="Bricks", order=1)

    await convert_lead(sales_client, won_lead)

    selections = (await sales_client.get("/sync")).json()["records"]["selection"]
    status_by_category = {selection["categoryId"]: selection["status"] for selection in selections}
    assert status_by_category == {str(roof.id): "open", str(bricks.id): "open"}


async def test_handover_checklist_is_copied_from_company(factory, company, sales_client, won_lead):
    await factory.update_row(company, handover_checklist=["Keys", "Manuals"])

    await convert_lead(sales_client, won_lead)

    [handover] = (await sales_client.get("/handovers")).json()["items"]
    assert [item["text"] for item in handover["checklist"]] == ["Keys", "Manuals"]


async def test_conversion_records_event(sales_client, won_lead):
    job = (await convert_lead(sales_client, won_lead)).json()

    [event] = await list_events(sales_client, "job_created")
    assert (event["jobId"], event["subjectName"]) == (job["id"], "8 Wattle Court")


async def test_lead_without_accepted_quote_is_refused(factory, sales_client, lead, customer):
    await factory.create_sent_quote(lead, customer)

    response = await convert_lead(sales_client, lead)

    assert get_error(response) == (422, "lead_not_won")


async def test_conversion_requires_active_template(factory, sales_client, won_lead, template):
    await factory.update_row(template, archived=True)

    response = await convert_lead(sales_client, won_lead)

    assert get_error(response) == (422, "no_stage_template")


async def test_conversion_requires_address(sales_client, won_lead):
    response = await convert_lead(sales_client, won_lead, address=" ")

    assert response.json()["fields"] == {"address": "string_too_short"}


async def test_concurrent_conversions_create_one_job(sales_client, admin_client, won_lead):
    responses = await asyncio.gather(
        convert_lead(sales_client, won_lead), convert_lead(admin_client, won_lead)
    )

    assert sorted(map(get_error, responses)) == [(201, None), (422, "job_already_exists")]


async def test_repeated_conversion_returns_same_job(sales_client, won_lead):
    job = (await convert_lead(sales_client, won_lead)).json()

    response = await convert_lead(sales_client, won_lead, id=job["id"])

    assert response.json() == job


async def test_id_of_another_job_is_refused(sales_client, won_lead, job):
    response = await convert_lead(sales_client, won_lead, id=str(job.id))

    assert get_error(response) == (422, "already_exists")


async def test_sales_consultant_cannot_be_supervisor(sales_client, won_lead, sales):
    response = await convert_lead(sales_client, won_lead, supervisorId=str(sales.id))

    assert response.json()["fields"] == {"supervisorId": "invalid_supervisor"}


async def test_supervisor_cannot_convert_lead(supervisor_client, won_lead):
    response = await convert_lead(supervisor_client, won_lead)

    assert response.status_code == 403


async def test_other_company_cannot_convert_lead(other_company_client, won_lead):
    response = await convert_lead(other_company_client, won_lead)

    assert response.status_code == 404
