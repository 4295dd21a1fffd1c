from sqlalchemy import Select

from ridgecap.handover.models import Defect, Handover
from ridgecap.jobs.visibility import select_records_of_visible_jobs
from ridgecap.members.models import Member


def select_visible_handovers(actor: Member) -> Select[Handover]:
    return select_records_of_visible_jobs(Handover, actor)


def select_signed_handovers(actor: Member) -> Select[Handover]:
    return select_visible_handovers(actor).where(Handover.signed_at.is_not(None))


def select_visible_defects(actor: Member) -> Select[Defect]:
    return select_records_of_visible_jobs(Defect, actor)
