import pytest

from ridgecap.members.models import STAFF_ROLES
from tests.selections.builders import get_selection, list_events, submit_selections, unlock_selection
from tests.support.responses import get_error


@pytest.mark.parametrize("role", STAFF_ROLES)
async def test_staff_unlock_with_reason(factory, company, create_client, locked_selection, role):
    client = create_client(await factory.create_member(company, role))

    selection = (await unlock_selection(client, locked_selection, "Discontinued")).json()

    assert (selection["status"], selection["unlockReason"]) == ("open", "Discontinued")


async def test_unlocking_keeps_choice(sales_client, locked_selection, roof_option):
    response = await unlock_selection(sales_client, locked_selection)

    assert response.json()["optionId"] == str(roof_option.id)


async def test_unlocking_clears_snapshot(sales_client, locked_selection):
    selection = (await unlock_selection(sales_client, locked_selection)).json()

    assert (selection["lockedOption"], selection["lockedAt"]) == (None, None)


async def test_customer_receives_unlock_event(sales_client, customer_client, locked_selection):
    await unlock_selection(sales_client, locked_selection, "Discontinued")

    [event] = await list_events(customer_client, "colours_unlocked")
    assert (event["subjectName"], event["details"]["reason"]) == ("Roof", "Discontinued")


async def test_repeated_unlock_keeps_first_reason(sales_client, locked_selection):
    await unlock_selection(sales_client, locked_selection, "Discontinued")

    response = await unlock_selection(sales_client, locked_selection, "Second reason")

    assert response.json()["unlockReason"] == "Discontinued"


async def test_resubmission_clears_reason(sales_client, customer_client, job, locked_selection):
    await unlock_selection(sales_client, locked_selection)

    await submit_selections(customer_client, job, "1200")

    assert (await get_selection(customer_client, locked_selection))["unlockReason"] is None


async def test_unlocking_requires_reason(sales_client, locked_selection):
    response = await unlock_selection(sales_client, locked_selection, " ")

    assert response.json()["fields"] == {"reason": "string_too_short"}


async def test_customer_cannot_unlock(customer_client, locked_selection):
    response = await unlock_selection(customer_client, locked_selection)

    assert get_error(response) == (403, "forbidden")


async def test_another_company_cannot_unlock(other_company_client, locked_selection):
    response = await unlock_selection(other_company_client, locked_selection)

    assert get_error(response) == (404, "not_found")
