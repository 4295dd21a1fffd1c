import csv
from io import BytesIO, StringIO
from uuid import UUID
from zipfile import ZipFile

from ridgecap.exports.tasks import build_export


async def request_export(client):
    return UUID((await client.post("/exports", json={})).raise_for_status().json()["id"])


async def create_ready_export(resources, client):
    export_id = await request_export(client)
    await build_export(resources, export_id)
    return export_id


async def fetch_export(client, export_id):
    return (await client.get(f"/exports/{export_id}")).raise_for_status().json()


async def fetch_link_path(client, export_id):
    return (await client.get(f"/exports/{export_id}/link")).raise_for_status().json()["path"]


async def export_company(resources, client):
    link_path = await fetch_link_path(client, await create_ready_export(resources, client))
    return ZipFile(BytesIO((await client.get(link_path)).raise_for_status().content))


def read_rows(archive, table_name):
    content = archive.read(f"records/{table_name}.csv").decode("utf-8-sig")
    return list(csv.DictReader(StringIO(content, newline="")))
