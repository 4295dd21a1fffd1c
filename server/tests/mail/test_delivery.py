import asyncio
from dataclasses import replace
from unittest.mock import patch

import pytest

from dev.server.mailbox import Mailbox, serve_smtp
from ridgecap.mail.tasks import deliver_email, retry_due_emails
from tests.mail.support import extract_code, find_outbox_email
from tests.support.factory import generate_email
from tests.support.responses import get_error


@pytest.fixture
def enqueue_invite(resources, admin_client):
    async def enqueue(**overrides):
        body = {"email": generate_email(), "role": "sales"} | overrides
        await admin_client.post("/invites", json=body)
        return await find_outbox_email(resources, body["email"])

    return enqueue


@pytest.fixture
async def email(enqueue_invite):
    return await enqueue_invite()


async def test_text_and_html_parts_hold_the_same_code(worker_resources, mailbox, email):
    await deliver_email(worker_resources, email.id)

    [received_email] = mailbox.list_emails(email.recipient)
    assert f">{extract_code(received_email.text)}<" in received_email.html


async def test_delivery_deletes_the_outbox_row(worker_resources, mailbox, email):
    await deliver_email(worker_resources, email.id)

    assert await find_outbox_email(worker_resources, email.recipient) is None


async def test_duplicate_tasks_deliver_once(worker_resources, mailbox, email):
    await asyncio.gather(deliver_email(worker_resources, email.id), deliver_email(worker_resources, email.id))

    assert len(mailbox.emails) == 1


async def test_markup_in_a_name_stays_text(worker_resources, mailbox, enqueue_invite):
    email = await enqueue_invite(name="Đường <b>& {{ code }}")

    await deliver_email(worker_resources, email.id)

    assert "Hi Đường <b>& {{ code }}," in mailbox.emails[0].text
    assert "Hi Đường &lt;b&gt;&amp; {{ code }}," in mailbox.emails[0].html


async def test_subject_with_a_line_break_arrives_whole(
    worker_resources, mailbox, factory, company, enqueue_invite
):
    await factory.update_row(company, name="示例住宅\r\nHomes")
    email = await enqueue_invite()

    await deliver_email(worker_resources, email.id)

    assert mailbox.emails[0].subject == "示例住宅 Homes has invited you to Ridgecap"


@pytest.mark.parametrize(
    "recipient", ["o'brien+home@example.com", "zoë@example.com", "zoe@bücher.example.com"]
)
async def test_unusual_address_receives_its_email(worker_resources, mailbox, enqueue_invite, recipient):
    email = await enqueue_invite(email=recipient)

    await deliver_email(worker_resources, email.id)

    assert [received_email.to for received_email in mailbox.emails] == [recipient]


async def test_nothing_is_sent_unencrypted_when_starttls_is_required(worker_resources, mailbox, email):
    settings = worker_resources.settings.model_copy(update={"smtp_starttls": True})

    await deliver_email(replace(worker_resources, settings=settings), email.id)

    assert mailbox.emails == []


async def test_rolled_back_request_leaves_no_email(resources, admin_client):
    first_invite = await admin_client.post("/invites", json={"email": generate_email(), "role": "sales"})
    body = {"id": first_invite.json()["id"], "email": generate_email(), "role": "sales"}

    response = await admin_client.post("/invites", json=body)

    assert get_error(response) == (422, "already_exists")
    assert await find_outbox_email(resources, body["email"]) is None


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(59, 0), (60, 1)])
async def test_failed_delivery_is_retried_after_a_minute(
    worker_resources, clock, smtp_socket, email, elapsed_seconds, expected_count
):
    await deliver_email(worker_resources, email.id)
    clock.advance_time(seconds=elapsed_seconds)
    mailbox = Mailbox()

    async with serve_smtp(mailbox, smtp_socket):
        await deliver_email(worker_resources, email.id)

    assert len(mailbox.emails) == expected_count


async def test_email_is_discarded_after_80_failures(worker_resources, factory, email):
    await factory.update_row(email, failure_count=79)

    await deliver_email(worker_resources, email.id)

    assert await find_outbox_email(worker_resources, email.recipient) is None


async def test_periodic_task_republishes_an_unsent_email(resources, email):
    with patch.object(resources.celery, "send_task") as send_task:
        await retry_due_emails(resources)

    send_task.assert_any_call("mail.deliver_email", [str(email.id)])
