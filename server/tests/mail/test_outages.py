"""Requests and e-mail delivery while SMTP or the broker refuses connections."""

import asyncio

import pytest
from sqlalchemy import delete

from dev.server.mailbox import Mailbox, serve_smtp
from dev.server.settings import create_local_settings
from ridgecap.app import create_app
from ridgecap.mail.models import OutboxEmail
from ridgecap.mail.tasks import deliver_email
from ridgecap.transactions.transaction import open_transaction
from tests.mail.processes import find_free_port, run_redis, run_worker, wait_for_output
from tests.mail.support import find_outbox_email
from tests.support.clock import FakeClock

# A quarter of the app's request timeout.
RESPONSE_TIMEOUT_SECONDS = 5


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
async def app(database_url, redis_port, smtp_socket, tmp_path):
    """An API with an empty outbox, whose broker and SMTP server are down until the test starts them."""
    settings = create_local_settings(
        database_url=database_url,
        broker_url=f"redis://127.0.0.1:{redis_port}/0",
        storage_directory=tmp_path,
        smtp_port=smtp_socket.getsockname()[1],
    )
    app = create_app(settings, FakeClock())
    async with app.router.lifespan_context(app):
        async with open_transaction(app.state.resources) as session:
            await session.execute(delete(OutboxEmail))
        yield app


@pytest.fixture
async def accept_quote(factory, lead, customer, customer_client):
    quote = await factory.create_sent_quote(lead, customer, number=7)

    async def accept():
        async with asyncio.timeout(RESPONSE_TIMEOUT_SECONDS):
            return await customer_client.post(f"/quotes/{quote.id}/accept")

    return accept


@pytest.fixture
async def redis_server(redis_port, tmp_path):
    async with run_redis(redis_port, tmp_path):
        yield


async def wait_for_tasks(worker, task_count):
    for _ in range(task_count):
        await wait_for_output(worker, "succeeded in")


def list_subjects(mailbox):
    return [email.subject for email in mailbox.emails]


async def test_request_succeeds_while_the_broker_is_down(mailbox, accept_quote):
    assert (await accept_quote()).status_code == 200


async def test_request_succeeds_while_smtp_is_down(redis_server, accept_quote):
    assert (await accept_quote()).status_code == 200


async def test_worker_process_delivers_an_email_through_redis(redis_server, resources, mailbox, accept_quote):
    async with run_worker(resources.settings) as worker:
        await accept_quote()
        await wait_for_tasks(worker, 1)

    assert list_subjects(mailbox) == ["Test Customer accepted quote Q-7"]


async def test_email_is_delivered_once_the_broker_is_back(
    resources, redis_port, tmp_path, mailbox, accept_quote
):
    await accept_quote()

    async with run_redis(redis_port, tmp_path), run_worker(resources.settings) as worker:
        # The message that beat publishes every minute.
        resources.celery.send_task("mail.retry_due_emails")
        await wait_for_tasks(worker, 2)

    assert list_subjects(mailbox) == ["Test Customer accepted quote Q-7"]


async def test_email_is_delivered_once_smtp_is_back(
    redis_server, resources, clock, smtp_socket, sales, accept_quote
):
    await accept_quote()
    email = await find_outbox_email(resources, sales.email)
    await deliver_email(resources, email.id)
    clock.advance_time(minutes=1)
    mailbox = Mailbox()

    async with serve_smtp(mailbox, smtp_socket):
        await deliver_email(resources, email.id)

    assert list_subjects(mailbox) == ["Test Customer accepted quote Q-7"]
