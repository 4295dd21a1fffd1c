import psycopg
import pytest

from ridgecap.request_id import REQUEST_ID_HEADER
from tests.operations.support import create_app_on_database, open_client
from tests.support.responses import get_error


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_health_succeeds_with_a_request_id(anonymous_client, method):
    response = await anonymous_client.request(method, "/health")

    assert (response.status_code, len(response.headers[REQUEST_ID_HEADER])) == (200, 32)


async def test_health_is_not_cacheable(anonymous_client):
    assert (await anonymous_client.get("/health")).headers["Cache-Control"] == "no-store"


async def test_migrated_database_is_ready(anonymous_client):
    response = await anonymous_client.get("/ready")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_unmigrated_database_is_not_ready(settings, empty_database_url):
    async with open_client(create_app_on_database(settings, empty_database_url)) as client:
        response = await client.get("/ready")

    assert get_error(response) == (503, "migration_pending")


async def test_database_migrated_by_a_newer_release_is_ready(settings, empty_database_url):
    with psycopg.connect(empty_database_url) as connection:
        connection.execute("CREATE TABLE alembic_version AS SELECT '9999' AS version_num")

    async with open_client(create_app_on_database(settings, empty_database_url)) as client:
        response = await client.get("/ready")

    assert response.status_code == 200
