from tests.selections.builders import choose_option, get_selection
from tests.support.responses import get_error


async def test_customer_chooses_option(customer_client, empty_selection, roof_option):
    await choose_option(customer_client, empty_selection, roof_option)

    assert (await get_selection(customer_client, empty_selection))["optionId"] == str(roof_option.id)


async def test_customer_clears_choice(customer_client, chosen_selection):
    response = await customer_client.patch(f"/selections/{chosen_selection.id}", json={"optionId": None})

    assert response.json()["optionId"] is None


async def test_inactive_option_cannot_be_newly_chosen(factory, customer_client, roof, empty_selection):
    option = await factory.create_option(roof, active=False)

    response = await choose_option(customer_client, empty_selection, option)

    assert get_error(response) == (422, "option_inactive")


async def test_inactive_option_stays_on_its_selection(admin_client, chosen_selection, roof_option):
    await admin_client.patch(f"/colour-options/{roof_option.id}", json={"active": False})

    assert (await get_selection(admin_client, chosen_selection))["optionId"] == str(roof_option.id)


async def test_option_of_another_category_is_not_found(customer_client, empty_selection, brick_option):
    response = await choose_option(customer_client, empty_selection, brick_option)

    assert get_error(response) == (404, "not_found")


async def test_locked_selection_is_refused(factory, customer_client, roof, locked_selection):
    response = await choose_option(customer_client, locked_selection, await factory.create_option(roof))

    assert get_error(response) == (422, "selection_locked")


async def test_choice_already_in_place_succeeds_after_locking(customer_client, locked_selection, roof_option):
    response = await choose_option(customer_client, locked_selection, roof_option)

    assert response.status_code == 200


async def test_stale_choice_conflicts(factory, customer_client, roof, chosen_selection):
    option = await factory.create_option(roof)
    edit = {"optionId": str(option.id), "expectedValues": {"optionId": None}}

    response = await customer_client.patch(f"/selections/{chosen_selection.id}", json=edit)

    assert get_error(response) == (409, "conflict")


async def test_another_customer_cannot_choose(other_customer_client, empty_selection, roof_option):
    response = await choose_option(other_customer_client, empty_selection, roof_option)

    assert get_error(response) == (404, "not_found")


async def test_staff_cannot_choose(admin_client, empty_selection, roof_option):
    response = await choose_option(admin_client, empty_selection, roof_option)

    assert get_error(response) == (403, "forbidden")
