from uuid import uuid4

import pytest
from httpx import URL

from ridgecap.members.models import Role
from tests.exports.support import create_ready_export, fetch_export, fetch_link_path, request_export
from tests.support.responses import get_error


@pytest.fixture
async def export_id(resources, admin_client):
    return await create_ready_export(resources, admin_client)


@pytest.fixture
async def link_path(admin_client, export_id):
    return await fetch_link_path(admin_client, export_id)


async def test_link_downloads_an_attachment_without_a_token(anonymous_client, link_path):
    response = await anonymous_client.get(link_path)

    assert (response.status_code, response.headers["Content-Type"]) == (200, "application/zip")
    assert response.headers["Content-Disposition"] == 'attachment; filename="ridgecap-export-2027-03-01.zip"'


async def test_download_has_the_reported_size(anonymous_client, admin_client, export_id, link_path):
    response = await anonymous_client.get(link_path)

    assert len(response.content) == (await fetch_export(admin_client, export_id))["sizeBytes"]


async def test_link_expires_after_five_minutes(anonymous_client, clock, link_path):
    clock.advance_time(minutes=5)

    assert get_error(await anonymous_client.get(link_path)) == (403, "forbidden")


@pytest.mark.parametrize(
    ("name", "value"),
    [("expires", "9999999999"), ("member", str(uuid4())), ("signature", "0" * 64)],
    ids=["expires", "member", "signature"],
)
async def test_altered_link_is_refused(anonymous_client, link_path, name, value):
    response = await anonymous_client.get(URL(link_path).copy_set_param(name, value))

    assert get_error(response) == (403, "forbidden")


async def test_link_does_not_download_another_export(
    resources, anonymous_client, other_company_client, export_id, link_path
):
    other_export_id = await create_ready_export(resources, other_company_client)

    response = await anonymous_client.get(link_path.replace(str(export_id), str(other_export_id)))

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("changes", [{"active": False}, {"role": Role.SALES}])
async def test_link_is_revoked_with_the_admins_access(anonymous_client, factory, admin, link_path, changes):
    await factory.update_row(admin, **changes)

    assert get_error(await anonymous_client.get(link_path)) == (404, "not_found")


async def test_lost_archive_answers_404(resources, anonymous_client, company, export_id, link_path):
    await resources.object_store.delete_async(f"exports/{company.id}/{export_id}.zip")

    assert get_error(await anonymous_client.get(link_path)) == (404, "not_found")


async def test_another_company_gets_no_link(other_company_client, export_id):
    assert get_error(await other_company_client.get(f"/exports/{export_id}/link")) == (404, "not_found")


async def test_sales_consultant_gets_no_link(sales_client, export_id):
    assert get_error(await sales_client.get(f"/exports/{export_id}/link")) == (403, "forbidden")


async def test_pending_export_has_no_link(admin_client):
    export_id = await request_export(admin_client)

    assert get_error(await admin_client.get(f"/exports/{export_id}/link")) == (422, "export_not_ready")
