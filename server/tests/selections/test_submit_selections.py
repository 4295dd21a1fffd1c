import pytest

from tests.selections.builders import get_selection, list_events, submit_selections, unlock_selection
from tests.support.responses import get_error, list_ids


@pytest.fixture
async def brick_selection(factory, job, bricks, brick_option):
    return await factory.create_selection(job, bricks, option_id=brick_option.id)


async def test_submitting_locks_every_selection(customer_client, job, chosen_selection, brick_selection):
    response = await submit_selections(customer_client, job, "1550.50")

    states = [(selection["status"], selection["lockedAt"]) for selection in response.json()["selections"]]
    assert states == [("locked", "2027-03-01T00:00:00.000000Z")] * 2


async def test_upgrade_total_sums_chosen_options(customer_client, job, chosen_selection, brick_selection):
    response = await submit_selections(customer_client, job, "1550.5")

    assert response.json()["upgradeTotal"] == "1550.50"


async def test_missing_choice_is_named_in_fields(
    factory, customer_client, job, chosen_selection, bricks, brick_option
):
    missing_selection = await factory.create_selection(job, bricks)

    response = await submit_selections(customer_client, job, "1200")

    assert get_error(response) == (422, "selections_incomplete")
    assert list(response.json()["fields"]) == [str(missing_selection.id)]


async def test_category_without_active_option_does_not_block(
    factory, customer_client, job, chosen_selection, bricks
):
    await factory.create_option(bricks, active=False)
    await factory.create_selection(job, bricks)

    response = await submit_selections(customer_client, job, "1200")

    assert [selection["status"] for selection in response.json()["selections"]] == ["locked", "locked"]


async def test_chosen_inactive_option_can_be_submitted(
    factory, customer_client, job, chosen_selection, roof_option
):
    await factory.update_row(roof_option, active=False)

    response = await submit_selections(customer_client, job, "1200")

    assert response.json()["upgradeTotal"] == "1200.00"


async def test_changed_price_is_refused(factory, customer_client, job, chosen_selection, roof_option):
    await factory.update_row(roof_option, upgrade_price=1500)

    response = await submit_selections(customer_client, job, "1200")

    assert get_error(response) == (422, "upgrade_total_changed")


async def test_refused_submission_locks_nothing(customer_client, job, chosen_selection):
    await submit_selections(customer_client, job, "1")

    assert (await get_selection(customer_client, chosen_selection))["status"] == "open"


async def test_snapshot_ignores_later_catalogue_edits(
    factory, customer_client, locked_selection, roof_option
):
    await factory.update_row(roof_option, name="Slate", hex="#000000", upgrade_price=1500)

    snapshot = (await get_selection(customer_client, locked_selection))["lockedOption"]

    assert snapshot == {"name": "Charcoal", "hex": "#3A4048", "imagePath": None, "upgradePrice": "1200.00"}


async def test_resubmission_reprices_only_unlocked_selections(
    factory, customer_client, sales_client, job, chosen_selection, brick_selection, roof_option, brick_option
):
    await submit_selections(customer_client, job, "1550.50")
    await factory.update_row(roof_option, upgrade_price=9000)
    await factory.update_row(brick_option, upgrade_price=400)
    await unlock_selection(sales_client, brick_selection)

    response = await submit_selections(customer_client, job, "1600")

    assert response.json()["upgradeTotal"] == "1600.00"


async def test_repeated_submission_succeeds(customer_client, job, locked_selection):
    response = await submit_selections(customer_client, job, "1200")

    assert response.status_code == 200


async def test_repeated_submission_records_one_event(customer_client, job, locked_selection):
    await submit_selections(customer_client, job, "1200")

    assert len(await list_events(customer_client, "colours_submitted")) == 1


async def test_unlocked_job_gets_no_new_category(admin_client, locked_selection):
    await unlock_selection(admin_client, locked_selection)

    await admin_client.post("/colour-categories", json={"name": "Benchtop"})

    assert list_ids((await admin_client.get("/selections")).json()["items"]) == [str(locked_selection.id)]


async def test_submission_after_deadline_is_accepted(customer_client, clock, job, chosen_selection):
    clock.advance_time(days=90)

    response = await submit_selections(customer_client, job, "1200")

    assert response.status_code == 200


async def test_job_of_another_customer_is_not_found(other_customer_client, job, chosen_selection):
    response = await submit_selections(other_customer_client, job, "1200")

    assert get_error(response) == (404, "not_found")


async def test_staff_cannot_submit(admin_client, job, chosen_selection):
    response = await submit_selections(admin_client, job, "1200")

    assert get_error(response) == (403, "forbidden")
