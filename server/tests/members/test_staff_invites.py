from uuid import uuid4

import pytest

from tests.accounts.support import invite_staff, redeem_invite
from tests.support.factory import generate_email
from tests.support.responses import get_error


@pytest.fixture
async def invite(resources, admin_client):
    fields = {"id": str(uuid4()), "email": generate_email(), "name": "Noah Clarke"}
    return fields | {"code": await invite_staff(resources, admin_client, **fields)}


async def test_invite_record_has_no_code(admin_client, company, invite):
    response = await admin_client.get(f"/invites/{invite['id']}")

    assert response.json() == {
        "id": invite["id"],
        "companyId": str(company.id),
        "email": invite["email"],
        "name": "Noah Clarke",
        "role": "sales",
        "createdAt": "2027-03-01T00:00:00.000000Z",
        "expiresAt": "2027-03-08T00:00:00.000000Z",
        "usedAt": None,
    }


async def test_inviting_again_revokes_the_old_code(resources, admin_client, anonymous_client, invite):
    await invite_staff(resources, admin_client, invite["email"])

    response = await redeem_invite(anonymous_client, invite["email"], invite["code"])

    assert get_error(response) == (422, "invalid_code")


async def test_inviting_again_replaces_the_invite_and_keeps_its_name(resources, admin_client, invite):
    await invite_staff(resources, admin_client, invite["email"], role="admin")

    invites = (await admin_client.get("/invites")).json()["items"]

    assert [(item["name"], item["role"]) for item in invites] == [("Noah Clarke", "admin")]


async def test_invite_from_another_company_revokes_nothing(
    resources, admin_client, other_company_client, invite
):
    await invite_staff(resources, other_company_client, invite["email"])

    assert (await admin_client.get(f"/invites/{invite['id']}")).status_code == 200


async def test_existing_member_cannot_be_invited(admin_client, customer):
    response = await admin_client.post("/invites", json={"email": customer.email.upper(), "role": "sales"})

    assert response.json()["fields"] == {"email": "already_member"}


async def test_customer_role_cannot_be_invited(admin_client):
    response = await admin_client.post("/invites", json={"email": generate_email(), "role": "customer"})

    assert response.json()["fields"] == {"role": "literal_error"}


async def test_sales_cannot_invite_staff(sales_client):
    response = await sales_client.post("/invites", json={"email": generate_email(), "role": "sales"})

    assert get_error(response) == (403, "forbidden")


async def test_customer_cannot_list_invites(customer_client):
    assert get_error(await customer_client.get("/invites")) == (403, "forbidden")


async def test_deleted_invite_cannot_be_redeemed(admin_client, anonymous_client, invite):
    await admin_client.delete(f"/invites/{invite['id']}")

    response = await redeem_invite(anonymous_client, invite["email"], invite["code"])

    assert get_error(response) == (422, "invalid_code")


async def test_redeemed_invite_cannot_be_deleted(admin_client, anonymous_client, invite):
    await redeem_invite(anonymous_client, invite["email"], invite["code"])

    assert get_error(await admin_client.delete(f"/invites/{invite['id']}")) == (422, "already_member")


async def test_another_company_cannot_delete_an_invite(other_company_client, invite):
    assert get_error(await other_company_client.delete(f"/invites/{invite['id']}")) == (404, "not_found")
