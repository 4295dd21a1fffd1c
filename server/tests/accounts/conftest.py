import pytest

from ridgecap.accounts.passwords import hash_password
from ridgecap.members.models import Role
from tests.accounts.support import PASSWORD, create_session
from tests.support.factory import generate_email


@pytest.fixture
def client(anonymous_client):
    return anonymous_client


@pytest.fixture
def email():
    return generate_email()


@pytest.fixture
async def account(factory, email):
    return await factory.create_account(email=email, password_hash=await hash_password(PASSWORD))


@pytest.fixture
async def member(factory, company, account):
    return await factory.create_member(company, Role.SALES, account)


@pytest.fixture
async def second_member(factory, account):
    return await factory.create_member(
        await factory.create_company(name="Wattle Homes"), Role.CUSTOMER, account
    )


@pytest.fixture
async def session(resources, account, member):
    return await create_session(resources, account, member)
