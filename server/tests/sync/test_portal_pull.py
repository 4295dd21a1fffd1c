from ridgecap.quotes.models import QuoteStatus
from tests.support.responses import get_error, list_ids


async def pull_portal(client):
    return (await client.get("/portal")).json()


async def test_customer_receives_own_job(customer_client, job):
    assert list_ids((await pull_portal(customer_client))["portalJob"]) == [str(job.id)]


async def test_another_customer_receives_only_company_and_own_member(
    factory, other_customer_client, job, supervisor
):
    await factory.create_stage(job)
    await factory.create_note(job, supervisor, shared_with_customer=True)
    await factory.create_request(job)

    portal = await pull_portal(other_customer_client)

    assert [name for name, records in portal.items() if records] == ["portalCompany", "member"]


async def test_private_note_is_excluded(factory, customer_client, job, supervisor):
    await factory.create_note(job, supervisor)

    assert (await pull_portal(customer_client))["portalNote"] == []


async def test_shared_note_has_no_coordinates(factory, customer_client, job, supervisor):
    await factory.create_note(job, supervisor, shared_with_customer=True, lat=-37.8, lng=144.9)

    [note] = (await pull_portal(customer_client))["portalNote"]

    assert note.keys().isdisjoint({"lat", "lng"})


async def test_only_newest_sent_version_is_included(factory, customer_client, customer, lead):
    await factory.create_sent_quote(lead, customer, version=1, status=QuoteStatus.DECLINED)
    newest_sent_quote = await factory.create_sent_quote(lead, customer, version=2)
    await factory.create_quote(lead, version=3)

    assert list_ids((await pull_portal(customer_client))["portalQuote"]) == [str(newest_sent_quote.id)]


async def test_only_referenced_staff_are_included(customer_client, job, supervisor, admin):
    assert list_ids((await pull_portal(customer_client))["portalMember"]) == [str(supervisor.id)]


async def test_unchanged_view_answers_not_modified(customer_client, job):
    etag = (await customer_client.get("/portal")).headers["ETag"]

    response = await customer_client.get("/portal", headers={"If-None-Match": etag})

    assert response.status_code == 304


async def test_changed_view_is_sent_again(factory, customer_client, job):
    etag = (await customer_client.get("/portal")).headers["ETag"]
    await factory.create_stage(job)

    response = await customer_client.get("/portal", headers={"If-None-Match": etag})

    assert response.status_code == 200


async def test_staff_cannot_pull_portal(admin_client):
    assert get_error(await admin_client.get("/portal")) == (403, "forbidden")
