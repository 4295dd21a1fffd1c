import pytest

from ridgecap.members.models import Role
from ridgecap.messages.tasks import email_unread_messages
from tests.mail.support import pop_emails, pop_subjects
from tests.messages.support import mark_read, send_message


@pytest.fixture
def run_task_after(resources, clock):
    async def run(minutes):
        clock.advance_time(minutes=minutes)
        await email_unread_messages(resources)

    return run


async def test_run_of_messages_is_one_email(resources, job, customer, supervisor_client, run_task_after):
    for _ in range(3):
        await send_message(supervisor_client, job)

    await run_task_after(10)

    assert await pop_subjects(resources, customer.email) == [f"3 new messages about {job.address}"]


async def test_email_quotes_the_message_as_text(resources, job, customer, supervisor_client, run_task_after):
    await send_message(supervisor_client, job, "Use <b>gate</b> 2")

    await run_task_after(10)

    [email] = await pop_emails(resources, customer.email)
    assert "Use &lt;b&gt;gate&lt;/b&gt; 2" in email.html_body


async def test_email_waits_while_the_thread_is_active(
    resources, job, customer, supervisor_client, run_task_after
):
    await send_message(supervisor_client, job)
    await run_task_after(9)
    await send_message(supervisor_client, job)

    await run_task_after(9)

    assert await pop_subjects(resources, customer.email) == []


async def test_active_thread_is_emailed_after_an_hour(
    resources, job, customer, supervisor_client, run_task_after
):
    for _ in range(7):
        await send_message(supervisor_client, job)
        await run_task_after(9)

    assert await pop_subjects(resources, customer.email) == [f"7 new messages about {job.address}"]


async def test_both_owners_are_emailed(resources, factory, company, job, supervisor_client, run_task_after):
    joint_owner = await factory.create_member(company, Role.CUSTOMER)
    await factory.update_row(job, joint_owner_id=joint_owner.id)
    await send_message(supervisor_client, job)

    await run_task_after(10)

    assert await pop_subjects(resources, joint_owner.email) == [f"New message about {job.address}"]


async def test_removed_owner_is_not_emailed(
    resources, factory, company, job, supervisor_client, run_task_after
):
    joint_owner = await factory.create_member(company, Role.CUSTOMER)
    await factory.update_row(job, joint_owner_id=joint_owner.id)
    await send_message(supervisor_client, job)
    await factory.update_row(job, joint_owner_id=None)

    await run_task_after(10)

    assert await pop_subjects(resources, joint_owner.email) == []


async def test_message_is_emailed_once(resources, job, supervisor, customer_client, run_task_after):
    await send_message(customer_client, job)

    await run_task_after(10)
    await run_task_after(10)

    assert await pop_subjects(resources, supervisor.email) == [f"New message about {job.address}"]


async def test_read_message_is_not_emailed(
    resources, job, customer, customer_client, supervisor_client, run_task_after
):
    await mark_read(customer_client, await send_message(supervisor_client, job))

    await run_task_after(10)

    assert await pop_subjects(resources, customer.email) == []


@pytest.mark.parametrize("changes", [{"email_notifications": False}, {"active": False}])
async def test_member_who_opted_out_or_left_is_not_emailed(
    resources, factory, job, customer, supervisor_client, run_task_after, changes
):
    await send_message(supervisor_client, job)
    await factory.update_row(customer, **changes)

    await run_task_after(10)

    assert await pop_subjects(resources, customer.email) == []
