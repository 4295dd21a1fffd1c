from ridgecap.quotes.models import QuoteStatus
from tests.accounts.support import redeem_invite
from tests.mail.support import pop_code
from tests.quotes.builders import send_new_version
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


async def test_deleting_lead_revokes_its_customers_invite(resources, sales_client, anonymous_client, lead):
    await send_new_version(sales_client, lead)
    code = await pop_code(resources, lead.email)

    await sales_client.delete(f"/leads/{lead.id}")

    assert get_error(await redeem_invite(anonymous_client, lead.email, code)) == (422, "invalid_code")


async def test_invite_is_kept_for_the_quote_of_another_lead(
    resources, factory, sales, sales_client, anonymous_client, lead
):
    await send_new_version(sales_client, lead)
    code = await pop_code(resources, lead.email)
    await send_new_version(sales_client, await factory.create_lead(sales, email=lead.email))

    (await sales_client.delete(f"/leads/{lead.id}")).raise_for_status()

    assert (await redeem_invite(anonymous_client, lead.email, code)).status_code == 200


async def test_recipient_who_never_joined_can_be_invited_as_staff(factory, admin_client, lead):
    quote = await factory.create_quote(lead)
    await admin_client.post(f"/quotes/{quote.id}/send")
    await admin_client.delete(f"/leads/{lead.id}")

    response = await admin_client.post("/invites", json={"email": lead.email, "role": "sales"})

    assert response.status_code == 201
