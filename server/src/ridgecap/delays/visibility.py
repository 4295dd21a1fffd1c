from sqlalchemy import Select

from ridgecap.delays.models import Delay
from ridgecap.jobs.visibility import select_records_of_visible_jobs
from ridgecap.members.models import Member


def select_visible_delays(actor: Member) -> Select[Delay]:
    query = select_records_of_visible_jobs(Delay, actor)
    return query.where(Delay.shared_with_customer) if actor.is_customer else query
