from uuid import uuid4

from tests.support.responses import get_error


async def test_defect_is_open_without_request_before_signing(create_defect):
    defect = (await create_defect()).json()

    assert (defect["fixed"], defect["requestId"]) == (False, None)


async def test_more_than_six_photos_are_refused(create_defect):
    response = await create_defect(photoPaths=[f"/files/{uuid4()}" for _ in range(7)])

    assert response.json()["fields"] == {"photoPaths": "too_long"}


async def test_upload_of_another_member_cannot_be_attached(factory, admin, create_defect):
    photo = await factory.create_file(admin)

    response = await create_defect(photoPaths=[photo.path])

    assert response.status_code == 404


async def test_list_filters_by_job(factory, sales, customer, customer_client, job, create_defect):
    other_job = await factory.create_job(sales, customer)
    await create_defect(jobId=str(other_job.id), description="Loose hinge")
    await create_defect()

    response = await customer_client.get("/defects", params={"jobId": str(job.id)})

    assert [defect["description"] for defect in response.json()["items"]] == ["Chipped tile"]


async def test_defect_is_editable_before_signing(supervisor_client, customer_client, defect_url):
    await supervisor_client.patch(defect_url, json={"description": "Cracked tile", "fixed": True})

    defect = (await customer_client.get(defect_url)).json()
    assert (defect["description"], defect["area"], defect["fixed"]) == ("Cracked tile", "Ensuite", True)


async def test_edits_to_same_field_conflict(admin_client, supervisor_client, defect_url):
    await admin_client.patch(defect_url, json={"area": "Laundry"})

    response = await supervisor_client.patch(
        defect_url, json={"area": "Kitchen", "expectedValues": {"area": "Ensuite"}}
    )

    assert get_error(response) == (409, "conflict")


async def test_defect_is_deleted_before_signing(supervisor_client, defect_url):
    await supervisor_client.delete(defect_url)

    response = await supervisor_client.get(defect_url)

    assert response.status_code == 404


async def test_description_is_frozen_after_signing(sign_handover, customer, supervisor_client, defect_url):
    await sign_handover(customer)

    response = await supervisor_client.patch(defect_url, json={"description": "Cracked tile"})

    assert get_error(response) == (422, "handover_signed")


async def test_deletion_after_signing_is_refused(sign_handover, customer, supervisor_client, defect_url):
    await sign_handover(customer)

    response = await supervisor_client.delete(defect_url)

    assert get_error(response) == (422, "handover_signed")


async def test_customer_cannot_edit_defect(customer_client, defect_url):
    response = await customer_client.patch(defect_url, json={"fixed": True})

    assert response.status_code == 403


async def test_other_customer_cannot_read_defect(other_customer_client, defect_url):
    response = await other_customer_client.get(defect_url)

    assert response.status_code == 404


async def test_photo_can_be_added_beside_a_colleagues(
    factory, admin, supervisor, admin_client, create_defect
):
    paths = [(await factory.create_file(member)).path for member in (supervisor, admin)]
    defect = (await create_defect(photoPaths=paths[:1])).json()

    response = await admin_client.patch(f"/defects/{defect['id']}", json={"photoPaths": paths})

    assert response.json()["photoPaths"] == paths


async def test_edit_cannot_attach_upload_of_another_member(factory, admin, supervisor_client, defect_url):
    photo = await factory.create_file(admin)

    response = await supervisor_client.patch(defect_url, json={"photoPaths": [photo.path]})

    assert response.status_code == 404
