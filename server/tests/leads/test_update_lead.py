from ridgecap.leads.models import LeadStatus
from tests.support.responses import get_error


async def test_edits_to_different_fields_merge(sales_client, admin_client, lead):
    await admin_client.patch(
        f"/leads/{lead.id}", json={"notes": "Corner block", "expectedValues": {"notes": ""}}
    )

    response = await sales_client.patch(
        f"/leads/{lead.id}", json={"name": "Amara", "expectedValues": {"name": "Test Buyer"}}
    )

    assert (response.json()["name"], response.json()["notes"]) == ("Amara", "Corner block")


async def test_edits_to_same_field_conflict(sales_client, admin_client, lead):
    await admin_client.patch(f"/leads/{lead.id}", json={"name": "Sofia"})

    response = await sales_client.patch(
        f"/leads/{lead.id}", json={"name": "Amara", "expectedValues": {"name": "Test Buyer"}}
    )

    assert get_error(response) == (409, "conflict")


async def test_identical_edits_do_not_conflict(sales_client, admin_client, lead):
    edit = {"name": "Amara", "expectedValues": {"name": "Test Buyer"}}
    await admin_client.patch(f"/leads/{lead.id}", json=edit)

    response = await sales_client.patch(f"/leads/{lead.id}", json=edit)

    assert response.status_code == 200


async def test_expected_phone_is_normalized_before_comparison(sales_client, lead):
    response = await sales_client.patch(
        f"/leads/{lead.id}", json={"phone": "0413 345 678", "expectedValues": {"phone": "0412 345 678"}}
    )

    assert response.json()["phone"] == "+61413345678"


async def test_removing_both_contacts_is_refused(sales_client, lead):
    response = await sales_client.patch(f"/leads/{lead.id}", json={"phone": None, "email": None})

    assert get_error(response) == (422, "contact_required")


async def test_null_name_is_refused(sales_client, lead):
    response = await sales_client.patch(f"/leads/{lead.id}", json={"name": None})

    assert response.json()["fields"] == {"name": "string_type"}


async def test_won_cannot_be_set_manually(sales_client, lead):
    response = await sales_client.patch(f"/leads/{lead.id}", json={"status": "won"})

    assert get_error(response) == (422, "lead_status_not_allowed")


async def test_won_lead_cannot_be_marked_lost(factory, sales, sales_client):
    won_lead = await factory.create_lead(sales, status=LeadStatus.WON)

    response = await sales_client.patch(f"/leads/{won_lead.id}", json={"status": "lost"})

    assert get_error(response) == (422, "lead_status_not_allowed")


async def test_marking_lead_lost_supersedes_its_sent_quote(factory, sales_client, lead, customer):
    await factory.create_sent_quote(lead, customer)

    await sales_client.patch(f"/leads/{lead.id}", json={"status": "lost"})

    [quote] = (await sales_client.get("/sync")).json()["records"]["quote"]
    assert quote["status"] == "superseded"
