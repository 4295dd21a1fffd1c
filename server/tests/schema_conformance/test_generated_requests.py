"""Each route takes its caller and its real ids from its entry in `tests/permissions`."""

from itertools import cycle
from uuid import uuid4

import pytest
from httpx import Headers
from requests import Request
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.permissions.discovery import ENTRIES
from tests.permissions.scenario import Scenario
from tests.schema_conformance.generation import (
    build_empty_case,
    generate_cases,
    has_input,
    insert_real_values,
)
from tests.support.factory import Factory

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]


async def send_case(client, case, entry, real_request):
    case.query = insert_real_values(case.query, entry.params, real_request["params"])
    case.body = insert_real_values(
        case.body, entry.json or entry.data, real_request["json"] or real_request["data"]
    )
    arguments = case.as_transport_kwargs(base_url=str(client.base_url))
    arguments["url"] = str(client.base_url.join(real_request["url"]))
    arguments["headers"].update(real_request["headers"] | {"Idempotency-Key": uuid4().hex})
    # Schemathesis serializes a case for `requests`, which only encodes it here.
    request = Request(**arguments).prepare()
    headers = Headers(request.headers, encoding="latin-1")
    return await client.request(request.method, request.url, headers=headers, content=request.body)


@pytest.fixture(scope="module")
async def read_scenario(app):
    app.state.resources.clock.reset()
    return await Scenario(Factory(app.state.resources)).create_all_records()


@pytest.fixture
def scenario(factory, read_scenario, entry):
    return read_scenario if entry.method == "GET" else Scenario(factory)


@pytest.mark.parametrize("entry", [entry for entry in ENTRIES if has_input(entry)], ids=str)
async def test_generated_requests_get_responses_in_the_schema(anonymous_client, factory, scenario, entry):
    for case, caller in zip(generate_cases(entry), cycle(entry.allowed_callers)):
        response = await send_case(anonymous_client, case, entry, await scenario.build_request(entry, caller))

        case.validate_response(response, checks=CHECKS)
        assert response.status_code != 404, f"the request lacks a real id: {response.text}"
        if response.is_success and entry.method != "GET":
            # The write may have left its record in a state that refuses the next one.
            scenario = Scenario(factory, company_scenario=scenario)


@pytest.mark.parametrize("entry", ENTRIES, ids=str)
async def test_successful_response_is_in_the_schema(anonymous_client, scenario, entry):
    # Generated input seldom satisfies every rule. The last caller is the customer, if the route has one.
    request = anonymous_client.build_request(**await scenario.build_request(entry, entry.allowed_callers[-1]))
    # Schemathesis reads the request's content, which httpx does not buffer for a multipart body.
    request.read()

    response = (await anonymous_client.send(request)).raise_for_status()

    build_empty_case(entry).validate_response(response, checks=CHECKS)
