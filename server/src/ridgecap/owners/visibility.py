from uuid import UUID

from sqlalchemy import CompoundSelect, union

from ridgecap.members.models import Member
from ridgecap.quotes.models import Quote
from ridgecap.quotes.visibility import select_visible_quotes


def select_co_owner_ids(customer: Member) -> CompoundSelect[UUID | None]:
    """The current owners who share a home with `customer`. A job has the same owners as its quote."""
    quotes = select_visible_quotes(customer)
    return union(
        quotes.where(Quote.joint_owner_id == customer.id).with_only_columns(Quote.customer_member_id),
        quotes.where(Quote.customer_member_id == customer.id).with_only_columns(Quote.joint_owner_id),
    )
