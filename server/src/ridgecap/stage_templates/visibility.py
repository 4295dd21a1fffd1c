from sqlalchemy import Select, false, select

from ridgecap.members.models import Member
from ridgecap.stage_templates.models import StageTemplate


def select_visible_stage_templates(actor: Member) -> Select[StageTemplate]:
    query = select(StageTemplate).where(StageTemplate.company_id == actor.company_id)
    return query.where(false()) if actor.is_customer else query
