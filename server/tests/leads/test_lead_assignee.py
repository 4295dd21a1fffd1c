import pytest

from ridgecap.members.models import Role
from tests.support.responses import get_error


async def assign_lead(client, lead, member):
    return await client.patch(f"/leads/{lead.id}", json={"assigneeId": str(member.id)})


async def test_new_lead_is_assigned_to_its_creator(sales_client, sales):
    response = await sales_client.post("/leads", json={"name": "Amara", "phone": "0412 345 678"})

    assert response.json()["assigneeId"] == str(sales.id)


@pytest.mark.parametrize("role", [Role.SALES, Role.ADMIN])
async def test_lead_can_be_assigned_to_a_colleague(sales_client, factory, company, lead, role):
    colleague = await factory.create_member(company, role)

    response = await assign_lead(sales_client, lead, colleague)

    assert response.json()["assigneeId"] == str(colleague.id)


@pytest.mark.parametrize(
    ("role", "is_active"), [(Role.SUPERVISOR, True), (Role.CUSTOMER, True), (Role.SALES, False)]
)
async def test_ineligible_assignee_is_refused(sales_client, factory, company, lead, role, is_active):
    member = await factory.create_member(company, role, active=is_active)

    assert get_error(await assign_lead(sales_client, lead, member)) == (422, "invalid_lead_assignee")


async def test_assignee_of_another_company_is_not_found(sales_client, factory, lead):
    member = await factory.create_member(await factory.create_company(), Role.SALES)

    assert get_error(await assign_lead(sales_client, lead, member)) == (404, "not_found")
