from ridgecap.quotes.models import QuoteStatus
from tests.support.responses import get_error


async def test_deleted_lead_is_not_found(sales_client, lead):
    await sales_client.delete(f"/leads/{lead.id}")

    response = await sales_client.get(f"/leads/{lead.id}")

    assert get_error(response) == (404, "not_found")


async def test_deleting_lead_deletes_its_quotes(factory, sales_client, lead):
    quote = await factory.create_quote(lead)

    await sales_client.delete(f"/leads/{lead.id}")

    deleted = (await sales_client.get("/sync")).json()["deleted"]
    assert {"recordType": "quote", "recordId": str(quote.id)} in deleted


async def test_lead_with_accepted_quote_cannot_be_deleted(factory, sales_client, lead, customer):
    await factory.create_sent_quote(lead, customer, status=QuoteStatus.ACCEPTED)

    response = await sales_client.delete(f"/leads/{lead.id}")

    assert get_error(response) == (422, "lead_has_accepted_quote")
