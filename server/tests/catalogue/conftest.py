import pytest


@pytest.fixture
async def category(factory, company):
    return await factory.create_category(company)


@pytest.fixture
async def option(factory, category):
    return await factory.create_option(category)
