from sqlalchemy import Select, select

from ridgecap.companies.models import Company
from ridgecap.members.models import Member


def select_visible_companies(actor: Member) -> Select[Company]:
    return select(Company).where(Company.id == actor.company_id)
