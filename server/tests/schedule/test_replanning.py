from decimal import Decimal

import pytest

from ridgecap.leads.models import LeadStatus
from ridgecap.quotes.models import QuoteStatus
from ridgecap.variations.models import Variation, VariationStatus
from tests.schedule.support import get_planned_finish, list_planned_dates, log_delay
from tests.support.responses import get_error


async def get_job_field(client, job, name):
    return (await client.get(f"/jobs/{job.id}")).json()[name]


@pytest.mark.parametrize(("region", "expected_end"), [("VIC", "2027-11-05"), ("NSW", "2027-11-04")])
async def test_five_working_days_skip_regional_holiday(
    factory, company, supervisor_client, job, region, expected_end
):
    await factory.update_row(company, region=region)
    await factory.create_stage(job, duration_days=5)

    await supervisor_client.patch(f"/jobs/{job.id}", json={"startDate": "2027-10-29"})

    assert await list_planned_dates(supervisor_client, job) == [("2027-10-29", expected_end)]


async def test_conversion_plans_with_template_durations(factory, company, sales, customer, sales_client):
    await factory.create_stage_template(company, duration_days=7)
    lead = await factory.create_lead(sales, status=LeadStatus.WON)
    await factory.create_sent_quote(lead, customer, status=QuoteStatus.ACCEPTED)
    body = {"contractDate": "2027-03-01", "address": "1 Test Street", "startDate": "2027-04-05"}

    response = await sales_client.post(f"/leads/{lead.id}/convert", json=body)

    assert response.json()["originalFinish"] == "2027-04-13"


async def test_pinned_end_moves_later_stages(supervisor_client, job, stages):
    await supervisor_client.patch(f"/stages/{stages[0].id}", json={"plannedEnd": "2027-04-13"})

    assert (await list_planned_dates(supervisor_client, job))[1] == ("2027-04-14", "2027-04-20")


async def test_pin_keeps_original_finish(supervisor_client, job, stages):
    await supervisor_client.patch(f"/stages/{stages[0].id}", json={"plannedEnd": "2027-04-13"})

    assert await get_job_field(supervisor_client, job, "originalFinish") == "2027-04-16"


async def test_pin_after_delay_lands_on_typed_date(supervisor_client, job, stages):
    await log_delay(supervisor_client, stages[0])

    response = await supervisor_client.patch(f"/stages/{stages[1].id}", json={"plannedStart": "2027-04-12"})

    assert response.json()["plannedStart"] == "2027-04-12"


async def test_date_moved_by_delay_is_not_conflict(admin_client, supervisor_client, stages):
    await log_delay(admin_client, stages[0])
    body = {"plannedEnd": "2027-04-23", "expectedValues": {"plannedEnd": "2027-04-16"}}

    response = await supervisor_client.patch(f"/stages/{stages[1].id}", json=body)

    assert response.json()["plannedEnd"] == "2027-04-23"


async def test_end_before_derived_start_is_refused(supervisor_client, stages):
    response = await supervisor_client.patch(f"/stages/{stages[1].id}", json={"plannedEnd": "2027-04-08"})

    assert get_error(response) == (422, "end_before_start")


async def test_duration_replaces_pinned_end(supervisor_client, stages):
    await supervisor_client.patch(f"/stages/{stages[1].id}", json={"plannedEnd": "2027-04-30"})

    response = await supervisor_client.patch(f"/stages/{stages[1].id}", json={"durationDays": 2})

    assert response.json()["plannedEnd"] == "2027-04-13"


async def test_late_completion_moves_later_stages(clock, supervisor_client, job, stages):
    clock.set_time("2027-04-13T02:00:00Z")

    await supervisor_client.post(f"/stages/{stages[0].id}/complete")

    assert await get_planned_finish(supervisor_client, job) == "2027-04-20"


async def test_completion_synced_on_monday_counts_from_friday(clock, supervisor_client, job, stages):
    clock.set_time("2027-04-12T02:00:00Z")

    await supervisor_client.post(
        f"/stages/{stages[0].id}/complete", json={"occurredAt": "2027-04-09T06:00:00Z"}
    )

    assert await get_planned_finish(supervisor_client, job) == "2027-04-16"


async def test_reopening_restores_planned_dates(clock, supervisor_client, job, stages):
    clock.set_time("2027-04-06T02:00:00Z")
    await supervisor_client.post(f"/stages/{stages[0].id}/complete")

    await supervisor_client.post(f"/stages/{stages[0].id}/reopen", json={"reason": "Failed inspection"})

    assert await get_planned_finish(supervisor_client, job) == "2027-04-16"


async def test_new_start_date_before_work_resets_original_finish(supervisor_client, job, stages):
    response = await supervisor_client.patch(f"/jobs/{job.id}", json={"startDate": "2027-04-12"})

    assert response.json()["originalFinish"] == "2027-04-23"


async def test_new_duration_after_work_started_keeps_original_finish(supervisor_client, job, stages):
    await supervisor_client.post(f"/stages/{stages[0].id}/complete")

    await supervisor_client.patch(f"/stages/{stages[1].id}", json={"durationDays": 20})

    assert await get_job_field(supervisor_client, job, "originalFinish") == "2027-04-16"


async def test_approved_variation_extends_due_finish(
    factory, customer, customer_client, supervisor_client, job, stages
):
    variation = await factory.insert_row(
        Variation,
        {"company_id": job.company_id, "job_id": job.id, "created_at": factory.now, "sent_at": factory.now},
        number=1,
        reason="Skylight",
        status=VariationStatus.SENT,
        total=Decimal("0.00"),
        extra_working_days=3,
    )
    body = {"signerName": "Test Buyer", "signaturePath": (await factory.create_file(customer)).path}

    await customer_client.post(f"/variations/{variation.id}/approve", json=body)

    assert await get_job_field(supervisor_client, job, "dueFinish") == "2027-04-21"


async def test_corrected_start_date_after_work_started_resets_original_finish(
    clock, supervisor_client, job, stages
):
    clock.set_time("2027-04-13T02:00:00Z")
    await supervisor_client.post(f"/stages/{stages[0].id}/complete")

    response = await supervisor_client.patch(f"/jobs/{job.id}", json={"startDate": "2027-04-06"})

    assert response.json()["originalFinish"] == "2027-04-19"


async def test_clearing_start_date_before_correcting_it_erases_no_lateness(
    clock, supervisor_client, job, stages
):
    clock.set_time("2027-04-13T02:00:00Z")
    await supervisor_client.post(f"/stages/{stages[0].id}/complete")
    await supervisor_client.patch(f"/jobs/{job.id}", json={"startDate": None})

    response = await supervisor_client.patch(f"/jobs/{job.id}", json={"startDate": "2027-04-06"})

    assert response.json()["originalFinish"] == "2027-04-19"


async def test_rework_with_no_duration_can_be_given_one(factory, supervisor_client, stages):
    await factory.update_row(stages[0], duration_days=0)
    body = {"durationDays": 2, "expectedValues": {"durationDays": 0}}

    response = await supervisor_client.patch(f"/stages/{stages[0].id}", json=body)

    assert response.json()["plannedEnd"] == "2027-04-06"
