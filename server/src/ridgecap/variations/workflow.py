"""The status changes of a variation."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from ridgecap.common.errors import RuleError
from ridgecap.events.models import EventDetails, EventKind
from ridgecap.events.recording import record_event
from ridgecap.files.attachments import check_signature
from ridgecap.jobs.models import Job
from ridgecap.quotes.models import Quote
from ridgecap.schedule.replanning import replan_job
from ridgecap.transactions.context import Context, WriteContext
from ridgecap.variations.models import Variation, VariationStatus
from ridgecap.variations.schemas import VariationApprove
from ridgecap.variations.service import check_is_draft, get_variation


async def send_variation(
    context: WriteContext, variation_id: UUID, expected_total: Decimal | None
) -> Variation:
    variation = await get_variation(context, variation_id)
    if expected_total is not None and variation.total != expected_total:
        message = f"variation {variation.id} has total={variation.total}, expected {expected_total}"
        raise RuleError("variation_total_changed", message, field="expectedTotal")
    if variation.sent_at and variation.status is not VariationStatus.WITHDRAWN:
        return variation
    check_is_draft(variation)
    if not variation.items and not variation.extra_working_days:
        message = f"variation {variation.id} has no items and extraWorkingDays=0"
        raise RuleError("variation_empty", message, field="items")

    variation.status = VariationStatus.SENT
    variation.sent_at = context.now
    await record_variation_event(context, EventKind.VARIATION_SENT, variation)
    return variation


async def withdraw_variation(context: WriteContext, variation_id: UUID) -> Variation:
    variation = await get_variation(context, variation_id)
    if variation.responded_at:
        message = f"variation {variation.id} has status={variation.status}, expected draft or sent"
        raise RuleError("variation_answered", message)
    await mark_withdrawn(context, variation)
    return variation


async def mark_withdrawn(context: WriteContext, variation: Variation) -> None:
    was_sent = variation.status is VariationStatus.SENT
    variation.status = VariationStatus.WITHDRAWN
    if was_sent:
        await record_variation_event(context, EventKind.VARIATION_WITHDRAWN, variation)


async def approve_variation(context: WriteContext, variation_id: UUID, body: VariationApprove) -> Variation:
    variation = await get_variation(context, variation_id)
    if (variation.signer_name, variation.signature_path) == (body.signer_name, body.signature_path):
        return variation
    check_is_sent(variation)
    await check_signature(context, body.signature_path)

    variation.price_after_approval = await fetch_current_price(context, variation.job_id) + variation.total
    variation.status = VariationStatus.APPROVED
    variation.signer_name = body.signer_name
    variation.signature_path = body.signature_path
    variation.responded_at = context.now
    variation.responded_by = context.actor.id
    await replan_job(context, variation.job_id)
    await record_variation_event(context, EventKind.VARIATION_APPROVED, variation)
    return variation


async def decline_variation(context: WriteContext, variation_id: UUID, reason: str) -> Variation:
    variation = await get_variation(context, variation_id)
    if (variation.responded_by, variation.decline_reason) == (context.actor.id, reason):
        return variation
    check_is_sent(variation)
    variation.status = VariationStatus.DECLINED
    variation.decline_reason = reason
    variation.responded_at = context.now
    variation.responded_by = context.actor.id
    await record_variation_event(context, EventKind.VARIATION_DECLINED, variation)
    return variation


async def fetch_current_price(context: Context, job_id: UUID) -> Decimal:
    contract_price = select(Quote.total).join(Job, Job.quote_id == Quote.id).where(Job.id == job_id)
    approved_totals = select(Variation.total).where(
        Variation.job_id == job_id, Variation.status == VariationStatus.APPROVED
    )
    return sum(await context.session.scalars(contract_price.union_all(approved_totals)), Decimal("0.00"))


async def record_variation_event(context: WriteContext, kind: EventKind, variation: Variation) -> None:
    await record_event(
        context,
        kind,
        subject=variation,
        subject_name=str(variation.number),
        job_id=variation.job_id,
        details=EventDetails(reason=variation.decline_reason or variation.reason),
    )


def check_is_sent(variation: Variation) -> None:
    if variation.status is not VariationStatus.SENT:
        message = f"variation {variation.id} has status={variation.status}, expected sent"
        raise RuleError("variation_not_sent", message)
