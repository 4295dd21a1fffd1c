import asyncio

from ridgecap.tasks import create_worker
from tests.mail.support import find_outbox_email
from tests.support.factory import generate_email


async def test_celery_task_delivers_an_email(worker_resources, anonymous_client, mailbox):
    recipient = generate_email()
    await anonymous_client.post("/auth/register/code", json={"email": recipient})
    email = await find_outbox_email(worker_resources, recipient)
    task = create_worker(worker_resources.settings).tasks["mail.deliver_email"]

    await asyncio.to_thread(task, str(email.id))

    assert [item.subject for item in mailbox.list_emails(recipient)] == ["Your Ridgecap confirmation code"]


def test_beat_retries_unsent_emails_every_minute(settings):
    schedule = create_worker(settings).conf.beat_schedule

    assert schedule["mail.retry_due_emails"]["schedule"] == 60
