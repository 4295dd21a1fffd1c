"""The actual costs of prime cost and provisional sum lines, and the adjustments that they draft."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import Select, select

from ridgecap.common.errors import RuleError
from ridgecap.common.money import round_money
from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.jobs.models import Job
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.jobs.service import get_job
from ridgecap.pdf.formatting import format_number
from ridgecap.quotes.models import LineItem, LineKind, QuoteItem
from ridgecap.quotes.totals import calculate_subtotal
from ridgecap.transactions.context import Context, WriteContext
from ridgecap.variations.adjustments import Adjustment, build_line, draft_adjustment, is_adjustment_drafted
from ridgecap.variations.models import AllowanceCost, VariationSource
from ridgecap.variations.schemas import MAX_REASON_LENGTH, AllowanceCostSave
from ridgecap.variations.visibility import select_visible_allowance_costs

KIND_NAMES = {LineKind.PRIME_COST: "Prime cost", LineKind.PROVISIONAL_SUM: "Provisional sum"}


def select_allowance_costs(context: Context, filters: JobOwnedQuery) -> Select[AllowanceCost]:
    query = select_visible_allowance_costs(context.actor).order_by(AllowanceCost.id)
    return query.where(AllowanceCost.job_id == filters.job_id) if filters.job_id else query


async def get_allowance_cost(context: Context, cost_id: UUID) -> AllowanceCost:
    return await context.fetch_by_id(select_visible_allowance_costs(context.actor), cost_id)


async def save_allowance_cost(context: WriteContext, body: AllowanceCostSave) -> AllowanceCost:
    job = await get_job(context, body.job_id)
    allowance = await get_allowance(context, job, body.item_id)
    stored_cost = await context.session.scalar(
        select(AllowanceCost).where(AllowanceCost.job_id == job.id, AllowanceCost.item_id == allowance.id)
    )
    cost = stored_cost or AllowanceCost(
        id=body.id,
        company_id=context.company.id,
        job_id=job.id,
        item_id=allowance.id,
        margin_percent=context.company.allowance_margin_percent,
    )
    apply_patch(
        cost, changes={"actual_cost": body.actual_cost}, expected=get_sent_fields(body.expected_values)
    )
    cost.recorded_by = context.actor.id
    cost.recorded_at = context.now
    context.session.add(cost)

    adjustment = Adjustment(
        job_id=job.id,
        source=VariationSource.ALLOWANCE,
        allowance_item_id=allowance.id,
        reason=f"{KIND_NAMES[allowance.kind]} adjustment: {allowance.description}"[
            :MAX_REASON_LENGTH
        ].strip(),
        items=build_adjustment_lines(calculate_subtotal([allowance]), cost.actual_cost, cost.margin_percent),
    )
    # Saving the same cost again must not withdraw a variation that the customer is about to sign.
    if not await is_adjustment_drafted(context, adjustment):
        await draft_adjustment(context, adjustment)
    return cost


async def get_allowance(context: Context, job: Job, item_id: UUID) -> QuoteItem:
    item = await context.fetch_by_id(select(QuoteItem).where(QuoteItem.quote_id == job.quote_id), item_id)
    if not item.kind.is_allowance:
        message = f"item {item_id} has kind={item.kind}, expected prime_cost or provisional_sum"
        raise RuleError("item_not_allowance", message, field="itemId")
    return item


def build_adjustment_lines(
    allowance: Decimal, actual_cost: Decimal, margin_percent: Decimal
) -> list[LineItem]:
    """The margin applies to an excess only. A saving is credited as it is."""
    lines = [build_line("Actual cost", actual_cost), build_line("Allowance in the contract", -allowance)]
    if actual_cost > allowance:
        margin = round_money((actual_cost - allowance) * margin_percent / 100)
        lines.append(build_line(f"Builder's margin, {format_number(margin_percent)}% of the excess", margin))
    return [line for line in lines if line.unit_price]
