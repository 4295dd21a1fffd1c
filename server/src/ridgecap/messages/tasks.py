from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, func, select

from ridgecap.messages.emails import enqueue_thread_emails
from ridgecap.messages.models import Message
from ridgecap.resources import Resources
from ridgecap.transactions.transaction import lock_company, open_transaction

# A thread is e-mailed once it has had no message for IDLE_DELAY, or after MAX_DELAY if it stays active.
IDLE_DELAY = timedelta(minutes=10)
MAX_DELAY = timedelta(hours=1)


def select_due_threads(now: datetime) -> Select[UUID, UUID]:
    is_idle = func.max(Message.created_at) <= now - IDLE_DELAY
    is_overdue = func.min(Message.created_at) <= now - MAX_DELAY
    return (
        select(Message.company_id, Message.job_id)
        .where(Message.is_email_pending)
        .group_by(Message.company_id, Message.job_id)
        .having(is_idle | is_overdue)
    )


async def email_unread_messages(resources: Resources) -> None:
    now = resources.clock()
    async with resources.create_read_session() as session:
        threads = (await session.execute(select_due_threads(now))).all()
    for company_id, job_id in threads:
        async with open_transaction(resources) as session:
            await enqueue_thread_emails(session, await lock_company(session, company_id), job_id, now)
