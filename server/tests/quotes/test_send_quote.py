from uuid import UUID

import pytest

from tests.quotes.builders import create_draft, list_statuses, pull_records, send_new_version
from tests.support.responses import get_error


async def test_sending_records_status_time_and_recipient(sales_client, customer, draft):
    quote = (await sales_client.post(f"/quotes/{draft['id']}/send", json={"expectedTotal": "1000"})).json()

    assert (quote["status"], quote["sentAt"]) == ("sent", "2027-03-01T00:00:00.000000Z")
    assert quote["customerMemberId"] == str(customer.id)


async def test_sending_sets_lead_to_quoted(sales_client, lead):
    await send_new_version(sales_client, lead)

    assert (await sales_client.get(f"/leads/{lead.id}")).json()["status"] == "quoted"


async def test_sending_invites_customer_without_account(factory, sales, sales_client):
    lead = await factory.create_lead(sales, email="buyer@example.com")

    await send_new_version(sales_client, lead)

    [invite] = await pull_records(sales_client, "invite")
    assert (invite["email"], invite["role"]) == ("buyer@example.com", "customer")


async def test_snapshot_ignores_later_edits(factory, company, customer, sales_client, lead, sent_quote):
    await factory.update_row(company, name="Renamed Homes", tax_rate=15)
    await factory.update_row(lead, name="Renamed Buyer", site_address="2 Other Street")

    response = await sales_client.get(f"/quotes/{sent_quote['id']}")

    assert response.json()["snapshot"] == {
        "companyName": "Banksia Homes",
        "taxNumber": None,
        "licenceNumber": None,
        "taxRate": "10.00",
        "currency": "AUD",
        "customerName": "Test Buyer",
        "customerEmail": customer.email,
        "siteAddress": "1 Test Street",
    }


async def test_sending_supersedes_older_sent_and_draft_versions(sales_client, lead, sent_quote):
    await create_draft(sales_client, lead)

    await send_new_version(sales_client, lead)

    assert await list_statuses(sales_client) == [(3, "sent"), (2, "superseded"), (1, "superseded")]


async def test_superseding_does_not_depend_on_id_order(sales_client, lead, sent_quote):
    await send_new_version(sales_client, lead, id=str(UUID(int=1)))

    assert await list_statuses(sales_client) == [(2, "sent"), (1, "superseded")]


async def test_customer_sees_only_newest_sent_version(sales_client, customer_client, lead, sent_quote):
    await send_new_version(sales_client, lead)

    assert await list_statuses(customer_client) == [(2, "sent")]


async def test_declined_version_stays_declined(sales_client, customer_client, lead, sent_quote):
    await customer_client.post(f"/quotes/{sent_quote['id']}/decline", json={"reason": "Over budget"})

    await send_new_version(sales_client, lead)

    assert await list_statuses(sales_client) == [(2, "sent"), (1, "declined")]


async def test_later_version_ignores_edited_lead_email(sales_client, customer, lead, sent_quote):
    await sales_client.patch(f"/leads/{lead.id}", json={"email": "edited@example.com"})

    quote = await send_new_version(sales_client, lead)

    assert quote["customerMemberId"] == str(customer.id)


async def test_repeated_send_succeeds(sales_client, sent_quote):
    response = await sales_client.post(f"/quotes/{sent_quote['id']}/send")

    assert response.json() == sent_quote


async def test_repeated_send_records_one_event(sales_client, sent_quote):
    await sales_client.post(f"/quotes/{sent_quote['id']}/send")

    [event] = await pull_records(sales_client, "event")
    assert (event["kind"], event["subjectName"]) == ("quote_sent", "Q-1001")


async def test_quote_without_items_is_refused(sales_client, lead):
    quote = await create_draft(sales_client, lead, items=[])

    response = await sales_client.post(f"/quotes/{quote['id']}/send")

    assert get_error(response) == (422, "quote_empty")


