"""Drafting the variations whose lines the server calculates."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import select

from ridgecap.quotes.models import LineItem, LineKind
from ridgecap.quotes.totals import calculate_subtotal
from ridgecap.transactions.context import WriteContext
from ridgecap.variations.models import Variation, VariationSource, VariationStatus
from ridgecap.variations.service import add_draft
from ridgecap.variations.workflow import mark_withdrawn


@dataclass(frozen=True)
class Adjustment:
    """`items` are the source's whole effect on the contract price, whatever has been approved so far."""

    job_id: UUID
    source: VariationSource
    reason: str
    items: list[LineItem]
    allowance_item_id: UUID | None = None


def build_line(description: str, amount: Decimal) -> LineItem:
    return LineItem(
        id=uuid4(),
        section="",
        kind=LineKind.CREDIT if amount < 0 else LineKind.STANDARD,
        description=description,
        qty=Decimal("1.000"),
        unit="",
        unit_price=abs(amount),
    )


async def list_source_variations(context: WriteContext, adjustment: Adjustment) -> Sequence[Variation]:
    # Not the visibility query: a customer's colour submission also replaces drafts.
    query = select(Variation).where(
        Variation.job_id == adjustment.job_id,
        Variation.source == adjustment.source,
        Variation.allowance_item_id == adjustment.allowance_item_id,
    )
    return (await context.session.scalars(query.order_by(Variation.number))).all()


async def is_adjustment_drafted(context: WriteContext, adjustment: Adjustment) -> bool:
    """Whether the source's approved and pending variations already add up to `adjustment`."""
    totals = [
        variation.total
        for variation in await list_source_variations(context, adjustment)
        if variation.status.is_pending or variation.status is VariationStatus.APPROVED
    ]
    return sum(totals) == calculate_subtotal(adjustment.items)


async def draft_adjustment(context: WriteContext, adjustment: Adjustment) -> None:
    """Withdraw the source's pending variation, and draft `adjustment` less its approved variations."""
    draft = Variation(
        job_id=adjustment.job_id,
        source=adjustment.source,
        allowance_item_id=adjustment.allowance_item_id,
        reason=adjustment.reason,
        items=list(adjustment.items),
    )
    for variation in await list_source_variations(context, adjustment):
        if variation.status.is_pending:
            await mark_withdrawn(context, variation)
            # Only the lines are calculated. Staff may have typed the rest.
            draft.reason = variation.reason
            draft.extra_working_days = variation.extra_working_days
        elif variation.status is VariationStatus.APPROVED:
            description = f"Already approved in variation {variation.number}"
            draft.items.append(build_line(description, -variation.total))
    if calculate_subtotal(draft.items) != 0:
        await add_draft(context, draft)
