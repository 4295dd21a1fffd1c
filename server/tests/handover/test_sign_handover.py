import asyncio

from ridgecap.checklists.models import ChecklistItem
from ridgecap.jobs.models import JobStatus
from ridgecap.members.models import Role
from tests.jobs.support import get_job_status, list_events
from tests.support.responses import get_error


async def test_signing_stores_signature(factory, sign_handover, customer):
    signature = await factory.create_file(customer)

    handover = (await sign_handover(customer, signaturePath=signature.path)).json()

    assert (handover["signerName"], handover["signaturePath"]) == ("Amara Okafor", signature.path)
    assert handover["signedAt"] == "2027-03-01T00:00:00.000000Z"


async def test_signing_moves_job_to_maintenance(sign_handover, supervisor, supervisor_client, job):
    await sign_handover(supervisor)

    assert await get_job_status(supervisor_client, job) == "maintenance"


async def test_dates_use_company_time_zone(clock, sign_handover, customer, customer_client, job):
    clock.set_time("2027-03-14T22:00Z")

    await sign_handover(customer)

    record = (await customer_client.get(f"/jobs/{job.id}")).json()
    assert (record["handoverDate"], record["maintenanceEndsOn"]) == ("2027-03-15", "2028-03-14")


async def test_maintenance_end_uses_company_period(factory, company, sign_handover, admin, admin_client, job):
    await factory.update_row(company, maintenance_period_days=90)

    await sign_handover(admin)

    assert (await admin_client.get(f"/jobs/{job.id}")).json()["maintenanceEndsOn"] == "2027-05-30"


async def test_signing_records_event_with_maintenance_end(sign_handover, customer, admin_client):
    await sign_handover(customer)

    [event] = await list_events(admin_client, "handover_signed")
    assert event["details"]["dueDate"] == "2028-02-29"


async def test_job_in_construction_cannot_be_signed(factory, sign_handover, customer, job):
    await factory.update_row(job, status=JobStatus.CONSTRUCTION)

    response = await sign_handover(customer)

    assert get_error(response) == (422, "job_not_at_handover")


async def test_unticked_item_blocks_signing(factory, sign_handover, customer, ready_handover):
    await factory.update_row(ready_handover, checklist=[ChecklistItem(text="Keys")])

    response = await sign_handover(customer)

    assert get_error(response) == (422, "checklist_incomplete")


async def test_blank_signature_is_refused(factory, sign_handover, customer):
    signature = await factory.create_file(customer, is_blank=True)

    response = await sign_handover(customer, signaturePath=signature.path)

    assert get_error(response) == (422, "signature_blank")


async def test_signer_name_is_required(sign_handover, customer):
    response = await sign_handover(customer, signerName=" ")

    assert response.json()["fields"] == {"signerName": "string_too_short"}


async def test_signature_uploaded_by_another_member_is_not_found(
    factory, sign_handover, supervisor, customer
):
    signature = await factory.create_file(customer)

    response = await sign_handover(supervisor, signaturePath=signature.path)

    assert response.status_code == 404


async def test_second_of_concurrent_signatures_is_refused(sign_handover, supervisor, customer):
    responses = await asyncio.gather(sign_handover(supervisor), sign_handover(customer))

    assert sorted(map(get_error, responses)) == [(200, None), (422, "handover_signed")]


async def test_repeated_signing_returns_same_handover(clock, sign_handover, customer):
    handover = (await sign_handover(customer)).json()
    clock.advance_time(days=1)

    response = await sign_handover(customer, signaturePath=handover["signaturePath"])

    assert response.json() == handover


async def test_sales_consultant_cannot_sign(sign_handover, sales):
    response = await sign_handover(sales)

    assert response.status_code == 403


async def test_other_customer_cannot_sign(factory, company, sign_handover):
    response = await sign_handover(await factory.create_member(company, Role.CUSTOMER))

    assert response.status_code == 404