async def test_older_version_is_refused(sales_client, lead, draft):
    await create_draft(sales_client, lead)

    response = await sales_client.post(f"/quotes/{draft['id']}/send")

    assert get_error(response) == (422, "quote_not_latest")


async def test_declined_quote_is_refused(sales_client, customer_client, sent_quote):
    await customer_client.post(f"/quotes/{sent_quote['id']}/decline", json={"reason": "Over budget"})

    response = await sales_client.post(f"/quotes/{sent_quote['id']}/send")

    assert get_error(response) == (422, "quote_not_draft")


async def test_later_version_is_refused_after_acceptance(sales_client, customer_client, lead, sent_quote):
    later_version = await create_draft(sales_client, lead)
    await customer_client.post(f"/quotes/{sent_quote['id']}/accept")

    response = await sales_client.post(f"/quotes/{later_version['id']}/send")

    assert get_error(response) == (422, "quote_already_accepted")


async def test_changed_total_is_refused(sales_client, admin_client, draft):
    await admin_client.patch(f"/quotes/{draft['id']}", json={"discount": "100"})

    response = await sales_client.post(f"/quotes/{draft['id']}/send", json={"expectedTotal": "1000.00"})

    assert get_error(response) == (422, "quote_total_changed")


async def test_changed_price_visibility_is_refused(sales_client, admin_client, lead):
    quote = await create_draft(sales_client, lead, hideLinePrices=True)
    await admin_client.patch(f"/quotes/{quote['id']}", json={"hideLinePrices": False})

    response = await sales_client.post(f"/quotes/{quote['id']}/send", json={"expectedHideLinePrices": True})

    assert get_error(response) == (422, "quote_price_visibility_changed")


async def test_unchanged_price_visibility_is_accepted(sales_client, lead):
    quote = await create_draft(sales_client, lead, hideLinePrices=True)

    response = await sales_client.post(f"/quotes/{quote['id']}/send", json={"expectedHideLinePrices": True})

    assert response.json()["status"] == "sent"


async def test_lead_without_email_is_refused(factory, sales, sales_client):
    quote = await create_draft(sales_client, await factory.create_lead(sales, email=None))

    response = await sales_client.post(f"/quotes/{quote['id']}/send")

    assert get_error(response) == (422, "lead_email_required")


async def test_supervisor_cannot_send(supervisor_client, draft):
    response = await supervisor_client.post(f"/quotes/{draft['id']}/send")

    assert get_error(response) == (403, "forbidden")


async def test_lead_with_staff_email_is_refused(factory, sales, sales_client):
    quote = await create_draft(sales_client, await factory.create_lead(sales, email=sales.email))

    response = await sales_client.post(f"/quotes/{quote['id']}/send")

    assert get_error(response) == (422, "email_belongs_to_staff")


@pytest.mark.parametrize(
    "change", [{"terms": "No deposit"}, {"exclusions": "Fences"}, {"validUntil": "2027-06-01"}]
)
async def test_send_is_refused_after_a_colleague_changes_the_terms(sales_client, admin_client, draft, change):
    seen_terms = {name: draft[name] for name in ("inclusions", "exclusions", "terms", "validUntil")}
    await admin_client.patch(f"/quotes/{draft['id']}", json=change)

    response = await sales_client.post(f"/quotes/{draft['id']}/send", json={"expectedTerms": seen_terms})

    assert get_error(response) == (422, "quote_terms_changed")


async def test_send_accepts_the_terms_as_they_were_typed(sales_client, draft):
    terms = {"inclusions": "Driveway\n", "exclusions": "", "terms": " 5% deposit", "validUntil": "2027-06-01"}
    await sales_client.patch(f"/quotes/{draft['id']}", json=terms)

    response = await sales_client.post(f"/quotes/{draft['id']}/send", json={"expectedTerms": terms})

    assert response.json()["status"] == "sent"
