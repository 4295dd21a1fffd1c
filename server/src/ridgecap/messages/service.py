from uuid import UUID

from sqlalchemy import Select, func, select

from ridgecap.common.errors import RuleError
from ridgecap.files.attachments import get_own_uploads
from ridgecap.jobs.service import get_job
from ridgecap.members.models import Member
from ridgecap.messages.models import Message, ReadMarker
from ridgecap.messages.recipients import list_recipient_ids
from ridgecap.messages.schemas import MessageCreate, MessageQuery
from ridgecap.messages.visibility import select_visible_messages, select_visible_read_markers
from ridgecap.transactions.context import Context, WriteContext


def select_messages(context: Context, filters: MessageQuery) -> Select[Message]:
    query = select_visible_messages(context.actor).where(Message.job_id == filters.job_id)
    return query.order_by(Message.number.desc())


async def create_message(context: WriteContext, body: MessageCreate) -> Message:
    """A closed job still takes messages, because statutory warranties outlast the maintenance period."""
    job = await get_job(context, body.job_id)
    await get_own_uploads(context, body.photo_paths)
    if not body.text and not body.photo_paths:
        raise RuleError("message_empty", "a message requires text or one of photoPaths", field="text")
    last_number = await context.session.scalar(
        select(func.max(Message.number)).where(Message.job_id == job.id)
    )
    message = Message(
        **body.model_dump(exclude={"occurred_at"}),
        company_id=context.company.id,
        number=(last_number or 0) + 1,
        author_id=context.actor.id,
        recipient_ids=await list_recipient_ids(context, job),
        # The e-mail is delayed, so the hold can end before it is built.
        is_email_pending=context.actor.is_customer or not job.is_email_held,
        occurred_at=context.cap_timestamp(body.occurred_at),
        created_at=context.now,
    )
    context.session.add(message)
    return message


async def mark_message_read(context: WriteContext, message_id: UUID) -> ReadMarker:
    """The marker only advances, so a replayed or late request changes nothing."""
    message = await context.fetch_by_id(select_visible_messages(context.actor), message_id)
    return await advance_read_marker(context, context.actor, message)


async def mark_thread_read(context: WriteContext, member: Member, job_id: UUID) -> None:
    query = select_messages(context, MessageQuery(job_id=job_id)).limit(1)
    if newest_message := await context.session.scalar(query):
        await advance_read_marker(context, member, newest_message)


async def advance_read_marker(context: WriteContext, member: Member, message: Message) -> ReadMarker:
    marker = await context.session.scalar(
        select_visible_read_markers(member).where(ReadMarker.job_id == message.job_id)
    )
    if marker is None:
        marker = ReadMarker(
            company_id=context.company.id, job_id=message.job_id, member_id=member.id, message_number=0
        )
        context.session.add(marker)
    marker.message_number = max(marker.message_number, message.number)
    return marker
