"""Reading variations and editing drafts. `workflow.py` holds the status changes."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, select

from ridgecap.common.errors import RuleError
from ridgecap.common.patching import check_conflicts
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.jobs.service import get_job
from ridgecap.quotes.lines import dump_sent_fields, dump_stored_fields, normalize_lines
from ridgecap.quotes.models import LineItem
from ridgecap.quotes.schemas import QuoteItemCreate
from ridgecap.quotes.totals import calculate_subtotal, check_amount_limit
from ridgecap.transactions.context import Context, WriteContext
from ridgecap.variations.models import Variation, VariationSource, VariationStatus
from ridgecap.variations.schemas import VariationCreate, VariationUpdate
from ridgecap.variations.visibility import select_visible_variations


def select_variations(context: Context, filters: JobOwnedQuery) -> Select[Variation]:
    query = select_visible_variations(context.actor).order_by(Variation.job_id, Variation.number)
    return query.where(Variation.job_id == filters.job_id) if filters.job_id else query


async def get_variation(context: Context, variation_id: UUID) -> Variation:
    return await context.fetch_by_id(select_visible_variations(context.actor), variation_id)


async def create_variation(context: WriteContext, body: VariationCreate) -> Variation:
    job = await get_job(context, body.job_id)
    variation = Variation(
        id=body.id,
        job_id=job.id,
        reason=body.reason,
        items=build_items(body.items),
        extra_working_days=body.extra_working_days,
    )
    await add_draft(context, variation)
    return variation


async def add_draft(context: WriteContext, variation: Variation) -> None:
    """Store `variation` as its job's next draft. Variations are never deleted, so no number is reused."""
    last_number = await context.session.scalar(
        select(func.max(Variation.number)).where(Variation.job_id == variation.job_id)
    )
    variation.company_id = context.company.id
    variation.number = (last_number or 0) + 1
    variation.status = VariationStatus.DRAFT
    variation.created_at = context.now
    update_total(variation)
    context.session.add(variation)


async def update_variation(context: WriteContext, variation_id: UUID, body: VariationUpdate) -> Variation:
    variation = await get_variation(context, variation_id)
    changes = dump_sent_fields(body)
    current = dump_stored_fields(variation, changes)
    if current == changes:
        return variation
    check_is_draft(variation)
    check_conflicts(current=current, changes=changes, expected=dump_sent_fields(body.expected_values))
    if current.get("items") != changes.get("items"):
        check_has_editable_lines(variation)
    for name, new_value in changes.items():
        setattr(variation, name, build_items(body.items) if name == "items" else new_value)
    update_total(variation)
    return variation


def build_items(items: Sequence[QuoteItemCreate]) -> list[LineItem]:
    return [LineItem.model_validate(item) for item in normalize_lines(items)]


def update_total(variation: Variation) -> None:
    check_amount_limit(variation.items)
    variation.total = calculate_subtotal(variation.items)


def check_is_draft(variation: Variation) -> None:
    if variation.status is not VariationStatus.DRAFT:
        message = f"variation {variation.id} has status={variation.status}, expected draft"
        raise RuleError("variation_not_draft", message)


def check_has_editable_lines(variation: Variation) -> None:
    """The next adjustment of a source subtracts its approved totals, so they must contain nothing else."""
    if variation.source is not VariationSource.MANUAL:
        message = f"variation {variation.id} has source={variation.source}, expected manual"
        raise RuleError("variation_lines_calculated", message, field="items")
