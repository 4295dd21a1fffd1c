"""The accountant's CSV. A void or correction is a reversing row on its own date, not in an earlier period."""

import csv
from collections.abc import Iterator
from datetime import date
from decimal import Decimal
from io import StringIO
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import Date, func, select

from ridgecap.claims.models import Claim
from ridgecap.claims.schemas import AccountingQuery
from ridgecap.claims.visibility import select_invoiced_claims
from ridgecap.exports.cells import format_cell
from ridgecap.payments.models import Payment, ReversedPayment
from ridgecap.payments.visibility import select_visible_payments
from ridgecap.transactions.context import Context


class AccountingRow(NamedTuple):
    """The field names are the column headers."""

    transaction_date: date
    type: str
    invoice_number: str
    customer: str
    site: str
    claim: str
    currency: str
    due_date: date | None = None
    net: Decimal | None = None
    tax: Decimal | None = None
    total: Decimal | None = None
    received: Decimal | None = None
    note: str | None = None


def build_base_row(claim: Claim, transaction_date: date, row_type: str) -> AccountingRow:
    invoice = claim.get_invoice()
    return AccountingRow(
        transaction_date=transaction_date,
        type=row_type,
        invoice_number=invoice.reference,
        customer=invoice.buyer_name,
        site=invoice.site_address,
        claim=claim.name,
        currency=invoice.currency,
    )


def iterate_claim_rows(claim: Claim) -> Iterator[AccountingRow]:
    invoice = claim.get_invoice()
    net = invoice.amount - invoice.tax
    row = build_base_row(claim, invoice.issued_on, "Credit note" if invoice.amount < 0 else "Invoice")
    # An earlier export lists the payments of a reissue under the references that it replaces.
    note = f"Replaces {', '.join(invoice.replaced_references)}" if invoice.replaced_references else None
    yield row._replace(due_date=invoice.due_on, net=net, tax=invoice.tax, total=invoice.amount, note=note)
    if claim.voided_on:
        row = build_base_row(claim, claim.voided_on, "Void")
        yield row._replace(net=-net, tax=-invoice.tax, total=-invoice.amount, note=claim.void_reason)


def build_payment_row(payment: Payment | ReversedPayment, claim: Claim) -> AccountingRow:
    row_type = "Refund" if payment.is_refund else "Payment"
    row = build_base_row(claim, payment.corrected_on or payment.paid_on, row_type)
    note = describe_payment("Corrected: paid on", payment) if payment.corrected_on else payment.reference
    return row._replace(received=payment.signed_amount, note=note)


def iterate_reversed_rows(payment: ReversedPayment, claim: Claim) -> Iterator[AccountingRow]:
    row = build_payment_row(payment, claim)
    yield row
    yield row._replace(
        transaction_date=payment.reversed_on,
        type=f"{row.type} reversal",
        received=-payment.signed_amount,
        note=describe_payment("Reverses the entry paid on", payment),
    )


def describe_payment(prefix: str, payment: Payment | ReversedPayment) -> str:
    return f"{prefix} {payment.paid_on}. {payment.reference}".strip()


async def list_accounting_rows(context: Context, period: AccountingQuery) -> list[AccountingRow]:
    start_date, end_date = period.start_date or date.min, period.end_date or date.max
    payment_query = select_visible_payments(context.actor).where(
        func.coalesce(Payment.corrected_on, Payment.paid_on).between(start_date, end_date)
    )
    reversed_query = select(ReversedPayment).where(ReversedPayment.company_id == context.company.id)
    claim_query = select_invoiced_claims(context.actor).where(
        Claim.invoice["issued_on"].as_string().cast(Date).between(start_date, end_date)
        | Claim.voided_on.between(start_date, end_date)
        | Claim.id.in_(payment_query.with_only_columns(Payment.claim_id))
        | Claim.id.in_(reversed_query.with_only_columns(ReversedPayment.claim_id))
    )
    session = context.session
    claims_by_id = {claim.id: claim for claim in await session.scalars(claim_query.order_by(Claim.number))}
    payments = await session.scalars(payment_query.order_by(Payment.created_at))
    reversed_payments = await session.scalars(reversed_query.order_by(ReversedPayment.id))

    # The amounts of an opening balance are already in the accountant's books.
    rows = [row for claim in claims_by_id.values() if not claim.opening for row in iterate_claim_rows(claim)]
    for reversed_payment in reversed_payments:
        rows += iterate_reversed_rows(reversed_payment, claims_by_id[reversed_payment.claim_id])
    rows += [build_payment_row(payment, claims_by_id[payment.claim_id]) for payment in payments]
    rows.sort(key=lambda row: row.transaction_date)
    # A claim or a reversed payment can have one row inside the period and another outside it.
    return [row for row in rows if start_date <= row.transaction_date <= end_date]


async def build_accounting_csv(context: Context, period: AccountingQuery) -> bytes:
    timezone = ZoneInfo(context.company.timezone)
    stream = StringIO(newline="")
    writer = csv.writer(stream)
    writer.writerow(name.replace("_", " ").capitalize() for name in AccountingRow._fields)
    for row in await list_accounting_rows(context, period):
        writer.writerow(format_cell(value, timezone) for value in row)
    # Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
    return stream.getvalue().encode("utf-8-sig")
