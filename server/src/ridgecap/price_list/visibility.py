from sqlalchemy import Select, false, select

from ridgecap.members.models import Member
from ridgecap.price_list.models import PriceListItem


def select_visible_price_list_items(actor: Member) -> Select[PriceListItem]:
    query = select(PriceListItem).where(PriceListItem.company_id == actor.company_id)
    return query.where(false()) if actor.is_customer else query
