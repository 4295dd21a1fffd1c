from decimal import Decimal

import pytest

from ridgecap.companies.creation import add_company
from ridgecap.companies.schemas import CompanyCreate
from ridgecap.leads.models import LeadStatus
from ridgecap.members.models import Role
from ridgecap.quotes.models import QuoteStatus
from ridgecap.transactions.transaction import open_transaction
from tests.support.responses import get_error


def build_schedule(deposit_percent, stages, *percents):
    shares = [
        {"stageId": str(stage.id), "percent": percent}
        for stage, percent in zip(stages, percents, strict=True)
    ]
    return {"depositPercent": deposit_percent, "stageShares": shares}


def list_instalments(response):
    return [(item["name"], item["amount"]) for item in response.raise_for_status().json()["instalments"]]


@pytest.fixture
def convert_lead(factory, create_client):
    """Return a function that converts a won lead, and fetches the schedule of its job."""

    async def convert(company, price="1000.00"):
        admin = await factory.create_member(company, Role.ADMIN)
        customer = await factory.create_member(company, Role.CUSTOMER)
        lead = await factory.create_lead(admin, status=LeadStatus.WON)
        await factory.create_sent_quote(lead, customer, status=QuoteStatus.ACCEPTED, total=Decimal(price))
        client = create_client(admin)
        body = {"contractDate": "2027-03-01", "address": "1 Test Street"}
        job = (await client.post(f"/leads/{lead.id}/convert", json=body)).raise_for_status().json()
        return await client.get(f"/claim-schedules/{job['id']}")

    return convert


@pytest.fixture
async def templates(factory, company, admin_client):
    """Deposit 10%, Base 20%, Frame 30% and Completion 40%."""
    templates = [
        await factory.create_stage_template(company, name=name, order=order)
        for order, name in enumerate(["Base", "Frame", "Completion"])
    ]
    body = build_schedule("10", templates, "20", "30", "40")
    (await admin_client.put("/billing-settings/schedule", json=body)).raise_for_status()
    return templates


async def test_starter_schedule_splits_the_contract_price(resources, convert_lead):
    body = CompanyCreate(name="Test", currency="AUD", timezone="Australia/Melbourne", use_starter_stages=True)
    async with open_transaction(resources) as session:
        company = add_company(session, body, resources.clock())

    response = await convert_lead(company, "487654.35")

    assert list_instalments(response) == [
        ("Deposit", "24382.72"),
        ("Base", "48765.44"),
        ("Frame", "73148.15"),
        ("Lock-up", "170679.02"),
        ("Fixing", "121913.59"),
        ("Completion", "48765.43"),
    ]


async def test_conversion_drafts_the_deposit(company, templates, convert_lead, admin_client):
    await convert_lead(company)

    [claim] = (await admin_client.get("/claims")).json()["items"]

    assert (claim["name"], claim["status"], claim["number"]) == ("Deposit", "draft", None)


async def test_company_without_a_schedule_converts_leads(factory, company, convert_lead):
    await factory.create_stage_template(company)

    assert list_instalments(await convert_lead(company)) == []


async def test_share_of_an_archived_template_moves_to_the_last_stage(
    company, templates, convert_lead, admin_client
):
    await admin_client.patch(f"/stage-templates/{templates[0].id}", json={"archived": True})

    response = await convert_lead(company)

    assert list_instalments(response) == [
        ("Deposit", "100.00"),
        ("Frame", "300.00"),
        ("Completion", "600.00"),
    ]


async def test_share_of_a_deleted_template_moves_to_the_last_stage(
    company, templates, convert_lead, admin_client
):
    await admin_client.delete(f"/stage-templates/{templates[2].id}")

    response = await convert_lead(company)

    assert list_instalments(response) == [("Deposit", "100.00"), ("Base", "200.00"), ("Frame", "700.00")]


async def test_percentages_must_total_100(templates, admin_client):
    body = build_schedule("10", templates, "20", "30", "39.99")

    response = await admin_client.put("/billing-settings/schedule", json=body)

    assert get_error(response) == (422, "schedule_total_invalid")


async def test_repeated_stage_is_refused(templates, admin_client):
    body = build_schedule("50", [templates[0]] * 2, "50", "50")

    response = await admin_client.put("/billing-settings/schedule", json=body)

    assert get_error(response) == (422, "invalid_input")


async def test_edit_of_an_outdated_schedule_conflicts(templates, admin_client):
    body = build_schedule("5", templates, "25", "30", "40") | {"expectedValues": build_schedule("100", [])}

    response = await admin_client.put("/billing-settings/schedule", json=body)

    assert get_error(response) == (409, "conflict")


async def test_job_schedule_is_editable_before_the_first_issue(job, admin_client):
    body = build_schedule("5", job.stages, "0", "95")

    response = await admin_client.put(f"/claim-schedules/{job.id}", json=body)

    assert list_instalments(response) == [("Deposit", "50.00"), ("Stage 2", "950.00")]


async def test_job_schedule_is_locked_by_an_issued_claim(job, deposit, admin_client):
    body = build_schedule("5", job.stages, "0", "95")

    response = await admin_client.put(f"/claim-schedules/{job.id}", json=body)

    assert get_error(response) == (422, "schedule_locked")


async def test_voiding_every_claim_unlocks_the_schedule(job, deposit, admin_client):
    await job.void_claim(deposit)

    response = await admin_client.put(f"/claim-schedules/{job.id}", json=build_schedule("100", []))

    assert list_instalments(response) == [("Deposit", "1000.00")]


async def test_removing_an_instalment_deletes_its_draft(job, admin_client):
    await admin_client.put(f"/claim-schedules/{job.id}", json=build_schedule("0", job.stages, "50", "50"))

    assert await job.list_statuses() == []


async def test_scheduling_a_complete_stage_drafts_its_claim(create_job, admin_client):
    job = await create_job(percents=["0", "0"])
    await job.complete_stage(0)

    await admin_client.put(f"/claim-schedules/{job.id}", json=build_schedule("0", job.stages, "100"))

    assert await job.list_statuses() == [("Stage 1", "draft")]


async def test_completing_a_stage_drafts_its_claim(job):
    await job.complete_stage(0)

    assert await job.list_statuses() == [("Deposit", "draft"), ("Stage 1", "draft")]


async def test_completing_a_reopened_stage_drafts_no_second_claim(job):
    await job.complete_stage(0)
    await job.reopen_stage(0)

    await job.complete_stage(0)

    assert await job.list_statuses() == [("Deposit", "draft"), ("Stage 1", "draft")]


async def test_completing_a_reopened_stage_after_its_issue_drafts_no_second_claim(job):
    await job.complete_stage(0)
    await job.issue_claim("Stage 1", "400.00")
    await job.reopen_stage(0)

    await job.complete_stage(0)

    assert await job.list_statuses() == [("Deposit", "draft"), ("Stage 1", "issued")]
