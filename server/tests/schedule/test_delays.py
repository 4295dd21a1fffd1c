from uuid import uuid4

from sqlalchemy import select

from ridgecap.mail.models import OutboxEmail
from tests.schedule.support import get_planned_finish, log_delay
from tests.sync.support import pull_page


async def list_delay_events(customer_client):
    events = (await customer_client.get("/portal")).json()["event"]
    return [event for event in events if event["kind"] == "delay_shared"]


async def test_delay_moves_finish(supervisor_client, job, stages):
    await log_delay(supervisor_client, stages[0])

    assert await get_planned_finish(supervisor_client, job) == "2027-04-20"


async def test_replayed_delay_moves_finish_once(supervisor_client, job, stages):
    request = {"headers": {"Idempotency-Key": str(uuid4())}, "id": str(uuid4())}
    await log_delay(supervisor_client, stages[0], **request)

    await log_delay(supervisor_client, stages[0], **request)

    assert await get_planned_finish(supervisor_client, job) == "2027-04-20"


async def test_editing_delay_replans(supervisor_client, job, stages):
    delay = (await log_delay(supervisor_client, stages[0])).json()

    await supervisor_client.patch(f"/delays/{delay['id']}", json={"dayCount": 1})

    assert await get_planned_finish(supervisor_client, job) == "2027-04-19"


async def test_deleting_delay_restores_finish(supervisor_client, job, stages):
    delay = (await log_delay(supervisor_client, stages[0])).json()

    await supervisor_client.delete(f"/delays/{delay['id']}")

    assert await get_planned_finish(supervisor_client, job) == "2027-04-16"


async def test_delay_cannot_move_to_stage_of_another_job(factory, sales, customer, supervisor_client, stages):
    delay = (await log_delay(supervisor_client, stages[0])).json()
    other_stage = await factory.create_stage(await factory.create_job(sales, customer))

    response = await supervisor_client.patch(f"/delays/{delay['id']}", json={"stageId": str(other_stage.id)})

    assert response.status_code == 404


async def test_unshared_delay_moves_customer_dates(supervisor_client, customer_client, job, stages):
    await log_delay(supervisor_client, stages[0])

    assert await get_planned_finish(customer_client, job) == "2027-04-20"


async def test_unshared_delay_is_absent_from_portal(supervisor_client, customer_client, stages):
    await log_delay(supervisor_client, stages[0])

    assert (await customer_client.get("/portal")).json()["portalDelay"] == []


async def test_sharing_records_cause_and_new_finish(supervisor_client, customer_client, stages):
    delay = (await log_delay(supervisor_client, stages[0])).json()

    await supervisor_client.patch(f"/delays/{delay['id']}", json={"sharedWithCustomer": True})

    [event] = await list_delay_events(customer_client)
    assert (event["subjectName"], event["details"]["dueDate"]) == ("Rain", "2027-04-20")


async def test_sharing_emails_new_finish(resources, supervisor_client, customer, stages):
    await log_delay(supervisor_client, stages[0], sharedWithCustomer=True)

    async with resources.create_read_session() as session:
        subjects = await session.scalars(
            select(OutboxEmail.subject).where(OutboxEmail.recipient == customer.email)
        )
    assert subjects.all() == ["Your home is now expected to finish on 20 April 2027"]


async def test_editing_note_of_shared_delay_records_no_event(supervisor_client, customer_client, stages):
    delay = (await log_delay(supervisor_client, stages[0], sharedWithCustomer=True)).json()

    await supervisor_client.patch(f"/delays/{delay['id']}", json={"note": "40 mm overnight"})

    assert len(await list_delay_events(customer_client)) == 1


async def test_unsharing_hides_event_from_customer(supervisor_client, customer_client, stages):
    delay = (await log_delay(supervisor_client, stages[0], sharedWithCustomer=True)).json()

    await supervisor_client.patch(f"/delays/{delay['id']}", json={"sharedWithCustomer": False})

    assert await list_delay_events(customer_client) == []


async def test_resharing_shows_only_the_new_event(supervisor_client, customer_client, stages):
    delay = (await log_delay(supervisor_client, stages[0], sharedWithCustomer=True)).json()
    await supervisor_client.patch(f"/delays/{delay['id']}", json={"sharedWithCustomer": False})

    await supervisor_client.patch(f"/delays/{delay['id']}", json={"sharedWithCustomer": True, "dayCount": 1})

    [event] = await list_delay_events(customer_client)
    assert event["details"]["dueDate"] == "2027-04-19"


async def test_unsharing_does_not_send_the_event_to_staff_again(supervisor_client, stages):
    delay = (await log_delay(supervisor_client, stages[0], sharedWithCustomer=True)).json()
    cursor = (await pull_page(supervisor_client))["cursor"]

    await supervisor_client.patch(f"/delays/{delay['id']}", json={"sharedWithCustomer": False})

    page = (await supervisor_client.get("/sync", params={"cursor": cursor})).json()
    assert [name for name, records in page["records"].items() if records] == ["delay"]
