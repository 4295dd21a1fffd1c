import asyncio

import pytest

from ridgecap.checklists.models import ChecklistItem
from ridgecap.jobs.models import JobStatus
from ridgecap.stages.models import StageState
from tests.mail.support import pop_subjects
from tests.owners.support import list_update_kinds, pull_portal
from tests.selections.builders import choose_option, get_selection, submit_selections
from tests.variations.builders import approve_variation, create_draft, post_action


@pytest.fixture
def owner_clients(customer_client, partner_client):
    return customer_client, partner_client


@pytest.fixture
async def sent_variation(sales_client, joint_job):
    return (await post_action(sales_client, await create_draft(sales_client, joint_job), "send")).json()


@pytest.fixture
async def roof(factory, company):
    return await factory.create_category(company)


@pytest.fixture
async def options(factory, roof):
    return [await factory.create_option(roof, name=name) for name in ("Charcoal", "Dune")]


@pytest.fixture
async def selection(factory, joint_job, roof):
    return await factory.create_selection(joint_job, roof)


@pytest.fixture
async def sign_handover(factory, create_client, joint_job):
    await factory.create_stage(joint_job, state=StageState.COMPLETE)
    await factory.update_row(joint_job, status=JobStatus.HANDOVER)
    await factory.create_handover(joint_job, checklist=[ChecklistItem(text="Keys", done=True)])

    async def sign_as(member):
        signature = await factory.create_file(member)
        body = {"jobId": str(joint_job.id), "signerName": member.name, "signaturePath": signature.path}
        return await create_client(member).post("/handover/sign", json=body)

    return sign_as


def list_status_codes(responses):
    return sorted(response.status_code for response in responses)


async def test_other_owner_learns_who_accepted(customer_client, partner_client, partner, joint_quote):
    await partner_client.post(f"/quotes/{joint_quote['id']}/accept")

    [quote] = await pull_portal(customer_client, "portalQuote")
    assert quote["respondedBy"] == str(partner.id)
    assert await list_update_kinds(customer_client) == ["quote_accepted", "quote_sent"]


async def test_other_owner_reads_why_a_quote_was_declined(
    customer_client, partner_client, partner, joint_quote
):
    await partner_client.post(f"/quotes/{joint_quote['id']}/decline", json={"reason": "Over budget"})

    [quote] = await pull_portal(customer_client, "portalQuote")
    assert (quote["respondedBy"], quote["declineReason"]) == (str(partner.id), "Over budget")
    assert "quote_declined" in await list_update_kinds(customer_client)


async def test_seller_is_emailed_who_accepted(resources, sales, partner_client, joint_quote):
    await partner_client.post(f"/quotes/{joint_quote['id']}/accept")

    assert await pop_subjects(resources, sales.email) == ["Sam Lee accepted quote Q-1001"]


async def test_one_of_two_concurrent_answers_to_a_quote_wins(customer_client, partner_client, joint_quote):
    responses = await asyncio.gather(
        customer_client.post(f"/quotes/{joint_quote['id']}/accept"),
        partner_client.post(f"/quotes/{joint_quote['id']}/decline", json={"reason": "Over budget"}),
    )

    assert list_status_codes(responses) == [200, 422]


async def test_selection_records_who_chose_and_who_submitted(
    customer, customer_client, partner, partner_client, joint_job, selection, options
):
    await choose_option(customer_client, selection, options[0])
    await submit_selections(partner_client, joint_job, "0")

    record = await get_selection(customer_client, selection)
    assert (record["chosenBy"], record["submittedBy"]) == (str(customer.id), str(partner.id))
    assert "colours_submitted" in await list_update_kinds(customer_client)


async def test_concurrent_choices_conflict(owner_clients, selection, options):
    bodies = [{"optionId": str(option.id), "expectedValues": {"optionId": None}} for option in options]

    responses = await asyncio.gather(
        *(
            client.patch(f"/selections/{selection.id}", json=body)
            for client, body in zip(owner_clients, bodies, strict=True)
        )
    )

    assert list_status_codes(responses) == [200, 409]


async def test_submission_is_refused_after_the_other_owner_swaps_a_choice(
    customer_client, partner_client, joint_job, selection, options
):
    await choose_option(partner_client, selection, options[1])

    body = {"jobId": str(joint_job.id), "expectedTotal": "0", "expectedOptionIds": [str(options[0].id)]}
    response = await customer_client.post("/selections/submit", json=body)

    assert response.json()["code"] == "selections_changed"
    assert (await get_selection(customer_client, selection))["status"] == "open"


async def test_concurrent_submissions_are_recorded_once(owner_clients, joint_job, selection, options):
    await choose_option(owner_clients[0], selection, options[0])

    responses = await asyncio.gather(*(submit_selections(client, joint_job, "0") for client in owner_clients))

    kinds = [event["kind"] for event in await pull_portal(owner_clients[0], "event")]
    assert (list_status_codes(responses), kinds.count("colours_submitted")) == ([200, 200], 1)


async def test_other_owner_learns_who_approved(customer_client, partner, partner_client, sent_variation):
    await approve_variation(partner_client, sent_variation)

    [variation] = await pull_portal(customer_client, "variation")
    assert variation["respondedBy"] == str(partner.id)
    assert "variation_approved" in await list_update_kinds(customer_client)


async def test_one_of_two_concurrent_approvals_wins(owner_clients, sent_variation):
    responses = await asyncio.gather(*(approve_variation(client, sent_variation) for client in owner_clients))

    assert list_status_codes(responses) == [200, 422]


async def test_handover_records_who_signed(sign_handover, partner, customer_client):
    handover = (await sign_handover(partner)).json()

    assert handover["signedBy"] == str(partner.id)
    assert "handover_signed" in await list_update_kinds(customer_client)


async def test_one_of_two_concurrent_signatures_wins(sign_handover, customer, partner):
    assert list_status_codes(await asyncio.gather(sign_handover(customer), sign_handover(partner))) == [
        200,
        422,
    ]


async def test_other_owner_learns_of_a_comment(factory, customer_client, partner_client, joint_job):
    request = await factory.create_request(joint_job)

    await partner_client.post("/comments", json={"requestId": str(request.id), "text": "Still dripping"})

    assert "request_commented" in await list_update_kinds(customer_client)
