from sqlalchemy import Select, false, select

from ridgecap.house_templates.models import HouseTemplate
from ridgecap.members.models import Member


def select_visible_house_templates(actor: Member) -> Select[HouseTemplate]:
    query = select(HouseTemplate).where(HouseTemplate.company_id == actor.company_id)
    return query.where(false()) if actor.is_customer else query
