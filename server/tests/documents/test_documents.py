import asyncio

import pytest

from ridgecap.jobs.models import JobStatus
from tests.documents.builders import (
    PDF,
    add_document,
    add_revision,
    build_pdf,
    download_document,
    download_revision,
    list_revisions,
)
from tests.exports.support import export_company, read_rows
from tests.files.builders import count_objects, expire_unreferenced_files
from tests.support.responses import list_ids


@pytest.fixture
async def shared_document(supervisor_client, job):
    return await add_document(supervisor_client, job, sharedWithCustomer=True)


async def fetch_portal(customer_client):
    return (await customer_client.get("/portal")).json()


async def list_updates(client, route="/portal"):
    body = (await client.get(route)).json()
    events = body.get("records", body)["event"]
    return sorted((event["kind"], event["subjectName"]) for event in events if event["isRecipient"])


async def test_document_is_private_by_default(supervisor_client, customer_client, job):
    await add_document(supervisor_client, job)

    portal = await fetch_portal(customer_client)

    assert (portal["document"], portal["documentRevision"], portal["event"]) == ([], [], [])


async def test_sharing_tells_the_customer(supervisor_client, customer_client, job):
    document = await add_document(supervisor_client, job)

    await supervisor_client.patch(f"/documents/{document['id']}", json={"sharedWithCustomer": True})

    assert await list_updates(customer_client) == [("document_shared", "Floor plan")]


async def test_revising_a_shared_document_tells_the_customer(sales_client, customer_client, shared_document):
    await add_revision(sales_client, shared_document)

    assert ("document_revised", "Floor plan") in await list_updates(customer_client)


async def test_revising_a_private_document_tells_the_supervisor(sales_client, supervisor_client, job):
    await add_revision(sales_client, await add_document(sales_client, job))

    assert await list_updates(supervisor_client, "/sync") == [("document_revised", "Floor plan")]


async def test_sharing_reveals_no_event_with_an_earlier_private_title(sales_client, customer_client, job):
    document = await add_document(sales_client, job, title="Plans for the difficult client")
    await add_revision(sales_client, document)

    await sales_client.patch(
        f"/documents/{document['id']}", json={"title": "Plans", "sharedWithCustomer": True}
    )

    assert "difficult" not in (await customer_client.get("/portal")).text


async def test_unsharing_removes_the_document_and_its_events(sales_client, customer_client, shared_document):
    await sales_client.patch(f"/documents/{shared_document['id']}", json={"sharedWithCustomer": False})

    portal = await fetch_portal(customer_client)

    assert (portal["document"], portal["documentRevision"], portal["event"]) == ([], [], [])


async def test_resharing_does_not_reveal_the_earlier_title(sales_client, customer_client, shared_document):
    path = f"/documents/{shared_document['id']}"
    await sales_client.patch(path, json={"sharedWithCustomer": False})

    await sales_client.patch(path, json={"title": "Corrected plans", "sharedWithCustomer": True})

    events = (await fetch_portal(customer_client))["event"]
    assert [event["subjectName"] for event in events] == ["Corrected plans"]


async def test_customer_receives_only_the_current_revision(sales_client, customer_client, shared_document):
    revision = await add_revision(sales_client, shared_document)

    assert list_ids((await fetch_portal(customer_client))["documentRevision"]) == [revision["id"]]


async def test_staff_can_download_a_superseded_revision(sales_client, shared_document):
    await add_revision(sales_client, shared_document, build_pdf(100))

    [_, superseded_revision] = await list_revisions(sales_client, shared_document)

    assert (await download_revision(sales_client, superseded_revision)).content == PDF


async def test_concurrent_revisions_get_consecutive_numbers(sales_client, admin_client, shared_document):
    revisions = await asyncio.gather(
        add_revision(sales_client, shared_document), add_revision(admin_client, shared_document)
    )

    assert sorted(revision["number"] for revision in revisions) == [2, 3]


async def test_concurrent_renames_conflict(sales_client, shared_document):
    url = f"/documents/{shared_document['id']}"
    expected = {"expectedValues": {"title": "Floor plan"}}
    await sales_client.patch(url, json={"title": "Ground floor", **expected})

    response = await sales_client.patch(url, json={"title": "Level 1", **expected})

    assert response.status_code == 409


async def test_customer_keeps_a_document_after_the_job_closes(factory, customer_client, job, shared_document):
    await factory.update_row(job, status=JobStatus.CLOSED)

    assert (await download_document(customer_client, shared_document)).content == PDF


async def test_deleting_a_document_deletes_its_revisions_from_replicas(sales_client, shared_document):
    [revision] = await list_revisions(sales_client, shared_document)
    cursor = (await sales_client.get("/sync")).json()["cursor"]

    await sales_client.delete(f"/documents/{shared_document['id']}")

    deleted = (await sales_client.get("/sync", params={"cursor": cursor})).json()["deleted"]
    assert {(key["recordType"], key["recordId"]) for key in deleted} == {
        ("document", shared_document["id"]),
        ("documentRevision", revision["id"]),
    }


async def test_clean_up_deletes_only_the_file_of_a_deleted_document(
    resources, company, job, sales_client, shared_document
):
    await add_document(sales_client, job, build_pdf(100))
    await sales_client.delete(f"/documents/{shared_document['id']}")

    await expire_unreferenced_files(resources)

    assert await count_objects(resources, company) == 1


@pytest.mark.usefixtures("shared_document")
async def test_export_holds_the_file_that_a_revision_names(resources, admin_client):
    archive = await export_company(resources, admin_client)

    [row] = read_rows(archive, "document_revision")

    assert row["File path"].startswith("documents/J-")
    assert archive.read(row["File path"]) == PDF
