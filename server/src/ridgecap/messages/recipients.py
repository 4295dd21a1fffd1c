"""Who is notified of a message: the other side of the thread. An event for each would flood the updates."""

from uuid import UUID

from sqlalchemy import select

from ridgecap.events.recipients import Party, list_party_members
from ridgecap.jobs.models import Job
from ridgecap.members.models import STAFF_ROLES, Member
from ridgecap.messages.models import Message
from ridgecap.transactions.context import WriteContext


async def list_recipient_ids(context: WriteContext, job: Job) -> list[UUID]:
    if not context.actor.is_customer:
        return await list_party_ids(context, job, {Party.CUSTOMER})
    responsible_ids = await list_party_ids(context, job, {Party.SUPERVISOR}) or await list_party_ids(
        context, job, {Party.SELLER, Party.ADMINS}
    )
    return list({*responsible_ids, *await list_staff_author_ids(context, job)})


async def list_party_ids(context: WriteContext, job: Job, parties: set[Party]) -> list[UUID]:
    members = await list_party_members(
        context.session, job, parties, job_id=job.id, actor_id=context.actor.id
    )
    return [member.id for member in members]


async def list_staff_author_ids(context: WriteContext, job: Job) -> list[UUID]:
    author_ids = select(Message.author_id).where(Message.job_id == job.id)
    query = select(Member.id).where(Member.id.in_(author_ids), Member.active, Member.role.in_(STAFF_ROLES))
    return list(await context.session.scalars(query))
