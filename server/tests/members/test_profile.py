import pytest

from ridgecap.members.models import Role
from tests.support.responses import get_error


async def test_email_notifications_are_on_by_default(customer_client, customer):
    response = await customer_client.get(f"/members/{customer.id}")

    assert response.json()["emailNotifications"] is True


@pytest.mark.parametrize("role", Role)
async def test_every_role_can_turn_email_notifications_off(create_client, factory, company, role):
    client = create_client(await factory.create_member(company, role))

    response = await client.patch("/me", json={"emailNotifications": False})

    assert response.json()["emailNotifications"] is False


async def test_change_appears_in_the_portal(customer_client):
    await customer_client.patch("/me", json={"name": " Priya Nair "})

    [member] = (await customer_client.get("/portal")).json()["member"]
    assert member["name"] == "Priya Nair"


@pytest.mark.parametrize(("phone", "expected"), [("0412 345 678", "+61412345678"), ("", None), (None, None)])
async def test_phone_is_normalized(factory, sales, sales_client, phone, expected):
    await factory.update_row(sales, phone="+61491570156")

    response = await sales_client.patch("/me", json={"phone": phone})

    assert response.json()["phone"] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("phone", "0412 345"),
        ("name", " "),
        ("name", None),
        ("emailNotifications", None),
        ("role", "admin"),
        ("email", "other@example.com"),
    ],
)
async def test_invalid_or_read_only_field_is_refused(sales_client, field, value):
    response = await sales_client.patch("/me", json={field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_stale_expected_value_conflicts(sales_client):
    await sales_client.patch("/me", json={"name": "From the first phone"})

    response = await sales_client.patch(
        "/me", json={"name": "From the second phone", "expectedValues": {"name": "Test Sales"}}
    )

    assert get_error(response) == (409, "conflict")
