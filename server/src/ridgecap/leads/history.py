"""A lead's calls and status changes."""

from datetime import datetime

from ridgecap.leads.models import CallOutcome, Lead, LeadHistoryEntry, LeadStatus
from ridgecap.leads.schemas import LeadCallCreate
from ridgecap.transactions.context import WriteContext

CLOSED_STATUSES = (LeadStatus.WON, LeadStatus.LOST)


def set_lead_status(
    context: WriteContext, lead: Lead, status: LeadStatus, occurred_at: datetime | None = None
) -> None:
    lead.updated_at = context.now
    if status is not lead.status:
        lead.status = status
        record_status_change(context, lead, occurred_at)


def record_status_change(context: WriteContext, lead: Lead, occurred_at: datetime | None) -> None:
    if lead.status is not LeadStatus.LOST:
        lead.lost_reason = None
    if lead.status in CLOSED_STATUSES:
        lead.follow_up_on = None
    entry = LeadHistoryEntry(
        status=lead.status,
        note=lead.lost_reason or "",
        actor_id=context.actor.id,
        occurred_at=context.cap_timestamp(occurred_at),
    )
    add_history_entry(lead, entry)


def record_call(context: WriteContext, lead: Lead, body: LeadCallCreate) -> None:
    if any(entry.id == body.id for entry in lead.history):
        return
    occurred_at = context.cap_timestamp(body.occurred_at)
    # A queued call can arrive after a later call, or after the lead was closed. Those decide the follow-up.
    is_outdated = any(
        entry.occurred_at > occurred_at and (entry.call_outcome or entry.status in CLOSED_STATUSES)
        for entry in lead.history
    )
    call = LeadHistoryEntry(
        id=body.id,
        call_outcome=body.outcome,
        note=body.note,
        actor_id=context.actor.id,
        occurred_at=occurred_at,
    )
    add_history_entry(lead, call)
    lead.updated_at = context.now
    if "follow_up_on" in body.model_fields_set and not is_outdated:
        lead.follow_up_on = body.follow_up_on
    if body.outcome is CallOutcome.SPOKE and lead.status is LeadStatus.NEW:
        set_lead_status(context, lead, LeadStatus.CONTACTED, occurred_at)


def add_history_entry(lead: Lead, new_entry: LeadHistoryEntry) -> None:
    lead.history = sorted([*lead.history, new_entry], key=lambda entry: entry.occurred_at)
