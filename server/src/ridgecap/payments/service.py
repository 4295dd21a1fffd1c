from uuid import UUID

from sqlalchemy import Select

from ridgecap.claims.models import Claim
from ridgecap.claims.notifications import record_claim_event
from ridgecap.claims.service import get_invoiced_claim
from ridgecap.common.errors import RuleError
from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.events.models import EventDetails, EventKind
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.payments.models import Payment, ReversedPayment
from ridgecap.payments.schemas import PaymentCreate, PaymentUpdate
from ridgecap.payments.visibility import select_visible_payments
from ridgecap.transactions.context import Context, WriteContext


def select_payments(context: Context, filters: JobOwnedQuery) -> Select[Payment]:
    query = select_visible_payments(context.actor).order_by(Payment.paid_on, Payment.created_at, Payment.id)
    return query.where(Payment.job_id == filters.job_id) if filters.job_id else query


async def get_payment(context: Context, payment_id: UUID) -> Payment:
    return await context.fetch_by_id(select_visible_payments(context.actor), payment_id)


async def create_payment(context: WriteContext, body: PaymentCreate) -> Payment:
    """The money has already moved, so neither an overpayment nor a void claim is refused."""
    claim = await get_invoiced_claim(context, body.claim_id)
    while claim.reissue_id:
        claim = await context.session.get_one(Claim, claim.reissue_id)
    payment = Payment(
        **body.model_dump(exclude={"claim_id"}),
        company_id=context.company.id,
        job_id=claim.job_id,
        claim_id=claim.id,
        created_by=context.actor.id,
        created_at=context.now,
    )
    check_payment(context, payment)
    context.session.add(payment)
    await record_payment_event(context, EventKind.PAYMENT_RECORDED, payment)
    return payment


async def update_payment(context: WriteContext, payment_id: UUID, body: PaymentUpdate) -> Payment:
    payment = await get_payment(context, payment_id)
    previous = build_reversed_payment(context, payment)
    apply_patch(payment, changes=get_sent_fields(body), expected=get_sent_fields(body.expected_values))
    check_payment(context, payment)
    if (payment.amount, payment.paid_on) != (previous.amount, previous.paid_on):
        context.session.add(previous)
        payment.corrected_on = context.today
    if payment.amount != previous.amount:
        await record_payment_event(context, EventKind.PAYMENT_CORRECTED, payment)
    return payment


async def delete_payment(context: WriteContext, payment_id: UUID) -> None:
    payment = await get_payment(context, payment_id)
    await record_payment_event(context, EventKind.PAYMENT_DELETED, payment)
    context.session.add(build_reversed_payment(context, payment))
    await context.session.delete(payment)


def build_reversed_payment(context: Context, payment: Payment) -> ReversedPayment:
    return ReversedPayment(
        company_id=payment.company_id,
        claim_id=payment.claim_id,
        amount=payment.amount,
        is_refund=payment.is_refund,
        paid_on=payment.paid_on,
        reference=payment.reference,
        corrected_on=payment.corrected_on,
        reversed_on=context.today,
    )


def check_payment(context: Context, payment: Payment) -> None:
    if not payment.amount:
        raise RuleError("payment_amount_zero", "amount must be greater than 0", field="amount")
    if payment.paid_on > context.today:
        message = f"paidOn={payment.paid_on} is after the business date {context.today}"
        raise RuleError("payment_in_future", message, field="paidOn")


async def record_payment_event(context: WriteContext, kind: EventKind, payment: Payment) -> None:
    """The subject is the claim, which outlives a deleted payment."""
    claim = await context.session.get_one(Claim, payment.claim_id)
    await record_claim_event(context, kind, claim, EventDetails(amount=payment.signed_amount))
