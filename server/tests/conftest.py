"""Every test shares one migrated database and works in a company of its own."""

from contextlib import AsyncExitStack

import pytest
from httpx import ASGITransport, AsyncClient

from dev.server.databases import migrate_database, open_temporary_database
from dev.server.test_server import minimize_password_cost
from ridgecap.app import create_app
from ridgecap.members.models import Role
from ridgecap.settings import Settings
from tests.support.authentication import MemberAuth
from tests.support.clock import FakeClock
from tests.support.factory import Factory


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session", autouse=True)
def fast_password_hashes():
    minimize_password_cost()


@pytest.fixture(scope="session")
def database_url():
    with open_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        broker_url="memory://",
        jwt_secret="test-secret-of-at-least-32-bytes!",
        storage_url=tmp_path_factory.mktemp("files").as_uri(),
        smtp_host="127.0.0.1",
        smtp_from="ridgecap@example.com",
        public_url="https://api.example.com",
        # Every test has the same client address and start time, so they share one window.
        max_failures_per_address=1_000_000,
        max_codes_per_address=1_000_000,
    )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings, FakeClock())
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def resources(app):
    app.state.resources.clock.reset()
    return app.state.resources


@pytest.fixture
def clock(resources):
    return resources.clock


@pytest.fixture
def factory(resources):
    return Factory(resources)


@pytest.fixture
async def create_client(app, resources):
    """Return a function that builds a client authenticated as a member, or an anonymous one."""
    async with AsyncExitStack() as stack:

        def create(member=None):
            auth = MemberAuth(member, resources) if member else None
            client = AsyncClient(transport=ASGITransport(app), base_url="http://api", auth=auth)
            stack.push_async_callback(client.aclose)
            return client

        yield create


@pytest.fixture
async def company(factory):
    return await factory.create_company()


@pytest.fixture
async def admin(factory, company):
    return await factory.create_member(company, Role.ADMIN)


@pytest.fixture
async def sales(factory, company):
    return await factory.create_member(company, Role.SALES)


@pytest.fixture
async def supervisor(factory, company):
    return await factory.create_member(company, Role.SUPERVISOR)


@pytest.fixture
async def customer(factory, company):
    return await factory.create_member(company, Role.CUSTOMER)


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def admin_client(create_client, admin):
    return create_client(admin)


@pytest.fixture
def sales_client(create_client, sales):
    return create_client(sales)


@pytest.fixture
def supervisor_client(create_client, supervisor):
    return create_client(supervisor)


@pytest.fixture
def customer_client(create_client, customer):
    return create_client(customer)


@pytest.fixture
async def other_customer_client(create_client, factory, company):
    return create_client(await factory.create_member(company, Role.CUSTOMER))


@pytest.fixture
async def other_company_client(create_client, factory):
    return create_client(await factory.create_member(await factory.create_company(), Role.ADMIN))


@pytest.fixture
async def lead(factory, sales):
    return await factory.create_lead(sales)


@pytest.fixture
async def job(factory, sales, supervisor, customer):
    return await factory.create_job(sales, customer, supervisor_id=supervisor.id)
