from sqlalchemy import Select

from ridgecap.jobs.visibility import select_records_of_visible_jobs
from ridgecap.members.models import Member
from ridgecap.selections.models import Selection


def select_visible_selections(actor: Member) -> Select[Selection]:
    return select_records_of_visible_jobs(Selection, actor)
