from sqlalchemy import Select, false

from ridgecap.jobs.visibility import select_records_of_visible_jobs
from ridgecap.members.models import Member
from ridgecap.variations.models import AllowanceCost, Variation, VariationStatus


def select_visible_variations(actor: Member) -> Select[Variation]:
    """The condition is `sent_at` and not the status, so that a withdrawn draft stays hidden."""
    query = select_records_of_visible_jobs(Variation, actor)
    return query.where(Variation.sent_at.is_not(None)) if actor.is_customer else query


def select_approved_variations(actor: Member) -> Select[Variation]:
    return select_visible_variations(actor).where(Variation.status == VariationStatus.APPROVED)


def select_visible_allowance_costs(actor: Member) -> Select[AllowanceCost]:
    query = select_records_of_visible_jobs(AllowanceCost, actor)
    return query.where(false()) if actor.is_customer else query
