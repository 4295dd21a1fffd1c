from datetime import date

import pytest

from ridgecap.jobs.models import JobStatus
from tests.support.responses import get_error, list_ids


@pytest.fixture
async def template(factory, company):
    return await factory.create_stage_template(company)


async def test_first_template_has_order_zero(admin_client):
    response = await admin_client.post(
        "/stage-templates", json={"name": "Base", "checklist": ["Slab poured"]}
    )

    assert (response.status_code, response.json()["order"]) == (201, 0)


async def test_new_template_goes_last(factory, company, admin_client):
    await factory.create_stage_template(company, order=4)

    response = await admin_client.post("/stage-templates", json={"name": "Frame"})

    assert response.json()["order"] == 5


async def test_blank_checklist_item_is_refused(admin_client):
    response = await admin_client.post("/stage-templates", json={"name": "Base", "checklist": ["Slab", " "]})

    assert response.json()["fields"] == {"checklist.1": "string_too_short"}


async def test_checklist_over_100_items_is_refused(admin_client):
    response = await admin_client.post("/stage-templates", json={"name": "Base", "checklist": ["Slab"] * 101})

    assert response.json()["fields"] == {"checklist": "too_long"}


async def test_list_follows_new_order(factory, company, admin_client, template):
    frame = await factory.create_stage_template(company, name="Frame", order=1)

    await admin_client.put("/stage-templates/order", json={"ids": [str(frame.id), str(template.id)]})

    response = await admin_client.get("/stage-templates")
    assert list_ids(response.json()["items"]) == [str(frame.id), str(template.id)]


async def test_staff_read_renamed_template(admin_client, sales_client, template):
    await admin_client.patch(f"/stage-templates/{template.id}", json={"name": "Slab"})

    response = await sales_client.get(f"/stage-templates/{template.id}")

    assert response.json()["name"] == "Slab"


async def test_concurrent_checklist_edits_conflict(admin_client, template):
    await admin_client.patch(f"/stage-templates/{template.id}", json={"checklist": ["Piers"]})

    response = await admin_client.patch(
        f"/stage-templates/{template.id}",
        json={"checklist": ["Footings"], "expectedValues": {"checklist": ["Slab poured"]}},
    )

    assert get_error(response) == (409, "conflict")


async def test_template_edit_leaves_existing_stage_unchanged(factory, admin_client, job, template):
    stage = await factory.create_stage(job, template_id=template.id)

    await admin_client.patch(f"/stage-templates/{template.id}", json={"name": "Slab", "checklist": []})

    record = (await admin_client.get(f"/stages/{stage.id}")).json()
    assert (record["name"], len(record["checklist"])) == ("Base", 1)


async def test_unused_template_is_deleted(admin_client, template):
    await admin_client.delete(f"/stage-templates/{template.id}")

    response = await admin_client.get("/stage-templates")

    assert response.json()["items"] == []


async def test_template_of_active_job_cannot_be_deleted(factory, admin_client, job, template):
    await factory.create_stage(job, template_id=template.id)

    response = await admin_client.delete(f"/stage-templates/{template.id}")

    assert get_error(response) == (422, "stage_template_in_use")


async def test_template_of_active_job_can_be_archived(factory, admin_client, job, template):
    await factory.create_stage(job, template_id=template.id)

    response = await admin_client.patch(f"/stage-templates/{template.id}", json={"archived": True})

    assert response.json()["archived"] is True


@pytest.mark.parametrize(
    ("end_date", "expected_status_code"), [(date(2027, 3, 1), 422), (date(2027, 2, 28), 204)]
)
async def test_template_is_in_use_through_last_day_of_maintenance(
    factory, admin_client, job, template, end_date, expected_status_code
):
    await factory.create_stage(job, template_id=template.id)
    await factory.update_row(job, status=JobStatus.MAINTENANCE, maintenance_ends_on=end_date)

    response = await admin_client.delete(f"/stage-templates/{template.id}")

    assert response.status_code == expected_status_code


async def test_supervisor_cannot_create_template(supervisor_client):
    response = await supervisor_client.post("/stage-templates", json={"name": "Base"})

    assert response.status_code == 403


async def test_customer_cannot_list_templates(customer_client):
    response = await customer_client.get("/stage-templates")

    assert response.status_code == 403


async def test_other_company_cannot_delete_template(other_company_client, template):
    response = await other_company_client.delete(f"/stage-templates/{template.id}")

    assert response.status_code == 404
