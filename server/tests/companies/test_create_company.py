import asyncio
from uuid import uuid4

import pytest

from tests.accounts.support import build_auth_headers, create_session
from tests.support.responses import get_error

VALID_COMPANY = {"name": "Wattle Homes", "currency": "AUD", "timezone": "Australia/Perth"}


@pytest.fixture
async def create_company(resources, factory, anonymous_client):
    headers = build_auth_headers(await create_session(resources, await factory.create_account()))
    return lambda **overrides: anonymous_client.post(
        "/companies", json=VALID_COMPANY | overrides, headers=headers
    )


@pytest.fixture
def pull_records(anonymous_client):
    async def pull(creation_response):
        response = await anonymous_client.get("/sync", headers=build_auth_headers(creation_response.json()))
        return response.json()["records"]

    return pull


async def test_creator_becomes_the_admin(create_company):
    response = await create_company()

    membership = response.json()["membership"]
    assert (response.status_code, membership["companyName"], membership["role"]) == (
        201,
        "Wattle Homes",
        "admin",
    )


async def test_company_without_starter_data_is_empty(create_company, pull_records):
    records = await pull_records(await create_company())

    assert {record_type for record_type, rows in records.items() if rows} == {
        "company",
        "billingSettings",
        "holidayCalendar",
        "member",
    }


async def test_company_always_has_a_handover_checklist(create_company, pull_records):
    records = await pull_records(await create_company())

    assert "Keys and remotes handed over" in records["company"][0]["handoverChecklist"]


@pytest.mark.parametrize(
    ("overrides", "expected"), [({}, ("AU", "10.00")), ({"country": "US"}, ("US", "0.00"))]
)
async def test_tax_rate_follows_the_country(create_company, pull_records, overrides, expected):
    [company] = (await pull_records(await create_company(**overrides)))["company"]

    assert (company["country"], company["taxRate"]) == expected


async def test_starter_stages_are_in_building_order(create_company, pull_records):
    records = await pull_records(await create_company(useStarterStages=True))

    names = [stage["name"] for stage in sorted(records["stageTemplate"], key=lambda stage: stage["order"])]
    assert names == ["Site works", "Base", "Frame", "Lock-up", "Fixing", "Fit-off", "Completion"]


async def test_all_nine_starter_categories_have_an_included_option(create_company, pull_records):
    records = await pull_records(await create_company(useStarterColours=True))

    category_ids = {
        option["categoryId"] for option in records["colourOption"] if option["upgradePrice"] == "0.00"
    }
    assert (len(records["colourCategory"]), len(category_ids)) == (9, 9)


async def test_retry_with_the_same_id_creates_one_company(create_company):
    company_id = str(uuid4())

    responses = await asyncio.gather(create_company(id=company_id), create_company(id=company_id))

    assert [len(response.json()["memberships"]) for response in responses] == [1, 1]


async def test_id_of_another_company_is_refused(create_company, company):
    assert get_error(await create_company(id=str(company.id))) == (422, "already_exists")


async def test_creation_requires_a_token(anonymous_client):
    assert get_error(await anonymous_client.post("/companies", json=VALID_COMPANY)) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", "", "string_too_short"),
        ("currency", "JPY", "enum"),
        ("country", "XX", "invalid_country"),
        ("timezone", "Australia/Nowhere", "invalid_timezone"),
        ("timezone", "Australia", "invalid_timezone"),
        ("timezone", "localtime", "invalid_timezone"),
    ],
)
async def test_invalid_company_is_reported_at_its_field(create_company, field, value, expected_code):
    response = await create_company(**{field: value})

    assert response.json()["fields"] == {field: expected_code}
