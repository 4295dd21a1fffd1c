from sqlalchemy import Select

from ridgecap.jobs.visibility import select_records_of_visible_jobs
from ridgecap.members.models import Member
from ridgecap.payments.models import Payment


def select_visible_payments(actor: Member) -> Select[Payment]:
    return select_records_of_visible_jobs(Payment, actor)
