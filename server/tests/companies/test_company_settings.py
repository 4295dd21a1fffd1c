import pytest

from ridgecap.quotes.models import QuoteStatus
from tests.support.responses import get_error


async def test_staff_read_every_setting(supervisor_client):
    response = await supervisor_client.get("/company")

    assert response.json()["taxRate"] == "10.00"


async def test_customer_reads_the_portal_fields_only(customer_client):
    company = (await customer_client.get("/company")).json()

    assert company["name"] == "Banksia Homes"
    assert "handoverChecklist" not in company


async def test_admin_changes_settings(admin_client):
    changes = {
        "name": "Kauri Homes",
        "taxNumber": "123-456-789",
        "currency": "NZD",
        "taxRate": "15.00",
        "country": "NZ",
        "region": None,
        "timezone": "Pacific/Auckland",
        "email": "office@example.com",
        "address": "1 Queen Street",
        "selectionDeadlineDays": 21,
        "maintenancePeriodDays": 90,
        "handoverChecklist": ["Keys"],
    }

    await admin_client.patch("/company", json=changes)

    company = (await admin_client.get("/company")).json()
    assert {name: company[name] for name in changes} == changes


async def test_sales_cannot_change_settings(sales_client):
    assert get_error(await sales_client.patch("/company", json={"name": "Mine"})) == (403, "forbidden")


async def test_phone_is_parsed_with_the_new_country(admin_client):
    response = await admin_client.patch("/company", json={"country": "NZ", "phone": "021 123 4567"})

    assert response.json()["phone"] == "+64211234567"


async def test_stale_expected_value_is_a_conflict(admin_client):
    response = await admin_client.patch("/company", json={"name": "New", "expectedValues": {"name": "Old"}})

    assert get_error(response) == (409, "conflict")


async def test_expected_tax_rate_is_compared_as_a_number(admin_client):
    response = await admin_client.patch(
        "/company", json={"taxRate": "0", "expectedValues": {"taxRate": "10"}}
    )

    assert response.json()["taxRate"] == "0.00"


@pytest.mark.parametrize("status", [QuoteStatus.SENT, QuoteStatus.SUPERSEDED])
async def test_currency_is_locked_once_a_quote_was_sent(admin_client, factory, lead, customer, status):
    await factory.create_sent_quote(lead, customer, status=status)

    response = await admin_client.patch("/company", json={"currency": "NZD"})

    assert response.json()["fields"] == {"currency": "currency_locked"}


async def test_draft_quote_does_not_lock_the_currency(admin_client, factory, lead):
    await factory.create_quote(lead)

    assert (await admin_client.patch("/company", json={"currency": "NZD"})).status_code == 200


async def test_locked_currency_may_be_sent_unchanged(admin_client, factory, lead, customer):
    await factory.create_sent_quote(lead, customer)

    assert (await admin_client.patch("/company", json={"currency": "AUD"})).status_code == 200


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({"name": None}, {"name": "string_type"}),
        ({"taxRate": "100.01"}, {"taxRate": "less_than_equal"}),
        ({"taxRate": "NaN"}, {"taxRate": "finite_number"}),
        ({"phone": "0412 345"}, {"phone": "invalid_phone"}),
        ({"selectionDeadlineDays": -1}, {"selectionDeadlineDays": "greater_than_equal"}),
        ({"maintenancePeriodDays": 3651}, {"maintenancePeriodDays": "less_than_equal"}),
        ({"handoverChecklist": ["Keys", " "]}, {"handoverChecklist.1": "string_too_short"}),
    ],
)
async def test_invalid_setting_is_reported_at_its_field(admin_client, changes, expected_fields):
    assert (await admin_client.patch("/company", json=changes)).json()["fields"] == expected_fields
