from sqlalchemy import Select, false, select

from ridgecap.members.models import Invite, Member


def select_visible_members(actor: Member) -> Select[Member]:
    query = select(Member).where(Member.company_id == actor.company_id)
    return query.where(Member.id == actor.id) if actor.is_customer else query


def select_visible_invites(actor: Member) -> Select[Invite]:
    query = select(Invite).where(Invite.company_id == actor.company_id)
    return query.where(false()) if actor.is_customer else query
