"""Reading quotes and editing drafts. `workflow.py` holds the status changes."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import selectinload

from ridgecap.common.errors import RuleError
from ridgecap.common.money import MAX_AMOUNT
from ridgecap.common.patching import check_conflicts, get_sent_fields
from ridgecap.leads.service import get_lead, list_lead_quotes
from ridgecap.quotes.models import Quote, QuoteCounter, QuoteItem, QuoteStatus
from ridgecap.quotes.schemas import QuoteCreate, QuoteFields, QuoteItemCreate, QuoteQuery, QuoteUpdate
from ridgecap.quotes.totals import calculate_subtotal, calculate_total
from ridgecap.quotes.visibility import select_visible_quotes
from ridgecap.transactions.context import Context, WriteContext

FIRST_QUOTE_NUMBER = 1001


def select_quotes(context: Context, filters: QuoteQuery) -> Select[Quote]:
    query = select_visible_quotes(context.actor).options(selectinload(Quote.items))
    if filters.lead_id:
        query = query.where(Quote.lead_id == filters.lead_id)
    if filters.status:
        query = query.where(Quote.status == filters.status)
    return query.order_by(Quote.number.desc(), Quote.version.desc())


async def get_quote(context: Context, quote_id: UUID) -> Quote:
    query = select_visible_quotes(context.actor).options(selectinload(Quote.items))
    return await context.fetch_by_id(query, quote_id)


async def create_quote(context: WriteContext, body: QuoteCreate) -> Quote:
    lead = await get_lead(context, body.lead_id)
    versions = await list_lead_quotes(context, lead)
    check_none_accepted(versions)
    quote = Quote(
        id=body.id,
        company_id=context.company.id,
        lead_id=lead.id,
        number=versions[-1].number if versions else await allocate_quote_number(context),
        version=versions[-1].version + 1 if versions else 1,
        status=QuoteStatus.DRAFT,
        items=build_items(context, body.items),
        discount=body.discount,
        created_by=context.actor.id,
        created_at=context.now,
    )
    update_totals(quote)
    context.session.add(quote)
    return quote


async def update_quote(context: WriteContext, quote_id: UUID, body: QuoteUpdate) -> Quote:
    quote = await get_quote(context, quote_id)
    changes = get_quote_fields(body)
    current = {
        "items": [
            {name: getattr(item, name) for name in QuoteItemCreate.model_fields} for item in quote.items
        ],
        "discount": quote.discount,
    }
    if all(current[name] == new_value for name, new_value in changes.items()):
        return quote
    check_is_draft(quote)
    check_conflicts(current=current, changes=changes, expected=get_quote_fields(body.expected_values))
    if "items" in changes:
        await replace_items(context, quote, body.items)
    if "discount" in changes:
        quote.discount = body.discount
    update_totals(quote)
    return quote


async def delete_quote(context: WriteContext, quote_id: UUID) -> None:
    quote = await get_quote(context, quote_id)
    check_is_draft(quote)
    await context.session.delete(quote)


async def allocate_quote_number(context: WriteContext) -> int:
    statement = (
        insert(QuoteCounter)
        .values(company_id=context.company.id, last_number=FIRST_QUOTE_NUMBER)
        .on_conflict_do_update(
            index_elements=[QuoteCounter.company_id], set_={"last_number": QuoteCounter.last_number + 1}
        )
        .returning(QuoteCounter.last_number)
    )
    return (await context.session.scalars(statement)).one()


def get_quote_fields(body: QuoteFields | None) -> dict[str, Any]:
    """Return the sent fields. Items include their defaults, so that they compare equal to stored items."""
    fields = get_sent_fields(body)
    return body.model_dump(include=set(fields)) if body else fields


def build_items(context: WriteContext, items: Sequence[QuoteItemCreate]) -> list[QuoteItem]:
    check_unique_item_ids(items)
    return [
        QuoteItem(**item.model_dump(), company_id=context.company.id, sort=index)
        for index, item in enumerate(items)
    ]


async def replace_items(context: WriteContext, quote: Quote, items: Sequence[QuoteItemCreate]) -> None:
    # Flush the deletions first, because the new rows can have the same primary keys.
    quote.items = []
    await context.session.flush()
    quote.items = build_items(context, items)


def update_totals(quote: Quote) -> None:
    subtotal = calculate_subtotal(quote.items)
    if subtotal > MAX_AMOUNT:
        raise RuleError("quote_total_too_large", f"subtotal={subtotal} exceeds {MAX_AMOUNT}", field="items")
    quote.subtotal = subtotal
    quote.total = calculate_total(subtotal, quote.discount)


def check_unique_item_ids(items: Sequence[QuoteItemCreate]) -> None:
    seen_ids = set()
    for index, item in enumerate(items):
        if item.id in seen_ids:
            raise RuleError("duplicate_item_id", f"items repeats id={item.id}", field=f"items.{index}.id")
        seen_ids.add(item.id)


def check_is_draft(quote: Quote) -> None:
    if quote.status is not QuoteStatus.DRAFT:
        raise RuleError("quote_not_draft", f"quote {quote.id} has status={quote.status}, expected draft")


def check_none_accepted(versions: Sequence[Quote]) -> None:
    for quote in versions:
        if quote.status is QuoteStatus.ACCEPTED:
            raise RuleError("quote_already_accepted", f"quote {quote.id} of this lead has status=accepted")
