"""Requests that race for one record. Each test holds the company's lock until all of them wait for it."""

import asyncio

import pytest
from sqlalchemy import text

from ridgecap.transactions.transaction import lock_company, open_transaction
from tests.jobs.support import list_events
from tests.quotes.builders import create_draft, list_statuses, pull_records, send_new_version
from tests.support.responses import get_error

LOCK_WAIT_TIMEOUT_SECONDS = 30
WAITER_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def count_lock_waiters(resources):
    # pg_stat_activity is cached for the length of a transaction, so each count needs its own.
    async with open_transaction(resources) as session:
        return await session.scalar(WAITER_COUNT_QUERY)


@pytest.fixture
def race_requests(resources, company):
    """Return a function that runs requests in overlapping transactions, which get the lock in order."""

    async def race(*requests):
        tasks = []
        async with open_transaction(resources) as session, asyncio.timeout(LOCK_WAIT_TIMEOUT_SECONDS):
            await lock_company(session, company.id)
            for request in requests:
                tasks.append(asyncio.create_task(request))
                while await count_lock_waiters(resources) < len(tasks):
                    pass
        return await asyncio.gather(*tasks)

    return race


@pytest.fixture
async def lead(factory, sales, customer):
    return await factory.create_lead(sales, email=customer.email)


@pytest.fixture
async def accept_url(sales_client, lead):
    return f"/quotes/{(await send_new_version(sales_client, lead))['id']}/accept"


@pytest.fixture
async def send_url(sales_client, lead, accept_url):
    return f"/quotes/{(await create_draft(sales_client, lead))['id']}/send"


async def test_double_accept_has_one_winner(race_requests, customer_client, sales_client, accept_url):
    responses = await race_requests(customer_client.post(accept_url), customer_client.post(accept_url))

    assert list(map(get_error, responses)) == [(200, None), (422, "quote_not_sent")]
    assert len(await list_events(sales_client, "quote_accepted")) == 1


async def test_accept_wins_against_later_send(
    race_requests, customer_client, sales_client, accept_url, send_url
):
    responses = await race_requests(customer_client.post(accept_url), sales_client.post(send_url))

    assert [response.status_code for response in responses] == [200, 422]
    assert await list_statuses(sales_client) == [(2, "superseded"), (1, "accepted")]


async def test_send_wins_against_later_accept(
    race_requests, customer_client, sales_client, accept_url, send_url
):
    responses = await race_requests(sales_client.post(send_url), customer_client.post(accept_url))

    assert [response.status_code for response in responses] == [200, 404]
    assert await list_statuses(sales_client) == [(2, "sent"), (1, "superseded")]


async def test_double_convert_has_one_winner(
    race_requests, factory, company, customer_client, sales_client, admin_client, lead, accept_url
):
    await factory.create_stage_template(company)
    await customer_client.post(accept_url)
    url = f"/leads/{lead.id}/convert"
    body = {"contractDate": "2027-02-26", "address": "8 Wattle Court"}

    responses = await race_requests(sales_client.post(url, json=body), admin_client.post(url, json=body))

    assert list(map(get_error, responses)) == [(201, None), (422, "job_already_exists")]
    assert len(await pull_records(sales_client, "job")) == 1
