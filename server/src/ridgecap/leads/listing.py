"""The lead list. Its statement is built once for each combination of filters."""

from functools import lru_cache
from typing import Any

from fastapi import Response
from sqlalchemy import Select, and_, bindparam

from ridgecap.common.json_pages import fetch_json_page, select_json_page
from ridgecap.leads.models import Lead
from ridgecap.leads.records import LeadSummary
from ridgecap.leads.schemas import LeadQuery
from ridgecap.leads.search import find_phone_pattern, list_word_patterns
from ridgecap.leads.visibility import select_visible_leads
from ridgecap.members.actor_parameters import create_actor_placeholder, get_actor_parameters
from ridgecap.members.models import Role
from ridgecap.transactions.context import Context


@lru_cache
def build_page_query(role: Role, word_count: int, *, has_phone: bool, has_status: bool) -> Select[Any]:
    """A search matches the leads that contain every word, or its digits as one part of a phone number."""
    query = select_visible_leads(create_actor_placeholder(role))
    if has_status:
        query = query.where(Lead.status == bindparam("status"))
    if word_count:
        is_match = and_(*(Lead.search_text.like(bindparam(f"word_{index}")) for index in range(word_count)))
        query = query.where(is_match | Lead.search_text.like(bindparam("phone")) if has_phone else is_match)
    return select_json_page(LeadSummary, query.order_by(Lead.created_at.desc(), Lead.id.desc()))


async def fetch_lead_page(context: Context, filters: LeadQuery) -> Response:
    words, phone = list_word_patterns(filters.search or ""), find_phone_pattern(filters.search or "")
    query = build_page_query(
        context.actor.role, len(words), has_phone=phone is not None, has_status=filters.status is not None
    )
    parameters = {
        **get_actor_parameters(context.actor),
        **{f"word_{index}": word for index, word in enumerate(words)},
        "phone": phone,
        "status": filters.status,
    }
    return await fetch_json_page(context.session, LeadSummary, query, parameters, filters)
