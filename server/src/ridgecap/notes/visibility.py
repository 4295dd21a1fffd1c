from sqlalchemy import Select

from ridgecap.jobs.visibility import select_records_of_visible_jobs
from ridgecap.members.models import Member
from ridgecap.notes.models import Note


def select_visible_notes(actor: Member) -> Select[Note]:
    query = select_records_of_visible_jobs(Note, actor)
    return query.where(Note.shared_with_customer) if actor.is_customer else query
