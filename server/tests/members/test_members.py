import asyncio

import pytest

from ridgecap.members.models import Role
from tests.support.responses import get_error, list_ids


async def update_member(client, member, **body):
    return await client.patch(f"/members/{member.id}", json=body)


async def test_staff_list_the_members_of_their_company(sales_client, sales, customer, other_company_client):
    response = await sales_client.get("/members")

    assert list_ids(response.json()["items"]) == [str(customer.id), str(sales.id)]


async def test_customer_lists_only_themselves(customer_client, customer, admin):
    response = await customer_client.get("/members")

    assert list_ids(response.json()["items"]) == [str(customer.id)]


async def test_another_company_cannot_read_a_member(other_company_client, sales):
    assert get_error(await other_company_client.get(f"/members/{sales.id}")) == (404, "not_found")


async def test_another_company_cannot_change_a_member(other_company_client, sales):
    assert get_error(await update_member(other_company_client, sales, active=False)) == (404, "not_found")


async def test_admin_changes_a_staff_role(admin_client, sales):
    response = await update_member(admin_client, sales, role="supervisor")

    assert response.json()["role"] == "supervisor"


async def test_sales_cannot_change_a_role(sales_client, sales):
    assert get_error(await update_member(sales_client, sales, role="admin")) == (403, "forbidden")


async def test_stale_expected_role_is_a_conflict(admin_client, sales):
    response = await update_member(admin_client, sales, role="admin", expectedValues={"role": "supervisor"})

    assert get_error(response) == (409, "conflict")


async def test_deactivated_member_loses_access(admin_client, sales_client, sales):
    await update_member(admin_client, sales, active=False)

    assert get_error(await sales_client.get("/auth/me")) == (401, "member_deactivated")


async def test_reactivated_member_regains_access(admin_client, sales_client, factory, sales):
    await factory.update_row(sales, active=False)

    await update_member(admin_client, sales, active=True)

    assert (await sales_client.get("/leads")).status_code == 200


async def test_staff_cannot_become_a_customer(admin_client, sales):
    assert get_error(await update_member(admin_client, sales, role="customer")) == (
        422,
        "role_change_not_allowed",
    )


async def test_customer_cannot_become_staff(admin_client, customer):
    assert get_error(await update_member(admin_client, customer, role="sales")) == (
        422,
        "role_change_not_allowed",
    )


@pytest.mark.parametrize("changes", [{"role": "sales"}, {"active": False}])
async def test_last_active_admin_is_kept(admin_client, factory, company, admin, changes):
    await factory.create_member(company, Role.ADMIN, active=False)

    assert get_error(await update_member(admin_client, admin, **changes)) == (422, "last_admin")


async def test_only_one_of_two_concurrent_self_demotions_succeeds(create_client, factory, company, admin):
    admins = [admin, await factory.create_member(company, Role.ADMIN)]

    responses = await asyncio.gather(
        *(update_member(create_client(member), member, role="sales") for member in admins)
    )

    assert sorted(map(get_error, responses)) == [(200, None), (422, "last_admin")]
