"""Reading quotes and editing drafts. `workflow.py` and `acceptance.py` hold the status changes."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import selectinload

from ridgecap.common.bulk_insert import insert_rows
from ridgecap.common.errors import RuleError
from ridgecap.common.patching import check_conflicts
from ridgecap.leads.service import get_lead, list_lead_quotes
from ridgecap.quotes.lines import dump_sent_fields, dump_stored_fields, normalize_lines
from ridgecap.quotes.models import Quote, QuoteCounter, QuoteItem, QuoteStatus
from ridgecap.quotes.records import QuoteRecord, QuoteSummary
from ridgecap.quotes.schemas import QuoteCreate, QuoteItemCreate, QuoteQuery, QuoteUpdate
from ridgecap.quotes.totals import Line, calculate_subtotal, calculate_total, check_amount_limit
from ridgecap.quotes.visibility import select_visible_quotes
from ridgecap.sync.change_log import mark_changed
from ridgecap.transactions.context import Context, WriteContext

FIRST_QUOTE_NUMBER = 1001


def select_quotes(context: Context, filters: QuoteQuery) -> Select[Quote]:
    query = select_visible_quotes(context.actor)
    if filters.lead_id:
        query = query.where(Quote.lead_id == filters.lead_id)
    if filters.status:
        query = query.where(Quote.status == filters.status)
    return query.order_by(Quote.number.desc(), Quote.version.desc())


async def get_quote(context: Context, quote_id: UUID) -> Quote:
    query = select_visible_quotes(context.actor).options(selectinload(Quote.items))
    return await context.fetch_by_id(query, quote_id)


async def create_quote(context: WriteContext, body: QuoteCreate) -> QuoteRecord:
    lead = await get_lead(context, body.lead_id)
    versions = await list_lead_quotes(context, lead)
    check_none_accepted(versions)
    default_fields = get_default_fields(context)
    quote = Quote(
        **(default_fields | body.model_dump(include=set(default_fields), exclude_unset=True)),
        id=body.id,
        company_id=context.company.id,
        lead_id=lead.id,
        number=versions[-1].number if versions else await allocate_quote_number(context),
        version=versions[-1].version + 1 if versions else 1,
        status=QuoteStatus.DRAFT,
        discount=body.discount,
        hide_line_prices=body.hide_line_prices,
        created_by=context.actor.id,
        created_at=context.now,
    )
    update_totals(quote, body.items)
    context.session.add(quote)
    return await insert_items(context, quote, body.items)


async def update_quote(context: WriteContext, quote_id: UUID, body: QuoteUpdate) -> Quote | QuoteRecord:
    quote = await get_quote(context, quote_id)
    changes = dump_sent_fields(body)
    current = dump_stored_fields(quote, changes)
    if current == changes:
        return quote
    check_is_draft(quote)
    check_conflicts(current=current, changes=changes, expected=dump_sent_fields(body.expected_values))
    for name, new_value in changes.items():
        if name != "items":
            setattr(quote, name, new_value)
    if "items" not in changes:
        update_totals(quote, quote.items)
        return quote
    update_totals(quote, body.items)
    return await replace_items(context, quote, body.items)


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


def get_default_fields(context: Context) -> dict[str, object]:
    company = context.company
    validity_days = company.quote_validity_days
    return {
        "inclusions": company.quote_inclusions,
        "exclusions": company.quote_exclusions,
        "terms": company.quote_terms,
        "valid_until": context.today + timedelta(days=validity_days) if validity_days else None,
    }


async def insert_items(context: WriteContext, quote: Quote, items: Sequence[QuoteItemCreate]) -> QuoteRecord:
    """Return `quote` with its new items. They bypass the ORM, whose inserts cost several times more."""
    await context.session.flush()
    sequence = context.company.last_sequence + 1
    values = {"quote_id": quote.id, "company_id": quote.company_id, "sequence": sequence}
    rows = [vars(item) | values | {"sort": index} for index, item in enumerate(normalize_lines(items))]
    await insert_rows(context.session, QuoteItem, rows)
    return context.serialize(QuoteRecord, dict(context.serialize(QuoteSummary, quote), items=rows))


async def replace_items(context: WriteContext, quote: Quote, items: Sequence[QuoteItemCreate]) -> QuoteRecord:
    await context.session.execute(delete(QuoteItem).where(QuoteItem.quote_id == quote.id))
    context.session.expire(quote, ["items"])
    mark_changed(context.session, quote)
    return await insert_items(context, quote, items)


def update_totals(quote: Quote, lines: Sequence[Line]) -> None:
    check_amount_limit(lines)
    quote.subtotal = calculate_subtotal(lines)
    quote.total = calculate_total(quote.subtotal, quote.discount)


def check_is_draft(quote: Quote) -> None:
    if quote.status is not QuoteStatus.DRAFT:
        raise RuleError("quote_not_draft", f"quote {quote.id} has status={quote.status}, expected draft")


def check_none_accepted(versions: Sequence[Quote]) -> None:
    for quote in versions:
        if quote.status is QuoteStatus.ACCEPTED:
            raise RuleError("quote_already_accepted", f"quote {quote.id} of this lead has status=accepted")
