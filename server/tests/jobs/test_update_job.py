from ridgecap.members.models import Role
from tests.support.responses import get_error


async def test_edits_to_different_fields_merge(admin_client, supervisor_client, job):
    await admin_client.patch(f"/jobs/{job.id}", json={"address": "8 Wattle Court"})

    response = await supervisor_client.patch(
        f"/jobs/{job.id}",
        json={"contractDate": "2027-02-16", "expectedValues": {"contractDate": "2027-02-15"}},
    )

    assert (response.json()["address"], response.json()["contractDate"]) == ("8 Wattle Court", "2027-02-16")


async def test_edits_to_same_field_conflict(admin_client, supervisor_client, job):
    await admin_client.patch(f"/jobs/{job.id}", json={"address": "8 Wattle Court"})

    response = await supervisor_client.patch(
        f"/jobs/{job.id}", json={"address": "9 Gum Lane", "expectedValues": {"address": "1 Test Street"}}
    )

    assert get_error(response) == (409, "conflict")


async def test_admin_can_be_supervisor(admin_client, admin, job):
    response = await admin_client.patch(f"/jobs/{job.id}", json={"supervisorId": str(admin.id)})

    assert response.json()["supervisorId"] == str(admin.id)


async def test_supervisor_can_be_cleared(admin_client, job):
    response = await admin_client.patch(f"/jobs/{job.id}", json={"supervisorId": None})

    assert response.json()["supervisorId"] is None


async def test_deactivated_supervisor_cannot_be_assigned(factory, company, admin_client, job):
    member = await factory.create_member(company, Role.SUPERVISOR, active=False)

    response = await admin_client.patch(f"/jobs/{job.id}", json={"supervisorId": str(member.id)})

    assert get_error(response) == (422, "invalid_supervisor")


async def test_deactivated_supervisor_does_not_block_other_edits(factory, admin_client, supervisor, job):
    await factory.update_row(supervisor, active=False)

    response = await admin_client.patch(
        f"/jobs/{job.id}", json={"address": "8 Wattle Court", "supervisorId": str(supervisor.id)}
    )

    assert response.json()["address"] == "8 Wattle Court"


async def test_supervisor_of_other_company_is_not_found(factory, admin_client, job):
    member = await factory.create_member(await factory.create_company(), Role.SUPERVISOR)

    response = await admin_client.patch(f"/jobs/{job.id}", json={"supervisorId": str(member.id)})

    assert response.status_code == 404


async def test_status_is_not_writable(admin_client, job):
    response = await admin_client.patch(f"/jobs/{job.id}", json={"status": "closed"})

    assert response.json()["fields"] == {"status": "extra_forbidden"}


async def test_sales_consultant_cannot_edit_job(sales_client, job):
    response = await sales_client.patch(f"/jobs/{job.id}", json={"address": "8 Wattle Court"})

    assert response.status_code == 403
