import pytest

from tests.quotes.builders import create_draft, send_new_version


@pytest.fixture
async def lead(factory, sales, customer):
    """A lead whose quotes go to `customer`."""
    return await factory.create_lead(sales, email=customer.email)


@pytest.fixture
async def draft(sales_client, lead):
    return await create_draft(sales_client, lead)


@pytest.fixture
async def sent_quote(sales_client, lead):
    return await send_new_version(sales_client, lead)
