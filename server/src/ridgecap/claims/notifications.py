"""The events and e-mails of a claim. An invoice is a legal notice, so "E-mail updates" does not apply."""

from collections.abc import Mapping

from ridgecap.claims.document import get_invoice_title
from ridgecap.claims.job_account import build_statement
from ridgecap.claims.models import Claim
from ridgecap.events.models import EventDetails, EventKind
from ridgecap.events.recording import record_event
from ridgecap.jobs.email_hold import enqueue_job_email
from ridgecap.jobs.models import Job
from ridgecap.mail.models import InvoiceAttachment
from ridgecap.members.models import Member
from ridgecap.pdf.formatting import format_amount, format_date
from ridgecap.transactions.context import WriteContext


async def record_claim_event(
    context: WriteContext, kind: EventKind, claim: Claim, details: EventDetails
) -> None:
    await record_event(
        context, kind, subject=claim, subject_name=claim.name, job_id=claim.job_id, details=details
    )


async def announce_issue(context: WriteContext, claim: Claim) -> None:
    invoice = claim.get_invoice()
    await record_claim_event(context, EventKind.CLAIM_ISSUED, claim, EventDetails(amount=invoice.amount))
    # A reissue, or the claim of a customer in credit, is at least partly paid already.
    balance = (await build_statement(context, claim.job_id)).balances[claim.id]
    details = {
        "Site": invoice.site_address,
        "For": claim.name,
        "Replaces": ", ".join(invoice.replaced_references),
        "Total": f"{invoice.currency} {format_amount(invoice.amount)}",
        "Left to pay": f"{invoice.currency} {format_amount(balance)}" if balance < invoice.amount else None,
        "Due": format_date(invoice.due_on) if balance else None,
    }
    subject = f"{get_invoice_title(invoice)} {invoice.reference} from {invoice.seller_name}"
    await enqueue_claim_email(context, claim, subject, details)


async def announce_void(context: WriteContext, claim: Claim) -> None:
    invoice = claim.get_invoice()
    await record_claim_event(context, EventKind.CLAIM_VOIDED, claim, EventDetails(reason=claim.void_reason))
    details = {"Site": invoice.site_address, "For": claim.name}
    subject = f"{invoice.reference} from {invoice.seller_name} is void"
    await enqueue_claim_email(context, claim, subject, details)


async def enqueue_claim_email(
    context: WriteContext, claim: Claim, subject: str, details: Mapping[str, str | None]
) -> None:
    job = await context.session.get_one(Job, claim.job_id)
    for owner_id in job.owner_ids:
        customer = await context.session.get_one(Member, owner_id)
        if customer.is_deleted:
            continue
        await enqueue_job_email(
            context.session,
            customer,
            job_id=job.id,
            subject=subject,
            template_name="claim",
            variables={
                "company": context.company,
                "member": customer,
                "title": get_invoice_title(claim.get_invoice()).lower(),
                "void_reason": claim.void_reason,
                "details": details,
            },
            now=context.now,
            attachment=InvoiceAttachment(claim_id=claim.id, reader_id=customer.id),
        )
