"""Correcting what was typed when a running job was added."""

from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from ridgecap.claims.billing_settings import get_billing_settings
from ridgecap.claims.models import BankDetails, Claim, OpeningBalance
from ridgecap.claims.notifications import record_claim_event
from ridgecap.claims.opening import check_opening_amounts, get_opening_claim
from ridgecap.claims.schedules import get_schedule, read_schedule_shares, replace_instalments
from ridgecap.common.errors import NotFoundError
from ridgecap.common.money import calculate_included_tax
from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.events.models import EventDetails, EventKind
from ridgecap.jobs.models import Job
from ridgecap.jobs.service import get_job
from ridgecap.quotes.service import get_quote
from ridgecap.running_jobs.sale import update_quote_price
from ridgecap.running_jobs.schemas import OpeningBalanceFields, OpeningBalanceUpdate
from ridgecap.stages.listing import list_job_stages
from ridgecap.transactions.context import WriteContext


@dataclass
class OpeningValues:
    contract_price: Decimal
    stage_ids: set[UUID]
    billed_amount: Decimal
    paid_amount: Decimal
    due_on: date


async def correct_opening_balance(context: WriteContext, job_id: UUID, body: OpeningBalanceUpdate) -> Claim:
    """Issued invoices stay as they are. The ledger brings the new difference forward to the next claim."""
    job = await get_job(context, job_id)
    claim = await get_opening_claim(context, job.id)
    previous = read_opening_values(claim)
    values = replace(previous)
    apply_patch(values, changes=dump_sent_values(body), expected=dump_sent_values(body.expected_values))
    if values == previous:
        return claim
    check_opening_amounts(
        contract_price=values.contract_price,
        billed_amount=values.billed_amount,
        paid_amount=values.paid_amount,
    )
    await write_opening_values(context, claim, values)
    if (values.contract_price, values.stage_ids) != (previous.contract_price, previous.stage_ids):
        await update_contract(context, job, values.contract_price)
    details = EventDetails(amount=values.billed_amount)
    await record_claim_event(context, EventKind.OPENING_BALANCE_CORRECTED, claim, details)
    return claim


def read_opening_values(claim: Claim) -> OpeningValues:
    invoice, opening = claim.get_invoice(), claim.get_opening()
    return OpeningValues(
        contract_price=invoice.contract_price,
        stage_ids=set(opening.stage_ids),
        billed_amount=invoice.amount,
        paid_amount=opening.paid_amount,
        due_on=invoice.due_on,
    )


def dump_sent_values(body: OpeningBalanceFields | None) -> dict[str, Any]:
    """The order of `stage_ids` has no meaning."""
    return {
        name: set(value) if name == "stage_ids" else value for name, value in get_sent_fields(body).items()
    }


async def write_opening_values(context: WriteContext, claim: Claim, values: OpeningValues) -> None:
    stages = await list_job_stages(context, claim.job_id)
    stage_ids = [stage.id for stage in stages if stage.id in values.stage_ids]
    if len(stage_ids) < len(values.stage_ids):
        raise NotFoundError(f"stageIds has an id that is not a stage of job {claim.job_id}")
    invoice = claim.get_invoice()
    changes = {
        "amount": values.billed_amount,
        "tax": calculate_included_tax(values.billed_amount, invoice.tax_rate),
        "due_on": values.due_on,
        "bank_details": BankDetails.model_validate(await get_billing_settings(context)),
    }
    claim.invoice = invoice.model_copy(update=changes)
    claim.opening = OpeningBalance(stage_ids=stage_ids, paid_amount=values.paid_amount)


async def update_contract(context: WriteContext, job: Job, contract_price: Decimal) -> None:
    schedule = await get_schedule(context, job.id)
    schedule.contract_price = contract_price
    await replace_instalments(context, schedule, read_schedule_shares(schedule))
    update_quote_price(await get_quote(context, job.quote_id), contract_price)
