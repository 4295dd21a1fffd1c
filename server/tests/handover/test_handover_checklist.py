from uuid import uuid4

import pytest

from tests.support.responses import get_error, list_ids

ITEM_ID = str(uuid4())


@pytest.fixture
async def handover(factory, job):
    return await factory.create_handover(job)


async def set_first_item(client, handover, *, done):
    return await client.put(
        f"/handovers/{handover.id}/checklist/{handover.checklist[0].id}", json={"done": done}
    )


async def test_customer_sees_ticked_item(supervisor_client, customer_client, handover):
    await set_first_item(supervisor_client, handover, done=True)

    response = await customer_client.get(f"/handovers/{handover.id}")

    assert response.json()["checklist"][0]["done"] is True


async def test_item_can_be_unticked_before_signing(supervisor_client, ready_handover):
    response = await set_first_item(supervisor_client, ready_handover, done=False)

    assert response.json()["checklist"][0]["done"] is False


async def test_untick_after_signing_is_refused(sign_handover, customer, supervisor_client, ready_handover):
    await sign_handover(customer)

    response = await set_first_item(supervisor_client, ready_handover, done=False)

    assert get_error(response) == (422, "handover_signed")


async def test_tick_after_signing_changes_nothing(sign_handover, customer, supervisor_client, ready_handover):
    signed_handover = (await sign_handover(customer)).json()

    response = await set_first_item(supervisor_client, ready_handover, done=True)

    assert response.json() == signed_handover


async def test_customer_cannot_tick(customer_client, handover):
    response = await set_first_item(customer_client, handover, done=True)

    assert response.status_code == 403


async def test_list_filters_by_job(factory, sales, customer, sales_client, job, handover):
    await factory.create_handover(await factory.create_job(sales, customer))

    response = await sales_client.get("/handovers", params={"jobId": str(job.id)})

    assert list_ids(response.json()["items"]) == [str(handover.id)]


async def test_other_customer_cannot_read_handover(other_customer_client, handover):
    response = await other_customer_client.get(f"/handovers/{handover.id}")

    assert response.status_code == 404


async def add_item(client, handover):
    return await client.post(f"/handovers/{handover.id}/checklist", json={"id": ITEM_ID, "text": "Pool key"})


async def mark_not_applicable(client, handover):
    url = f"/handovers/{handover.id}/checklist/{handover.checklist[0].id}"
    return await client.put(url, json={"done": True, "notApplicableReason": "Keyless entry"})


async def test_not_applicable_item_allows_signing(sign_handover, customer, supervisor_client, ready_handover):
    await set_first_item(supervisor_client, ready_handover, done=False)
    await mark_not_applicable(supervisor_client, ready_handover)

    response = await sign_handover(customer)

    assert response.json()["checklist"][0]["notApplicableReason"] == "Keyless entry"


async def test_reason_after_signing_changes_nothing(
    sign_handover, customer, supervisor_client, ready_handover
):
    signed_handover = (await sign_handover(customer)).json()

    response = await mark_not_applicable(supervisor_client, ready_handover)

    assert response.json() == signed_handover


async def test_repeated_create_adds_one_item(supervisor_client, handover):
    await add_item(supervisor_client, handover)

    response = await add_item(supervisor_client, handover)

    assert [item["text"] for item in response.json()["checklist"]] == ["Keys and remotes", "Pool key"]


async def test_added_item_can_be_deleted(supervisor_client, handover):
    await add_item(supervisor_client, handover)

    response = await supervisor_client.delete(f"/handovers/{handover.id}/checklist/{ITEM_ID}")

    assert [item["text"] for item in response.json()["checklist"]] == ["Keys and remotes"]


async def test_create_after_signing_is_refused(sign_handover, customer, supervisor_client, ready_handover):
    await sign_handover(customer)

    response = await add_item(supervisor_client, ready_handover)

    assert get_error(response) == (422, "handover_signed")


async def test_delete_after_signing_is_refused(sign_handover, customer, supervisor_client, ready_handover):
    item_url = f"/handovers/{ready_handover.id}/checklist/{ITEM_ID}"
    await add_item(supervisor_client, ready_handover)
    await supervisor_client.put(item_url, json={"done": True})
    await sign_handover(customer)

    response = await supervisor_client.delete(item_url)

    assert get_error(response) == (422, "handover_signed")
