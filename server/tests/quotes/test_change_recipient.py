import pytest

from ridgecap.members.models import Role
from tests.quotes.builders import list_statuses, pull_records, send_new_version
from tests.quotes.pdf_text import download_text
from tests.support.responses import get_error


@pytest.fixture
async def new_recipient(factory, company):
    return await factory.create_member(company, Role.CUSTOMER)


async def change_recipient(client, quote_id, email):
    return await client.post(f"/quotes/{quote_id}/recipient", json={"email": email})


async def list_invited_emails(client):
    return sorted(invite["email"] for invite in await pull_records(client, "invite"))


async def test_new_recipient_gains_access(create_client, sales_client, new_recipient, sent_quote):
    await change_recipient(sales_client, sent_quote["id"], new_recipient.email)

    assert await list_statuses(create_client(new_recipient)) == [(1, "sent")]


async def test_previous_recipient_loses_every_version(sales_client, customer_client, lead, sent_quote):
    await send_new_version(sales_client, lead)

    await change_recipient(sales_client, sent_quote["id"], "new@example.com")

    assert await list_statuses(customer_client) == []


async def test_job_moves_with_its_quote(sales_client, new_recipient, job):
    await change_recipient(sales_client, job.quote_id, new_recipient.email)

    [moved_job] = await pull_records(sales_client, "job")
    assert moved_job["customerMemberId"] == str(new_recipient.id)


async def test_lead_takes_new_email(sales_client, lead, sent_quote):
    await change_recipient(sales_client, sent_quote["id"], "New@Example.com")

    assert (await sales_client.get(f"/leads/{lead.id}")).json()["email"] == "new@example.com"


async def test_unanswered_quote_shows_new_email(sales_client, sent_quote):
    response = await change_recipient(sales_client, sent_quote["id"], "new@example.com")

    assert response.json()["snapshot"]["customerEmail"] == "new@example.com"


async def test_accepted_quote_keeps_its_snapshot(sales_client, customer_client, sent_quote):
    await customer_client.post(f"/quotes/{sent_quote['id']}/accept")

    response = await change_recipient(sales_client, sent_quote["id"], "new@example.com")

    assert response.json()["snapshot"] == sent_quote["snapshot"]


async def test_new_recipient_gets_nothing_of_the_previous_answer(
    create_client, sales_client, customer_client, customer, new_recipient, sent_quote
):
    await customer_client.post(f"/quotes/{sent_quote['id']}/decline", json={"reason": "We are separating"})

    await change_recipient(sales_client, sent_quote["id"], new_recipient.email)

    client = create_client(new_recipient)
    texts = [(await client.get(url)).text for url in ("/portal", "/quotes", "/events")]
    for text in [*texts, await download_text(client, sent_quote)]:
        assert "Q-1001" in text or sent_quote["id"] in text
        assert customer.email not in text
        assert "We are separating" not in text


async def test_previous_invite_is_revoked(factory, sales, sales_client):
    quote = await send_new_version(sales_client, await factory.create_lead(sales, email="old@example.com"))

    await change_recipient(sales_client, quote["id"], "new@example.com")

    assert await list_invited_emails(sales_client) == ["new@example.com"]


async def test_previous_invite_is_kept_for_another_quote(factory, sales, sales_client):
    await send_new_version(sales_client, await factory.create_lead(sales, email="old@example.com"))
    quote = await send_new_version(sales_client, await factory.create_lead(sales, email="old@example.com"))

    await change_recipient(sales_client, quote["id"], "new@example.com")

    assert await list_invited_emails(sales_client) == ["new@example.com", "old@example.com"]


async def test_unchanged_recipient_keeps_invite(factory, sales, sales_client):
    quote = await send_new_version(sales_client, await factory.create_lead(sales, email="old@example.com"))

    await change_recipient(sales_client, quote["id"], "old@example.com")

    assert await list_invited_emails(sales_client) == ["old@example.com"]


async def test_later_version_goes_to_new_recipient(sales_client, new_recipient, lead, sent_quote):
    await change_recipient(sales_client, sent_quote["id"], new_recipient.email)

    quote = await send_new_version(sales_client, lead)

    assert quote["customerMemberId"] == str(new_recipient.id)


async def test_quote_that_was_never_sent_is_refused(sales_client, draft):
    response = await change_recipient(sales_client, draft["id"], "new@example.com")

    assert get_error(response) == (422, "quote_not_sent")


async def test_customer_cannot_change_recipient(customer_client, sent_quote):
    response = await change_recipient(customer_client, sent_quote["id"], "new@example.com")

    assert get_error(response) == (403, "forbidden")
