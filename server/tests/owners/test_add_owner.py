import pytest

from ridgecap.members.models import Role
from tests.accounts.support import PASSWORD
from tests.claims.support import create_billed_job
from tests.mail.support import pop_code, pop_subjects
from tests.messages.support import insert_message
from tests.owners.support import add_owner, list_update_kinds, pull_portal
from tests.quotes.builders import pull_records, send_new_version
from tests.support.factory import generate_email
from tests.support.responses import get_error, list_ids


async def test_invited_owner_signs_in_to_the_same_job(resources, anonymous_client, sales_client, job):
    email = generate_email()
    await add_owner(sales_client, job.lead_id, email)

    body = {"email": email, "code": await pop_code(resources, email), "password": PASSWORD}
    session = (await anonymous_client.post("/auth/invite/redeem", json=body)).raise_for_status().json()

    anonymous_client.headers["Authorization"] = f"Bearer {session['accessToken']}"
    assert list_ids(await pull_portal(anonymous_client, "portalJob")) == [str(job.id)]
    assert list_ids(await pull_portal(anonymous_client, "portalQuote")) == [str(job.quote_id)]


async def test_first_owner_stays_the_customer_member(sales_client, joint_job, customer, partner):
    [job] = await pull_records(sales_client, "job")

    assert (job["customerMemberId"], job["jointOwnerId"]) == (str(customer.id), str(partner.id))


async def test_existing_customer_is_emailed_instead_of_invited(resources, sales_client, job, partner):
    await add_owner(sales_client, job.lead_id, partner.email, name="Another Name")

    assert await pop_subjects(resources, partner.email) == ["Sam Lee is now a joint owner"]


async def test_email_of_staff_is_refused(sales_client, job, supervisor):
    response = await add_owner(sales_client, job.lead_id, supervisor.email)

    assert get_error(response) == (422, "email_belongs_to_staff")


async def test_email_of_either_owner_is_refused(sales_client, joint_job, customer, partner):
    for owner in (customer, partner):
        response = await add_owner(sales_client, joint_job.lead_id, owner.email.upper())

        assert get_error(response) == (422, "already_owner")


async def test_email_of_an_unquoted_lead_is_refused(sales_client, lead):
    assert get_error(await add_owner(sales_client, lead.id, lead.email)) == (422, "already_owner")


async def test_third_owner_is_refused(sales_client, joint_job):
    response = await add_owner(sales_client, joint_job.lead_id, generate_email())

    assert get_error(response) == (422, "owner_limit_reached")


async def test_invite_waits_for_the_first_quote(resources, sales_client, lead):
    email = generate_email()

    await add_owner(sales_client, lead.id, email)
    assert await pop_subjects(resources, email) == []

    await send_new_version(sales_client, lead)
    assert await pop_subjects(resources, email) == ["Banksia Homes has invited you to Ridgecap"]


async def test_quote_is_made_out_to_both(joint_quote):
    assert joint_quote["snapshot"]["customerName"] == "Test Buyer and Sam Lee"


async def test_lead_named_after_both_keeps_its_name(factory, sales, sales_client, partner):
    lead = await factory.create_lead(sales, name="Priya and Sam Lee", joint_owner_id=partner.id)

    quote = await send_new_version(sales_client, lead)

    assert quote["snapshot"]["customerName"] == "Priya and Sam Lee"


async def test_lead_with_the_joint_owners_email_has_one_owner(factory, sales, sales_client, partner):
    lead = await factory.create_lead(sales, email=partner.email, joint_owner_id=partner.id)

    quote = await send_new_version(sales_client, lead)

    assert (quote["customerMemberId"], quote["jointOwnerId"]) == (str(partner.id), None)


async def test_conversion_keeps_both_owners(
    factory, company, sales_client, partner_client, lead, joint_quote
):
    await factory.create_stage_template(company)
    await partner_client.post(f"/quotes/{joint_quote['id']}/accept")

    body = {"contractDate": "2027-03-01", "address": "1 Test Street"}
    job = (await sales_client.post(f"/leads/{lead.id}/convert", json=body)).raise_for_status().json()

    assert list_ids(await pull_portal(partner_client, "portalJob")) == [job["id"]]


async def test_later_owner_gets_history_without_unread_updates(
    factory, sales_client, supervisor_client, partner_client, partner, job
):
    stage = await factory.create_stage(job)
    await supervisor_client.put(f"/stages/{stage.id}/checklist/{stage.checklist[0].id}", json={"done": True})

    await add_owner(sales_client, job.lead_id, partner.email)

    assert "stage_started" in [event["kind"] for event in await pull_portal(partner_client, "event")]
    assert await list_update_kinds(partner_client) == ["owner_added"]


async def test_owner_gets_only_the_name_of_their_joint_owner(
    factory, company, sales, customer_client, partner, joint_job
):
    await factory.create_job(sales, await factory.create_member(company, Role.CUSTOMER))

    members = await pull_portal(customer_client, "portalMember")

    assert [member for member in members if member["role"] == "customer"] == [
        {"id": str(partner.id), "companyId": str(company.id), "name": "Sam Lee", "role": "customer"}
    ]


async def test_joint_owner_does_not_get_the_first_owners_email(partner_client, customer, joint_quote):
    assert customer.email not in (await partner_client.get("/portal")).text


async def test_invoice_goes_to_both(resources, factory, sales, admin_client, customer, partner):
    job = await create_billed_job(factory, sales, customer, admin_client)
    await add_owner(admin_client, job.job.lead_id, partner.email)

    claim = await job.issue_claim("Deposit", "100.00")

    assert claim["invoice"]["buyerName"] == "Test Buyer and Sam Lee"
    for owner in (customer, partner):
        assert "Tax invoice INV-0001 from Banksia Homes" in await pop_subjects(resources, owner.email)


@pytest.mark.usefixtures("joint_quote")
async def test_deleted_joint_owner_does_not_block_a_new_version(sales_client, factory, partner, lead):
    await factory.update_row(partner, email="", active=False, auth_uid=None, name="Former customer")

    quote = await send_new_version(sales_client, lead)

    assert quote["snapshot"]["customerName"] == "Test Buyer"


async def test_change_of_recipient_keeps_the_joint_owner(sales_client, partner_client, joint_quote):
    url = f"/quotes/{joint_quote['id']}/recipient"

    (await sales_client.post(url, json={"email": generate_email()})).raise_for_status()

    assert list_ids(await pull_portal(partner_client, "portalQuote")) == [joint_quote["id"]]


async def test_joint_owner_cannot_also_be_the_recipient(sales_client, partner, joint_quote):
    response = await sales_client.post(
        f"/quotes/{joint_quote['id']}/recipient", json={"email": partner.email}
    )

    assert get_error(response) == (422, "already_owner")


async def test_earlier_messages_are_not_unread(factory, sales, sales_client, partner, partner_client, job):
    message = await insert_message(factory, job, sales)

    await add_owner(sales_client, job.lead_id, partner.email)

    [marker] = await pull_portal(partner_client, "readMarker")
    assert marker["messageNumber"] == message.number
