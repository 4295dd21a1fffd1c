import asyncio
from uuid import uuid4

import pytest

from ridgecap.checklists.models import ChecklistItem
from tests.support.responses import get_error

ITEM_ID = str(uuid4())


async def add_item(client, stage, **overrides):
    body = {"id": ITEM_ID, "text": "Retaining wall"} | overrides
    return await client.post(f"/stages/{stage.id}/checklist", json=body)


def list_texts(response):
    return [item["text"] for item in response.json()["checklist"]]


@pytest.fixture
async def item_url(supervisor_client, stage):
    (await add_item(supervisor_client, stage)).raise_for_status()
    return f"/stages/{stage.id}/checklist/{ITEM_ID}"


async def test_item_is_appended_with_its_author(supervisor_client, supervisor, stage):
    response = await add_item(supervisor_client, stage)

    item = response.json()["checklist"][2]
    assert (item["id"], item["done"], item["addedBy"]) == (ITEM_ID, False, str(supervisor.id))


async def test_repeated_create_adds_one_item(supervisor_client, stage, item_url):
    response = await add_item(supervisor_client, stage)

    assert list_texts(response) == ["Piers", "Slab", "Retaining wall"]


async def test_concurrent_creates_are_both_kept(supervisor_client, admin_client, stage):
    await asyncio.gather(
        add_item(supervisor_client, stage), add_item(admin_client, stage, id=str(uuid4()), text="Pool fence")
    )

    response = await admin_client.get(f"/stages/{stage.id}")

    assert sorted(list_texts(response)) == ["Piers", "Pool fence", "Retaining wall", "Slab"]


async def test_tick_keeps_added_by(supervisor_client, supervisor, item_url):
    response = await supervisor_client.put(item_url, json={"done": True})

    assert response.json()["checklist"][2]["addedBy"] == str(supervisor.id)


async def test_added_item_blocks_completion(supervisor_client, ticked_stage):
    await add_item(supervisor_client, ticked_stage)

    response = await supervisor_client.post(f"/stages/{ticked_stage.id}/complete")

    assert get_error(response) == (422, "checklist_incomplete")


async def test_create_on_completed_stage_is_refused(supervisor_client, completed_stage):
    response = await add_item(supervisor_client, completed_stage)

    assert get_error(response) == (422, "stage_complete")


async def test_create_beyond_100_items_is_refused(factory, job, supervisor_client):
    stage = await factory.create_stage(job, checklist=[ChecklistItem(text="Pier") for _ in range(100)])

    response = await add_item(supervisor_client, stage)

    assert get_error(response) == (422, "checklist_full")


async def test_added_item_can_be_deleted(admin_client, item_url):
    response = await admin_client.delete(item_url)

    assert list_texts(response) == ["Piers", "Slab"]


async def test_repeated_delete_succeeds(supervisor_client, admin_client, item_url):
    await supervisor_client.delete(item_url)

    response = await admin_client.delete(item_url)

    assert list_texts(response) == ["Piers", "Slab"]


async def test_template_item_cannot_be_deleted(supervisor_client, stage):
    response = await supervisor_client.delete(f"/stages/{stage.id}/checklist/{stage.checklist[0].id}")

    assert get_error(response) == (422, "item_from_template")


async def test_delete_on_completed_stage_is_refused(supervisor_client, ticked_stage):
    url = f"/stages/{ticked_stage.id}"
    await add_item(supervisor_client, ticked_stage)
    await supervisor_client.put(f"{url}/checklist/{ITEM_ID}", json={"done": True})
    await supervisor_client.post(f"{url}/complete")

    response = await supervisor_client.delete(f"{url}/checklist/{ITEM_ID}")

    assert get_error(response) == (422, "stage_complete")
