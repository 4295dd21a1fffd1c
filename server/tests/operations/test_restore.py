"""The backup and restore commands of docs/deployment.md."""

import subprocess

import pytest

from ridgecap.restore import rotate_sync_epochs
from tests.files.builders import build_photo, download_image, upload_file
from tests.operations.support import create_app_on_database, open_client, run_module

LEAD = {"name": "Amara Okafor", "phone": "0412 345 678"}


def copy_database(source_url, target_url):
    dump = subprocess.run(["pg_dump", "--format=custom", source_url], check=True, stdout=subprocess.PIPE)
    restore_command = ["pg_restore", "--no-owner", "--single-transaction", "--dbname", target_url]
    subprocess.run(restore_command, check=True, input=dump.stdout)


async def fetch_sync_page(client, cursor=0):
    return (await client.get("/sync", params={"cursor": cursor})).raise_for_status().json()


async def fetch_records_by_id(client):
    """A sync page lists its records in no particular order."""
    page = await fetch_sync_page(client)
    return {record["id"]: record for records in page["records"].values() for record in records}


@pytest.fixture
def restored_app(settings, empty_database_url):
    return create_app_on_database(settings, empty_database_url)


async def test_restored_database_serves_the_same_data(
    database_url, empty_database_url, restored_app, factory, admin, admin_client, job
):
    photo_path = await upload_file(admin_client, build_photo((40, 30)))
    await factory.create_note(job, admin, text="示例住宅 25 m²", photo_paths=[photo_path])
    await factory.create_stage(job)

    copy_database(database_url, empty_database_url)

    async with open_client(restored_app, admin) as restored_client:
        assert (await restored_client.get("/ready")).status_code == 200
        assert await fetch_records_by_id(restored_client) == await fetch_records_by_id(admin_client)
        assert (await download_image(restored_client, photo_path)).size == (40, 30)


async def test_cursor_from_after_the_dump_is_told_to_resync(
    database_url, empty_database_url, restored_app, environment, admin, admin_client
):
    copy_database(database_url, empty_database_url)
    await admin_client.post("/leads", json=LEAD)
    checkpoint = await fetch_sync_page(admin_client)

    run_module(["ridgecap.restore"], environment | {"DATABASE_URL": empty_database_url}).check_returncode()

    async with open_client(restored_app, admin) as restored_client:
        # This write reuses the lost lead's sequence number, so only the epoch reveals the restore.
        await restored_client.post("/leads", json=LEAD)
        page = await fetch_sync_page(restored_client, checkpoint["cursor"])
    assert page["latestCursor"] == checkpoint["cursor"]
    assert page["epoch"] != checkpoint["epoch"]


async def test_every_company_gets_a_new_epoch(database_url, admin_client, other_company_client):
    clients = [admin_client, other_company_client]
    old_epochs = {(await fetch_sync_page(client))["epoch"] for client in clients}

    await rotate_sync_epochs(database_url)

    assert old_epochs.isdisjoint({(await fetch_sync_page(client))["epoch"] for client in clients})
