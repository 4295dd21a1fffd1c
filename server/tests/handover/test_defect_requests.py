import pytest

from ridgecap.handover.defects import build_request_title
from tests.jobs.support import list_events
from tests.support.responses import get_error, list_ids


async def list_requests(client):
    return (await client.get("/maintenance-requests")).json()["items"]


async def test_signing_copies_open_defect_to_request(
    factory, create_defect, sign_handover, supervisor, customer, customer_client
):
    photo = await factory.create_file(supervisor)
    await create_defect(photoPaths=[photo.path])

    await sign_handover(customer)

    [request] = await list_requests(customer_client)
    assert (request["title"], request["area"], request["status"]) == ("Chipped tile", "Ensuite", "open")
    assert (request["photoPaths"], request["raisedBy"]) == ([photo.path], str(supervisor.id))


async def test_each_open_defect_links_to_own_request(create_defect, sign_handover, customer, admin_client):
    await create_defect()
    await create_defect(description="Loose hinge")

    await sign_handover(customer)

    title_by_id = {request["id"]: request["title"] for request in await list_requests(admin_client)}
    defects = (await admin_client.get("/defects")).json()["items"]
    assert {title_by_id[defect["requestId"]] for defect in defects} == {"Chipped tile", "Loose hinge"}


async def test_fixed_defect_creates_no_request(sign_handover, customer, admin_client, defect_url):
    await admin_client.patch(defect_url, json={"fixed": True})

    await sign_handover(customer)

    assert await list_requests(admin_client) == []


async def test_late_defect_becomes_request(create_defect, sign_handover, customer, admin_client):
    await sign_handover(customer)

    defect = (await create_defect()).json()

    assert list_ids(await list_requests(admin_client)) == [defect["requestId"]]


async def test_late_defect_records_event(create_defect, sign_handover, customer, admin_client):
    await sign_handover(customer)

    await create_defect()

    [event] = await list_events(admin_client, "request_raised")
    assert event["subjectName"] == "Chipped tile"


async def test_defect_on_closed_job_is_refused(clock, create_defect, sign_handover, customer):
    await sign_handover(customer)
    clock.advance_time(days=366)

    response = await create_defect()

    assert get_error(response) == (422, "maintenance_ended")


async def test_late_fixed_tick_resolves_request(sign_handover, customer, admin_client, defect_url):
    await sign_handover(customer)

    defect = (await admin_client.patch(defect_url, json={"fixed": True})).json()

    [request] = await list_requests(admin_client)
    assert defect["fixed"] is True
    assert (request["status"], request["resolvedAt"]) == ("resolved", "2027-03-01T00:00:00.000000Z")


async def test_late_fixed_tick_leaves_request_rejected(sign_handover, customer, admin_client, defect_url):
    await sign_handover(customer)
    [request] = await list_requests(admin_client)
    request_url = f"/maintenance-requests/{request['id']}"
    await admin_client.patch(request_url, json={"status": "rejected", "comment": {"text": "Duplicate"}})

    await admin_client.patch(defect_url, json={"fixed": True})

    assert (await admin_client.get(request_url)).json()["status"] == "rejected"


async def test_late_untick_reopens_request(sign_handover, customer, admin_client, defect_url):
    await sign_handover(customer)
    await admin_client.patch(defect_url, json={"fixed": True})

    await admin_client.patch(defect_url, json={"fixed": False})

    [request] = await list_requests(admin_client)
    assert (request["status"], request["resolvedAt"]) == ("open", None)


async def test_late_untick_creates_missing_request(sign_handover, customer, admin_client, defect_url):
    await admin_client.patch(defect_url, json={"fixed": True})
    await sign_handover(customer)

    defect = (await admin_client.patch(defect_url, json={"fixed": False})).json()

    assert list_ids(await list_requests(admin_client)) == [defect["requestId"]]


@pytest.mark.parametrize(
    ("description", "expected"),
    [("Chipped tile\r\nBehind the door", "Chipped tile"), ("a" * 80, "a" * 80), ("a" * 81, "a" * 79 + "…")],
)
def test_request_title_is_first_line_up_to_80_characters(description, expected):
    assert build_request_title(description) == expected
