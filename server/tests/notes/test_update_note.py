from tests.jobs.support import list_events
from tests.support.responses import get_error, list_ids


async def update_note(client, note, **body):
    return await client.patch(f"/notes/{note.id}", json=body)


async def test_any_staff_member_shares_note(sales_client, customer_client, note):
    await update_note(sales_client, note, sharedWithCustomer=True)

    portal = (await customer_client.get("/portal")).json()
    assert list_ids(portal["portalNote"]) == [str(note.id)]


async def test_unsharing_hides_note_and_its_event(sales_client, customer_client, note):
    await update_note(sales_client, note, sharedWithCustomer=True)

    await update_note(sales_client, note, sharedWithCustomer=False)

    portal = (await customer_client.get("/portal")).json()
    assert (portal["portalNote"], portal["event"]) == ([], [])


async def test_resharing_shows_the_customer_one_event(sales_client, customer_client, note):
    await update_note(sales_client, note, sharedWithCustomer=True)
    await update_note(sales_client, note, sharedWithCustomer=False)

    await update_note(sales_client, note, sharedWithCustomer=True)

    assert len((await customer_client.get("/portal")).json()["event"]) == 1


async def test_repeated_sharing_records_one_event(sales_client, note):
    await update_note(sales_client, note, sharedWithCustomer=True)

    await update_note(sales_client, note, sharedWithCustomer=True)

    assert len(await list_events(sales_client, "note_shared")) == 1


async def test_author_edits_text(supervisor_client, note):
    response = await update_note(supervisor_client, note, text="Slab has cured")

    assert response.json()["text"] == "Slab has cured"


async def test_admin_edits_text(admin_client, note):
    response = await update_note(admin_client, note, text="Slab has cured")

    assert response.json()["text"] == "Slab has cured"


async def test_other_staff_member_cannot_edit_text(sales_client, note):
    response = await update_note(sales_client, note, text="Slab has cured")

    assert response.status_code == 403


async def test_text_of_note_without_photo_cannot_be_cleared(supervisor_client, note):
    response = await update_note(supervisor_client, note, text="")

    assert get_error(response) == (422, "note_empty")


async def test_concurrent_text_edits_conflict(admin_client, supervisor_client, note):
    await update_note(admin_client, note, text="Slab has cured")

    response = await update_note(
        supervisor_client, note, text="Slab is wet", expectedValues={"text": "Slab is down"}
    )

    assert get_error(response) == (409, "conflict")
