import pytest

from tests.permissions.discovery import ENTRIES
from tests.permissions.scenario import Scenario
from tests.permissions.table import Caller
from tests.support.responses import get_error

REFUSALS = dict.fromkeys(Caller, (403, "forbidden")) | {
    Caller.ANONYMOUS: (401, "invalid_token"),
    Caller.DEACTIVATED_ADMIN: (401, "member_deactivated"),
}

PROTECTED_ENTRIES = [entry for entry in ENTRIES if Caller.ANONYMOUS not in entry.allowed_callers]


@pytest.mark.parametrize("entry", ENTRIES, ids=str)
async def test_allowed_callers_succeed(send_request, factory, scenario, entry):
    for caller in entry.allowed_callers:
        response = await send_request(scenario if entry.method == "GET" else Scenario(factory), entry, caller)

        assert response.is_success, f"{caller}: {response.text}"
        assert not response.content.startswith(b'{"items":[]'), f"{caller}: no record exists for this list"


@pytest.mark.parametrize("entry", PROTECTED_ENTRIES, ids=str)
async def test_other_callers_are_refused(send_request, scenario, entry):
    expected = {caller: error for caller, error in REFUSALS.items() if caller not in entry.allowed_callers}

    errors = {caller: get_error(await send_request(scenario, entry, caller)) for caller in expected}

    assert errors == expected
