from uuid import UUID

from sqlalchemy import Select, select, true

from ridgecap.jobs.visibility import select_records_of_visible_jobs, select_visible_job_ids
from ridgecap.members.models import Member
from ridgecap.messages.models import Message, ReadMarker

PORTAL_MESSAGE_COUNT = 100


def select_visible_messages(actor: Member) -> Select[Message]:
    return select_records_of_visible_jobs(Message, actor)


def select_newest_messages(actor: Member) -> Select[Message]:
    """The last PORTAL_MESSAGE_COUNT messages of each thread, at a cost that its length does not affect."""
    jobs = select_visible_job_ids(actor).subquery()
    newest = (
        select(Message.id)
        .where(Message.job_id == jobs.c.id)
        .order_by(Message.number.desc())
        .limit(PORTAL_MESSAGE_COUNT)
        .correlate(jobs)
        .lateral()
    )
    return select(Message).where(Message.id.in_(select(newest.c.id).join_from(jobs, newest, true())))


def select_other_author_ids(actor: Member) -> Select[UUID]:
    messages = select_visible_messages(actor).where(Message.author_id != actor.id)
    return messages.with_only_columns(Message.author_id)


def select_visible_read_markers(actor: Member) -> Select[ReadMarker]:
    return select_records_of_visible_jobs(ReadMarker, actor).where(ReadMarker.member_id == actor.id)
