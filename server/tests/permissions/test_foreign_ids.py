"""Each request is one that succeeds in `test_roles.py`, with ids from outside the caller's scope."""

from dataclasses import replace
from uuid import uuid4

import pytest

from tests.permissions.discovery import ENTRIES
from tests.permissions.entry import Entry, list_references
from tests.permissions.operations import list_id_fields
from tests.permissions.scenario import COMPANY_RECORD_NAMES, Scenario, get_record_name
from tests.permissions.table import STAFF, Caller
from tests.support.responses import get_error


def list_cases(entries, excluded_names=()):
    """Replace each reference alone, since one check can hide the lack of another, and then all at once."""
    for entry in entries:
        references = [
            reference
            for reference in list_references(entry.templates)
            if get_record_name(reference) not in excluded_names
        ]
        for reference in references:
            yield pytest.param(entry, [reference], id=f"{entry}-{reference}")
        if len(references) > 1:
            yield pytest.param(entry, references, id=f"{entry}-all")


def assert_out_of_scope(response, entry):
    if entry.method == "GET" and response.is_success and not list_references(entry.path):
        assert response.json()["items"] == []
    else:
        assert response.status_code == entry.foreign_status, response.text


COMPANY_CASES = list(list_cases(ENTRIES))
CUSTOMER_CASES = list(
    list_cases([entry for entry in ENTRIES if Caller.CUSTOMER in entry.allowed_callers], COMPANY_RECORD_NAMES)
)
UPLOAD_ENTRIES = [
    entry for entry in ENTRIES if {"upload.id", "upload.path"} & set(list_references(entry.templates))
]
# Calls and checklist items are not records: their ids are unique only within their parent.
CREATE_ENTRIES = [
    entry
    for entry in ENTRIES
    if ("json", "id") in list_id_fields(entry) and not entry.path.endswith(("/calls", "/checklist"))
]
IGNORING_ENTRIES = [entry for entry in ENTRIES if entry.foreign_status < 400]


@pytest.mark.parametrize(("entry", "references"), COMPANY_CASES)
async def test_id_of_another_company_is_out_of_scope(
    send_request, scenario, other_company_scenario, entry, references
):
    for caller in entry.allowed_callers:
        foreign_ids = await other_company_scenario.resolve_placeholders(references, caller)

        response = await send_request(scenario, entry, caller, foreign_ids)

        assert_out_of_scope(response, entry)


@pytest.mark.parametrize(("entry", "references"), CUSTOMER_CASES)
async def test_id_of_another_customer_is_out_of_scope(
    send_request, scenario, other_customer_scenario, entry, references
):
    foreign_ids = await other_customer_scenario.resolve_placeholders(references, Caller.CUSTOMER)

    response = await send_request(scenario, entry, Caller.CUSTOMER, foreign_ids)

    assert_out_of_scope(response, entry)


@pytest.mark.parametrize("entry", UPLOAD_ENTRIES, ids=str)
async def test_unattached_upload_of_a_colleague_is_out_of_scope(send_request, scenario, entry):
    for caller in entry.allowed_callers:
        colleague = next(role for role in STAFF if role is not caller)
        foreign_ids = await scenario.resolve_placeholders(["upload.id", "upload.path"], colleague)

        response = await send_request(scenario, entry, caller, foreign_ids)

        assert_out_of_scope(response, entry)


@pytest.mark.parametrize("entry", CREATE_ENTRIES, ids=str)
async def test_create_cannot_reuse_the_id_of_another_company(send_request, factory, entry):
    entry = replace(entry, json=entry.json | {"id": str(uuid4())})
    caller = entry.allowed_callers[0]
    (await send_request(Scenario(factory), entry, caller)).raise_for_status()

    response = await send_request(Scenario(factory), entry, caller)

    assert get_error(response) == (422, "already_exists")


@pytest.mark.parametrize("entry", IGNORING_ENTRIES, ids=str)
async def test_ignored_id_leaves_its_company_unchanged(send_request, factory, other_company_scenario, entry):
    caller = entry.allowed_callers[0]
    foreign_ids = await other_company_scenario.resolve_placeholders(list_references(entry.templates), caller)
    pull = Entry("GET /sync", STAFF)
    previous_page = (await send_request(other_company_scenario, pull, Caller.ADMIN)).json()

    await send_request(Scenario(factory), entry, caller, foreign_ids)

    assert (await send_request(other_company_scenario, pull, Caller.ADMIN)).json() == previous_page
