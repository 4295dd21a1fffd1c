from decimal import Decimal

import pytest

from tests.selections.builders import submit_selections


@pytest.fixture
async def roof(factory, company):
    return await factory.create_category(company, name="Roof", order=0)


@pytest.fixture
async def bricks(factory, company):
    return await factory.create_category(company, name="Bricks", order=1)


@pytest.fixture
async def roof_option(factory, roof):
    return await factory.create_option(roof, upgrade_price=Decimal("1200.00"))


@pytest.fixture
async def brick_option(factory, bricks):
    return await factory.create_option(bricks, upgrade_price=Decimal("350.50"))


@pytest.fixture
async def empty_selection(factory, job, roof):
    return await factory.create_selection(job, roof)


@pytest.fixture
async def chosen_selection(factory, job, roof, roof_option):
    return await factory.create_selection(job, roof, option_id=roof_option.id)


@pytest.fixture
async def locked_selection(customer_client, job, chosen_selection):
    (await submit_selections(customer_client, job, "1200")).raise_for_status()
    return chosen_selection
