from sqlalchemy import Select, false, select

from ridgecap.leads.models import Lead
from ridgecap.members.models import Member


def select_visible_leads(actor: Member) -> Select[Lead]:
    query = select(Lead).where(Lead.company_id == actor.company_id)
    return query.where(false()) if actor.is_customer else query
