"""One e-mail for a run of messages, to each recipient who has not read them in the app."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.companies.models import Company
from ridgecap.events.email_content import Wording
from ridgecap.jobs.email_hold import enqueue_job_email
from ridgecap.jobs.models import Job
from ridgecap.jobs.visibility import select_visible_job_ids
from ridgecap.members.models import Member
from ridgecap.messages.models import Message, ReadMarker
from ridgecap.messages.visibility import select_visible_read_markers

MAX_QUOTED_MESSAGE_COUNT = 5


async def enqueue_thread_emails(session: AsyncSession, company: Company, job_id: UUID, now: datetime) -> None:
    """The caller holds the company lock, so concurrent runs e-mail each message once."""
    job = await session.get_one(Job, job_id)
    is_pending = (Message.job_id == job.id) & Message.is_email_pending
    messages = (await session.scalars(select(Message).where(is_pending).order_by(Message.number))).all()
    recipient_ids = {member_id for message in messages for member_id in message.recipient_ids}
    recipients = select(Member).where(Member.id.in_(recipient_ids), Member.active, Member.email_notifications)
    for member in (await session.scalars(recipients)).all():
        if unread_messages := await list_unread_messages(session, member, job, messages):
            wording = await build_wording(session, job, unread_messages)
            await enqueue_job_email(
                session,
                member,
                job_id=job.id,
                subject=wording.heading,
                template_name="event",
                variables={"company": company, "member": member, "wording": wording, "details": {}},
                now=now,
            )
    # A bulk statement bypasses the change log: phones do not receive this column.
    await session.execute(update(Message).where(is_pending).values(is_email_pending=False))


async def list_unread_messages(
    session: AsyncSession, member: Member, job: Job, messages: Sequence[Message]
) -> list[Message]:
    # A customer may have lost access to the job since the message was sent.
    if not await session.scalar(select_visible_job_ids(member).where(Job.id == job.id)):
        return []
    marker = await session.scalar(select_visible_read_markers(member).where(ReadMarker.job_id == job.id))
    read_number = marker.message_number if marker else 0
    return [
        message for message in messages if message.number > read_number and member.id in message.recipient_ids
    ]


async def build_wording(session: AsyncSession, job: Job, messages: Sequence[Message]) -> Wording:
    quoted_messages = messages[-MAX_QUOTED_MESSAGE_COUNT:]
    count_text = "New message" if len(messages) == 1 else f"{len(messages)} new messages"
    is_complete = len(quoted_messages) == len(messages)
    return Wording(
        heading=f"{count_text} about {job.address}",
        message="Here's what you missed:" if is_complete else f"Here are the last {len(quoted_messages)}:",
        quotation="\n\n".join([await format_message(session, message) for message in quoted_messages]),
        next_step="reply",
    )


async def format_message(session: AsyncSession, message: Message) -> str:
    author = await session.get_one(Member, message.author_id)
    photo_count = len(message.photo_paths)
    photo_text = {0: "", 1: "(1 photo)"}.get(photo_count, f"({photo_count} photos)")
    return " ".join(filter(None, [f"{author.name}:", message.text, photo_text]))
