from sqlalchemy import Select, false, select

from ridgecap.claims.models import BillingSettings, Claim, ClaimSchedule, ClaimStatus
from ridgecap.jobs.visibility import select_records_of_visible_jobs
from ridgecap.members.models import Member


def select_visible_billing_settings(actor: Member) -> Select[BillingSettings]:
    query = select(BillingSettings).where(BillingSettings.id == actor.company_id)
    return query.where(false()) if actor.is_customer else query


def select_visible_schedules(actor: Member) -> Select[ClaimSchedule]:
    return select_records_of_visible_jobs(ClaimSchedule, actor)


def select_invoiced_claims(actor: Member) -> Select[Claim]:
    return select_records_of_visible_jobs(Claim, actor).where(Claim.status != ClaimStatus.DRAFT)


def select_numbered_claims(actor: Member) -> Select[Claim]:
    """These have a PDF: the invoiced claims, except opening balances."""
    return select_invoiced_claims(actor).where(Claim.number.is_not(None))


def select_visible_claims(actor: Member) -> Select[Claim]:
    return (
        select_invoiced_claims(actor) if actor.is_customer else select_records_of_visible_jobs(Claim, actor)
    )
