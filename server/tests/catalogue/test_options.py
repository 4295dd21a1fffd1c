import pytest

from tests.support.responses import get_error, list_ids


async def post_option(client, category, **overrides):
    body = {"categoryId": str(category.id), "name": "Sandstone", "hex": "#D8C3A0"} | overrides
    return await client.post("/colour-options", json=body)


async def test_new_option_is_active_at_no_cost(admin_client, category):
    option = (await post_option(admin_client, category)).json()

    assert (option["active"], option["upgradePrice"]) == (True, "0.00")


async def test_photo_can_replace_hex(factory, admin, admin_client, category):
    photo = await factory.create_file(admin)

    response = await post_option(admin_client, category, hex=None, imagePath=photo.path)

    assert response.json()["imagePath"] == photo.path


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("hex", None, "swatch_required"),
        ("hex", "red", "string_pattern_mismatch"),
        ("upgradePrice", "-1", "greater_than_equal"),
        ("name", " ", "string_too_short"),
    ],
)
async def test_invalid_option_is_refused_at_its_field(admin_client, category, field, value, expected_code):
    response = await post_option(admin_client, category, **{field: value})

    assert response.json()["fields"] == {field: expected_code}


async def test_removing_only_swatch_is_refused(admin_client, option):
    response = await admin_client.patch(f"/colour-options/{option.id}", json={"hex": None})

    assert get_error(response) == (422, "swatch_required")


async def test_new_option_cannot_use_upload_of_another_member(factory, sales, admin_client, category):
    photo = await factory.create_file(sales)

    response = await post_option(admin_client, category, imagePath=photo.path)

    assert get_error(response) == (404, "not_found")


async def test_edit_cannot_use_upload_of_another_member(factory, sales, admin_client, option):
    photo = await factory.create_file(sales)

    response = await admin_client.patch(f"/colour-options/{option.id}", json={"imagePath": photo.path})

    assert get_error(response) == (404, "not_found")


async def test_edit_may_repeat_current_photo_of_another_member(factory, sales, admin_client, category):
    photo = await factory.create_file(sales)
    option = await factory.create_option(category, image_path=photo.path)

    response = await admin_client.patch(f"/colour-options/{option.id}", json={"imagePath": photo.path})

    assert response.status_code == 200


async def test_stale_price_edit_conflicts(admin_client, option):
    response = await admin_client.patch(
        f"/colour-options/{option.id}", json={"upgradePrice": "90", "expectedValues": {"upgradePrice": "50"}}
    )

    assert get_error(response) == (409, "conflict")


async def test_list_filters_by_category(factory, company, supervisor_client, category, option):
    await factory.create_option(await factory.create_category(company))

    response = await supervisor_client.get("/colour-options", params={"categoryId": str(category.id)})

    assert list_ids(response.json()["items"]) == [str(option.id)]


async def test_customer_sees_inactive_option_only_if_chosen(factory, customer_client, job, category):
    chosen_option = await factory.create_option(category, active=False)
    await factory.create_option(category, active=False)
    await factory.create_selection(job, category, option_id=chosen_option.id)

    response = await customer_client.get("/colour-options")

    assert list_ids(response.json()["items"]) == [str(chosen_option.id)]


async def test_deleting_unused_option_removes_it(admin_client, option):
    await admin_client.delete(f"/colour-options/{option.id}")

    assert get_error(await admin_client.get(f"/colour-options/{option.id}")) == (404, "not_found")


async def test_chosen_option_cannot_be_deleted(factory, admin_client, job, category, option):
    await factory.create_selection(job, category, option_id=option.id)

    response = await admin_client.delete(f"/colour-options/{option.id}")

    assert get_error(response) == (422, "option_in_use")


async def test_category_of_another_company_is_not_found(other_company_client, category):
    response = await post_option(other_company_client, category)

    assert get_error(response) == (404, "not_found")


async def test_sales_cannot_edit_option(sales_client, option):
    response = await sales_client.patch(f"/colour-options/{option.id}", json={"upgradePrice": "1"})

    assert get_error(response) == (403, "forbidden")
