from sqlalchemy import Select, exists, select
from sqlalchemy.orm import aliased

from ridgecap.members.models import Member
from ridgecap.quotes.models import Quote


def select_visible_quotes(actor: Member) -> Select[Quote]:
    """A customer sees only the newest sent version of each quote addressed to them."""
    query = select(Quote).where(Quote.company_id == actor.company_id)
    if not actor.is_customer:
        return query
    other = aliased(Quote)
    has_newer_sent_version = exists().where(
        other.lead_id == Quote.lead_id, other.version > Quote.version, other.sent_at.is_not(None)
    )
    is_owner = (Quote.customer_member_id == actor.id) | (Quote.joint_owner_id == actor.id)
    return query.where(is_owner, Quote.sent_at.is_not(None), ~has_newer_sent_version)
