import pytest
from PIL import Image

from tests.files.builders import encode_image, upload_file
from tests.mail.support import pop_subjects
from tests.messages.support import insert_message
from tests.owners.support import add_owner, pull_portal, remove_owner
from tests.quotes.builders import pull_records, send_new_version
from tests.support.factory import generate_email
from tests.support.responses import get_error, list_ids
from tests.variations.builders import create_draft, post_action


@pytest.fixture(params=["first owner", "joint owner"])
def owner(request, customer, partner):
    return customer if request.param == "first owner" else partner


async def test_removed_owner_keeps_nothing_of_the_job(
    factory, create_client, sales_client, supervisor, owner, joint_job
):
    await factory.create_stage(joint_job)
    await factory.create_note(joint_job, supervisor, shared_with_customer=True)
    await factory.create_request(joint_job)

    await remove_owner(sales_client, joint_job.lead_id, owner.id)

    portal = (await create_client(owner).get("/portal")).json()
    assert {name for name, records in portal.items() if records} == {"portalCompany", "member"}


async def test_removed_owner_cannot_read_its_files(
    factory, create_client, sales_client, supervisor, supervisor_client, owner, joint_job
):
    path = await upload_file(supervisor_client, encode_image(Image.new("RGB", (8, 8)), "PNG"))
    await factory.create_note(joint_job, supervisor, shared_with_customer=True, photo_paths=[path])
    client = create_client(owner)
    urls = [path, f"/quotes/{joint_job.quote_id}/pdf"]
    assert [(await client.get(url)).status_code for url in urls] == [200, 200]

    await remove_owner(sales_client, joint_job.lead_id, owner.id)

    assert [(await client.get(url)).status_code for url in urls] == [404, 404]


async def test_removed_owner_keeps_their_other_home(
    factory, create_client, sales, sales_client, owner, joint_job
):
    other_job = await factory.create_job(sales, owner)

    await remove_owner(sales_client, joint_job.lead_id, owner.id)

    assert list_ids(await pull_portal(create_client(owner), "portalJob")) == [str(other_job.id)]


async def test_removed_owner_gets_no_later_email(resources, sales_client, owner, joint_job):
    await remove_owner(sales_client, joint_job.lead_id, owner.id)

    await post_action(sales_client, await create_draft(sales_client, joint_job), "send")

    assert await pop_subjects(resources, owner.email) == []


async def test_joint_owner_succeeds_the_first_owner(sales_client, customer, partner, joint_job):
    await remove_owner(sales_client, joint_job.lead_id, customer.id)

    [job] = await pull_records(sales_client, "job")
    [lead] = await pull_records(sales_client, "lead")
    assert (job["customerMemberId"], job["jointOwnerId"]) == (str(partner.id), None)
    assert (lead["name"], lead["email"], lead["jointOwnerId"]) == ("Sam Lee", partner.email, None)


async def test_previous_contact_is_kept_in_the_lead_notes(sales_client, customer, joint_job):
    path = f"/leads/{joint_job.lead_id}"
    contact = {"name": "Alex Lee", "phone": "0412 345 678", "email": "alex@example.com", "notes": "Has land"}
    (await sales_client.patch(path, json=contact)).raise_for_status()

    await remove_owner(sales_client, joint_job.lead_id, customer.id)

    notes = (await sales_client.get(path)).json()["notes"]
    assert notes == "Has land\n\nPrevious contact: Alex Lee, +61412345678, alex@example.com"


async def test_last_owner_is_refused(sales_client, customer, job):
    assert get_error(await remove_owner(sales_client, job.lead_id, customer.id)) == (422, "last_owner")


async def test_last_owner_with_an_account_is_refused(factory, sales_client, customer, partner, joint_job):
    await factory.update_row(partner, email="", active=False, auth_uid=None)

    assert get_error(await remove_owner(sales_client, joint_job.lead_id, customer.id)) == (422, "last_owner")


async def test_customer_of_another_home_is_not_found(sales_client, partner, job):
    assert (await remove_owner(sales_client, job.lead_id, partner.id)).status_code == 404


async def test_removal_revokes_a_pending_invite(factory, sales, sales_client, job):
    await insert_message(factory, job, sales)
    lead = (await add_owner(sales_client, job.lead_id, generate_email())).json()

    (await remove_owner(sales_client, job.lead_id, lead["jointOwnerId"])).raise_for_status()

    assert await pull_records(sales_client, "invite") == []


async def test_pending_owner_of_another_home_keeps_their_invite(sales_client, lead, job):
    email = generate_email()
    await add_owner(sales_client, job.lead_id, email)
    owner_id = (await add_owner(sales_client, lead.id, email)).json()["jointOwnerId"]

    (await remove_owner(sales_client, lead.id, owner_id)).raise_for_status()

    assert [invite["email"] for invite in await pull_records(sales_client, "invite")] == [email]


async def test_deleting_the_lead_revokes_a_pending_invite(sales_client, lead):
    await add_owner(sales_client, lead.id, generate_email())
    await send_new_version(sales_client, lead)

    (await sales_client.delete(f"/leads/{lead.id}")).raise_for_status()

    assert await pull_records(sales_client, "invite") == []


async def test_next_owner_does_not_get_a_removed_owners_name(
    sales_client, other_customer_client, partner, joint_job
):
    await remove_owner(sales_client, joint_job.lead_id, partner.id)
    [next_owner] = await pull_portal(other_customer_client, "member")

    (await add_owner(sales_client, joint_job.lead_id, next_owner["email"], name="Next")).raise_for_status()

    assert "Sam Lee" not in (await other_customer_client.get("/portal")).text
