from dataclasses import replace

import pytest
from pypdfium2 import PdfDocument

from tests.permissions.discovery import ENTRIES, HIDDEN_FROM_CUSTOMER
from tests.permissions.entries.notes import COORDINATES
from tests.permissions.entry import STAFF_ONLY_TEXT, Entry
from tests.permissions.operations import OPERATIONS, normalize_route
from tests.permissions.scenario import Scenario
from tests.permissions.table import STAFF, Caller
from tests.support.responses import get_error

STAFF_ONLY_MARKERS = {STAFF_ONLY_TEXT, '"lat"', '"lng"', *map(str, COORDINATES.values())}

READ_ENTRIES = [entry for entry in ENTRIES if entry.method == "GET"]
CUSTOMER_ENTRIES = [
    entry
    for entry in ENTRIES
    if Caller.CUSTOMER in entry.allowed_callers and Caller.ANONYMOUS not in entry.allowed_callers
]


def remove_filters(entry):
    parameters = OPERATIONS[normalize_route(entry.route)].get("parameters", [])
    required_names = {parameter["name"] for parameter in parameters if parameter["required"]}
    params = {name: value for name, value in (entry.params or {}).items() if name in required_names}
    return replace(entry, params=params)


def find_markers(response, markers):
    text = response.raise_for_status().text
    if response.content.startswith(b"%PDF"):
        text = "".join(page.get_textpage().get_text_bounded() for page in PdfDocument(response.content))
    return {marker for marker in markers if marker in text}


@pytest.mark.parametrize("entry", READ_ENTRIES, ids=str)
async def test_response_contains_nothing_of_another_company(
    send_request, scenario, other_company_scenario, entry
):
    for caller in entry.allowed_callers:
        response = await send_request(scenario, remove_filters(entry), caller)

        assert find_markers(response, other_company_scenario.collect_identifiers()) == set(), caller


@pytest.mark.parametrize("entry", CUSTOMER_ENTRIES, ids=str)
async def test_customer_response_contains_no_private_data(
    send_request, scenario, other_customer_scenario, entry
):
    markers = STAFF_ONLY_MARKERS | other_customer_scenario.collect_identifiers()
    if entry.method != "GET":
        scenario = Scenario(scenario.factory, company_scenario=scenario)

    response = await send_request(scenario, remove_filters(entry), Caller.CUSTOMER)

    assert find_markers(response, markers) == set()


async def test_staff_pull_contains_every_staff_only_marker(send_request, scenario):
    response = await send_request(scenario, Entry("GET /sync", STAFF), Caller.ADMIN)

    assert find_markers(response, STAFF_ONLY_MARKERS) == STAFF_ONLY_MARKERS


@pytest.mark.parametrize("route", HIDDEN_FROM_CUSTOMER)
async def test_staff_only_record_is_not_found_for_its_customer(send_request, scenario, route):
    entry = Entry(route, STAFF)
    (await send_request(scenario, entry, Caller.ADMIN)).raise_for_status()

    response = await send_request(scenario, entry, Caller.CUSTOMER)

    assert get_error(response) == (404, "not_found")
