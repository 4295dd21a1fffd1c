"""A PostgreSQL restart, simulated on one temporary database: connections end and new ones are refused."""

import asyncio

import pytest
from psycopg import sql

from dev.server.databases import (
    connect_to_server,
    get_database_name,
    migrate_database,
    open_temporary_database,
)
from tests.operations.support import create_app_on_database
from tests.support.responses import get_error

LEAD = {"name": "Amara Okafor", "phone": "0412 345 678"}


@pytest.fixture(scope="module")
def outage_database_url():
    with open_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture
async def app(settings, outage_database_url):
    start_database(outage_database_url)
    app = create_app_on_database(settings, outage_database_url)
    async with app.router.lifespan_context(app):
        yield app


def allow_connections(database_url, is_allowed):
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_server(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(get_database_name(database_url)), is_allowed))


def start_database(database_url):
    allow_connections(database_url, True)


def stop_database(database_url):
    allow_connections(database_url, False)
    with connect_to_server(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user",
            [get_database_name(database_url)],
        )


async def get_concurrently(client, request_count):
    responses = await asyncio.gather(*(client.get("/leads") for _ in range(request_count)))
    return [response.status_code for response in responses]


@pytest.mark.parametrize("path", ["/leads", "/sync", "/ready"])
async def test_request_answers_503_during_an_outage(outage_database_url, sales_client, path):
    stop_database(outage_database_url)

    # The first request finds a terminated connection, and the second fails to open one.
    responses = [await sales_client.get(path), await sales_client.get(path)]

    assert [get_error(response) for response in responses] == [(503, "database_unavailable")] * 2


async def test_health_succeeds_during_an_outage(outage_database_url, anonymous_client):
    stop_database(outage_database_url)

    assert (await anonymous_client.get("/health")).status_code == 200


async def test_write_retried_after_an_outage_is_applied_once(outage_database_url, sales_client):
    headers = {"Idempotency-Key": "key-1"}
    stop_database(outage_database_url)
    first_response = await sales_client.post("/leads", json=LEAD, headers=headers)
    start_database(outage_database_url)

    retry_response = await sales_client.post("/leads", json=LEAD, headers=headers)

    assert (first_response.status_code, retry_response.status_code) == (503, 201)
    assert len((await sales_client.get("/leads")).json()["items"]) == 1


async def test_one_failure_replaces_every_pooled_connection(outage_database_url, sales_client):
    await get_concurrently(sales_client, 5)
    stop_database(outage_database_url)
    start_database(outage_database_url)

    first_response = await sales_client.get("/leads")

    assert first_response.status_code == 503
    assert await get_concurrently(sales_client, 5) == [200] * 5
