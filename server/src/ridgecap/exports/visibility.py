from datetime import datetime

from sqlalchemy import Select, false, select

from ridgecap.exports.models import Export
from ridgecap.members.models import Member, Role


def can_read_exports(member: Member) -> bool:
    return member.active and member.role is Role.ADMIN


def select_visible_exports(actor: Member, now: datetime) -> Select[Export]:
    query = select(Export).where(
        Export.company_id == actor.company_id, Export.expires_at.is_(None) | (Export.expires_at > now)
    )
    return query if can_read_exports(actor) else query.where(false())
