from pathlib import Path
from uuid import UUID, uuid4

import pytest

import ridgecap
from ridgecap.messages.emails import enqueue_thread_emails
from tests.claims.support import open_context
from tests.mail.support import pop_subjects
from tests.support.factory import generate_email
from tests.support.responses import get_error


async def issue_frame_claim(job):
    await job.complete_stage(1)
    return await job.issue_claim("Frame", "300.00")


async def send_variation(client, job):
    variation_id = str(uuid4())
    item = {"description": "Skylight", "qty": "1", "unitPrice": "50.00"}
    body = {"id": variation_id, "jobId": job.id, "reason": "Skylight", "items": [item]}
    (await client.post("/variations", json=body)).raise_for_status()
    (
        await client.post(f"/variations/{variation_id}/send", json={"expectedTotal": "50.00"})
    ).raise_for_status()


@pytest.mark.parametrize("has_account", [False, True])
async def test_customer_gets_no_email(resources, admin_client, create_job, customer, email, has_account):
    recipient = customer.email if has_account else email
    job = await create_job(email=recipient)

    await job.void_claim(await issue_frame_claim(job))
    await send_variation(admin_client, job)
    await job.complete_stage(2)

    assert await pop_subjects(resources, recipient) == []


@pytest.mark.parametrize(("is_invited", "expected_count"), [(False, 0), (True, 1)])
async def test_message_is_emailed_only_after_the_invite(
    resources, admin, admin_client, create_job, customer, is_invited, expected_count
):
    job = await create_job(email=customer.email)
    if is_invited:
        await job.invite_to_portal()
        await pop_subjects(resources, customer.email)
    (
        await admin_client.post("/messages", json={"jobId": job.id, "text": "Bricks arrive Monday"})
    ).raise_for_status()

    async with open_context(resources, admin) as context:
        await enqueue_thread_emails(context.session, context.company, UUID(job.id), context.now)

    assert len(await pop_subjects(resources, customer.email)) == expected_count


async def test_message_from_before_the_invite_is_not_emailed(
    resources, admin, admin_client, create_job, customer
):
    job = await create_job(email=customer.email)
    (await admin_client.post("/messages", json={"jobId": job.id, "text": "Testing"})).raise_for_status()
    await job.invite_to_portal()
    await pop_subjects(resources, customer.email)

    async with open_context(resources, admin) as context:
        await enqueue_thread_emails(context.session, context.company, UUID(job.id), context.now)

    assert await pop_subjects(resources, customer.email) == []


def test_only_emails_about_no_job_bypass_the_hold():
    paths = Path(ridgecap.__file__).parent.rglob("*.py")

    packages = {path.parent.name for path in paths if "import enqueue_email" in path.read_text()}

    assert packages == {"accounts", "exports", "jobs", "members"}


async def test_staff_are_still_emailed(resources, create_job, supervisor):
    job = await create_job(completed_count=2, supervisorId=str(supervisor.id))

    await job.complete_stage(2)

    assert len(await pop_subjects(resources, supervisor.email)) == 1


async def test_other_job_of_the_customer_is_still_emailed(resources, create_job, customer):
    other_job = await create_job(email=customer.email)
    await other_job.invite_to_portal()
    await pop_subjects(resources, customer.email)
    await create_job(email=customer.email)

    await issue_frame_claim(other_job)

    assert await pop_subjects(resources, customer.email) == ["Tax invoice INV-0001 from Banksia Homes"]


async def test_corrected_recipient_is_not_invited(resources, admin_client, create_job):
    job = await create_job()
    new_email = generate_email()

    path = f"/quotes/{job.record['quoteId']}/recipient"
    (await admin_client.post(path, json={"email": new_email})).raise_for_status()

    assert await pop_subjects(resources, new_email) == []


async def test_joint_owner_is_invited_only_with_the_first_owner(resources, admin_client, create_job):
    job = await create_job()
    owner = {"name": "Sam Okafor", "email": generate_email()}
    (await admin_client.post(f"/leads/{job.record['leadId']}/owners", json=owner)).raise_for_status()
    held_subjects = await pop_subjects(resources, owner["email"])

    await job.invite_to_portal()

    assert held_subjects == []
    assert await pop_subjects(resources, owner["email"]) == ["Banksia Homes has invited you to Ridgecap"]


async def test_resending_an_invite_is_refused(sales_client, create_job):
    job = await create_job()

    response = await sales_client.post(f"/members/{job.record['customerMemberId']}/invite")

    assert get_error(response) == (422, "customer_email_held")


async def test_quote_for_another_home_invites_the_customer(
    resources, factory, sales, sales_client, create_job, email
):
    await create_job()
    quote = await factory.create_quote(await factory.create_lead(sales, email=email))

    (await sales_client.post(f"/quotes/{quote.id}/send", json={})).raise_for_status()

    assert await pop_subjects(resources, email) == ["Banksia Homes has invited you to Ridgecap"]


async def test_repeated_invite_sends_one_email(resources, create_job, email):
    job = await create_job()

    await job.invite_to_portal()
    await job.invite_to_portal()

    assert await pop_subjects(resources, email) == ["Banksia Homes has invited you to Ridgecap"]


async def test_customer_with_an_account_is_told_about_the_job(resources, create_job, customer):
    job = await create_job(email=customer.email)

    await job.invite_to_portal()

    assert await pop_subjects(resources, customer.email) == [
        "Follow your home with Banksia Homes in Ridgecap"
    ]
