from datetime import date
from uuid import uuid4

import pytest

from tests.support.responses import get_error


@pytest.fixture
async def category_ids(factory, company):
    """The ids of Roof, Bricks and Benchtop, in that order."""
    return [
        str((await factory.create_category(company, name=name, order=index)).id)
        for index, name in enumerate(["Roof", "Bricks", "Benchtop"])
    ]


async def list_category_names(client):
    return [category["name"] for category in (await client.get("/colour-categories")).json()["items"]]


async def test_new_category_goes_last(factory, company, admin_client):
    await factory.create_category(company, name="Roof", order=5)

    await admin_client.post("/colour-categories", json={"name": "Bricks"})

    assert await list_category_names(admin_client) == ["Roof", "Bricks"]


async def test_new_category_is_added_to_job_that_never_submitted(admin_client, job):
    category = (await admin_client.post("/colour-categories", json={"name": "Bricks"})).json()

    [selection] = (await admin_client.get("/selections", params={"jobId": str(job.id)})).json()["items"]
    assert (selection["categoryId"], selection["status"]) == (category["id"], "open")


async def test_new_category_is_not_added_to_job_that_submitted(factory, admin_client, job):
    await factory.update_row(job, colours_submitted_at=factory.now)

    await admin_client.post("/colour-categories", json={"name": "Bricks"})

    assert (await admin_client.get("/selections")).json()["items"] == []


async def test_new_category_is_not_added_to_job_after_handover(factory, admin_client, job):
    await factory.update_row(job, handover_date=date(2027, 2, 20))

    await admin_client.post("/colour-categories", json={"name": "Bricks"})

    assert (await admin_client.get("/selections")).json()["items"] == []


async def test_new_category_is_not_added_to_job_of_another_company(other_company_client, job):
    await other_company_client.post("/colour-categories", json={"name": "Bricks"})

    assert (await other_company_client.get("/selections")).json()["items"] == []


async def test_edit_changes_only_sent_fields(admin_client, category):
    await admin_client.patch(f"/colour-categories/{category.id}", json={"housePart": "roof"})

    stored_category = (await admin_client.get(f"/colour-categories/{category.id}")).json()
    assert (stored_category["name"], stored_category["housePart"]) == ("Roof", "roof")


async def test_stale_rename_conflicts(admin_client, category):
    response = await admin_client.patch(
        f"/colour-categories/{category.id}", json={"name": "Roofing", "expectedValues": {"name": "Tiles"}}
    )

    assert get_error(response) == (409, "conflict")


async def test_reorder_follows_ids(admin_client, category_ids):
    await admin_client.put("/colour-categories/order", json={"ids": category_ids[::-1]})

    assert await list_category_names(admin_client) == ["Benchtop", "Bricks", "Roof"]


async def test_reorder_ignores_deleted_id(admin_client, category_ids):
    response = await admin_client.put("/colour-categories/order", json={"ids": [str(uuid4()), *category_ids]})

    assert response.status_code == 204


async def test_reorder_puts_unlisted_categories_last(admin_client, category_ids):
    await admin_client.put("/colour-categories/order", json={"ids": [category_ids[2]]})

    assert await list_category_names(admin_client) == ["Benchtop", "Roof", "Bricks"]


async def test_deletion_is_replicated_with_options_and_selections(
    factory, admin_client, job, category, option
):
    selection = await factory.create_selection(job, category)

    await admin_client.delete(f"/colour-categories/{category.id}")

    deleted = (await admin_client.get("/sync")).json()["deleted"]
    assert {record["recordId"] for record in deleted} == {str(category.id), str(option.id), str(selection.id)}


async def test_category_with_chosen_option_cannot_be_deleted(factory, admin_client, job, category, option):
    await factory.create_selection(job, category, option_id=option.id)

    response = await admin_client.delete(f"/colour-categories/{category.id}")

    assert get_error(response) == (422, "category_in_use")


async def test_customer_sees_only_categories_of_own_selections(
    factory, company, customer_client, job, category
):
    await factory.create_selection(job, category)
    await factory.create_category(company, name="Bricks")

    assert await list_category_names(customer_client) == ["Roof"]


async def test_sales_cannot_create_category(sales_client):
    response = await sales_client.post("/colour-categories", json={"name": "Bricks"})

    assert get_error(response) == (403, "forbidden")


async def test_another_company_cannot_delete_category(other_company_client, category):
    response = await other_company_client.delete(f"/colour-categories/{category.id}")

    assert get_error(response) == (404, "not_found")
