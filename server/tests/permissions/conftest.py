import pytest

from tests.permissions.scenario import Scenario
from tests.support.factory import Factory


@pytest.fixture(scope="session")
def shared_factory(app):
    app.state.resources.clock.reset()
    return Factory(app.state.resources)


@pytest.fixture(scope="session")
async def scenario(shared_factory):
    """Shared by reads and refused writes. A write that succeeds takes a new Scenario."""
    return await Scenario(shared_factory).create_all_records()


@pytest.fixture(scope="session")
async def other_customer_scenario(shared_factory, scenario):
    return await Scenario(shared_factory, company_scenario=scenario).create_all_records()


@pytest.fixture(scope="session")
async def other_company_scenario(shared_factory):
    return await Scenario(shared_factory).create_all_records()


@pytest.fixture
def send_request(anonymous_client):
    async def send(scenario, entry, caller, overrides=None):
        return await anonymous_client.request(**await scenario.build_request(entry, caller, overrides))

    return send
