from datetime import date

import pytest

from ridgecap.maintenance.models import RequestStatus
from ridgecap.members.models import Role
from tests.mail.support import pop_emails
from tests.support.responses import get_error


async def reassign_work(client, member, **colleagues):
    body = {field: str(colleague.id) for field, colleague in colleagues.items()}
    return await client.post(f"/members/{member.id}/reassign", json=body)


async def test_phones_receive_the_reassigned_leads(admin_client, factory, admin, sales, lead):
    await factory.update_row(sales, active=False)
    cursor = (await admin_client.get("/sync")).json()["cursor"]

    await reassign_work(admin_client, sales, leadAssigneeId=admin)

    [record] = (await admin_client.get("/sync", params={"cursor": cursor})).json()["records"]["lead"]
    assert record["assigneeId"] == str(admin.id)


@pytest.mark.parametrize(
    ("maintenance_ends_on", "is_moved"), [(None, True), (date(2027, 3, 1), True), (date(2027, 2, 28), False)]
)
async def test_job_moves_unless_closed(
    admin_client, factory, admin, supervisor, job, maintenance_ends_on, is_moved
):
    await factory.update_row(job, maintenance_ends_on=maintenance_ends_on)

    await reassign_work(admin_client, supervisor, jobSupervisorId=admin)

    supervisor_id = (await admin_client.get(f"/jobs/{job.id}")).json()["supervisorId"]
    assert (supervisor_id == str(admin.id)) is is_moved


@pytest.mark.parametrize(
    ("status", "is_moved"),
    [(RequestStatus.OPEN, True), (RequestStatus.RESOLVED, False), (RequestStatus.REJECTED, False)],
)
async def test_request_moves_unless_closed(admin_client, factory, sales, supervisor, job, status, is_moved):
    await factory.create_request(job, assignee_id=supervisor.id, status=status)

    await reassign_work(admin_client, supervisor, requestAssigneeId=sales)

    [record] = (await admin_client.get("/sync")).json()["records"]["maintenanceRequest"]
    assert (record["assigneeId"] == str(sales.id)) is is_moved


@pytest.mark.parametrize(
    ("field", "expected_code"),
    [
        ("leadAssigneeId", "invalid_lead_assignee"),
        ("jobSupervisorId", "invalid_supervisor"),
        ("requestAssigneeId", "invalid_assignee"),
    ],
)
async def test_deactivated_colleague_is_refused(admin_client, factory, company, sales, field, expected_code):
    colleague = await factory.create_member(company, Role.ADMIN, active=False)

    assert get_error(await reassign_work(admin_client, sales, **{field: colleague})) == (422, expected_code)


async def test_new_assignee_is_emailed_about_an_earlier_quote(
    admin_client, customer_client, resources, factory, company, sales, customer, lead
):
    quote = await factory.create_sent_quote(lead, customer)
    colleague = await factory.create_member(company, Role.SALES)
    await factory.update_row(sales, active=False)
    await reassign_work(admin_client, sales, leadAssigneeId=colleague)

    await customer_client.post(f"/quotes/{quote.id}/decline", json={"reason": "Over budget"})

    assert len(await pop_emails(resources, colleague.email)) == 1


async def test_refusal_moves_nothing(admin_client, admin, sales, customer, lead):
    await reassign_work(admin_client, sales, leadAssigneeId=admin, requestAssigneeId=customer)

    assert (await admin_client.get(f"/leads/{lead.id}")).json()["assigneeId"] == str(sales.id)


async def test_member_of_another_company_is_not_found(other_company_client, sales):
    assert get_error(await reassign_work(other_company_client, sales)) == (404, "not_found")


async def test_only_an_admin_reassigns(sales_client, supervisor):
    assert get_error(await reassign_work(sales_client, supervisor)) == (403, "forbidden")
