import pytest

from ridgecap.members.models import Role
from tests.mail.support import pop_emails
from tests.owners.support import add_owner
from tests.quotes.builders import send_new_version


@pytest.fixture
async def partner(factory, company):
    return await factory.create_member(company, Role.CUSTOMER, name="Sam Lee")


@pytest.fixture
def partner_client(create_client, partner):
    return create_client(partner)


@pytest.fixture
async def lead(factory, sales, customer):
    """A lead whose quotes go to `customer`."""
    return await factory.create_lead(sales, email=customer.email)


@pytest.fixture
async def joint_quote(sales_client, lead, partner):
    (await add_owner(sales_client, lead.id, partner.email)).raise_for_status()
    return await send_new_version(sales_client, lead)


@pytest.fixture
async def joint_job(resources, sales_client, job, customer, partner):
    (await add_owner(sales_client, job.lead_id, partner.email)).raise_for_status()
    for owner in (customer, partner):
        await pop_emails(resources, owner.email)
    return job
