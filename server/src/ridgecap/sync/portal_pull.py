from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import CompoundSelect, Select, select, union
from sqlalchemy.orm import selectinload

from ridgecap.catalogue.visibility import select_visible_categories, select_visible_options
from ridgecap.claims.visibility import select_visible_claims, select_visible_schedules
from ridgecap.delays.visibility import select_visible_delays
from ridgecap.documents.models import DocumentRevision
from ridgecap.documents.visibility import select_visible_documents, select_visible_revisions
from ridgecap.events.models import Event
from ridgecap.events.visibility import select_visible_events
from ridgecap.handover.visibility import select_visible_defects, select_visible_handovers
from ridgecap.jobs.models import Job
from ridgecap.jobs.visibility import select_visible_jobs
from ridgecap.maintenance.models import Comment, MaintenanceRequest
from ridgecap.maintenance.visibility import select_visible_comments, select_visible_requests
from ridgecap.members.actor_parameters import create_actor_placeholder, get_actor_parameters
from ridgecap.members.models import STAFF_ROLES, Member, Role
from ridgecap.messages.visibility import (
    select_newest_messages,
    select_other_author_ids,
    select_visible_read_markers,
)
from ridgecap.notes.models import Note
from ridgecap.notes.visibility import select_visible_notes
from ridgecap.owners.visibility import select_co_owner_ids
from ridgecap.payments.visibility import select_visible_payments
from ridgecap.quotes.models import Quote
from ridgecap.quotes.visibility import select_visible_quotes
from ridgecap.selections.visibility import select_visible_selections
from ridgecap.stages.visibility import select_visible_stages
from ridgecap.sync.schemas import PortalRecords
from ridgecap.transactions.context import Context
from ridgecap.variations.visibility import select_visible_variations


def select_referenced_members(customer: Member) -> Select[Member]:
    member_ids: CompoundSelect[UUID | None] = union(
        select_visible_jobs(customer).with_only_columns(Job.supervisor_id),
        select_visible_notes(customer).with_only_columns(Note.author_id),
        select_visible_revisions(customer).with_only_columns(DocumentRevision.added_by),
        select_visible_requests(customer).with_only_columns(MaintenanceRequest.raised_by),
        select_visible_requests(customer).with_only_columns(MaintenanceRequest.assignee_id),
        select_visible_comments(customer).with_only_columns(Comment.author_id),
        select_visible_events(customer).with_only_columns(Event.actor_id),
        select_other_author_ids(customer),
    )
    staff_ids = select(Member.id).where(Member.id.in_(member_ids), Member.role.in_(STAFF_ROLES))
    named_ids: CompoundSelect[UUID | None] = union(staff_ids, select_co_owner_ids(customer))
    return select(Member).where(Member.id.in_(named_ids))


@cache
def build_portal_queries() -> dict[str, Select[Any]]:
    customer = create_actor_placeholder(Role.CUSTOMER)
    queries: dict[str, Select[Any]] = {
        "portal_member": select_referenced_members(customer),
        "portal_quote": select_visible_quotes(customer).options(selectinload(Quote.items)),
        "portal_job": select_visible_jobs(customer),
        "portal_job_stage": select_visible_stages(customer),
        "portal_delay": select_visible_delays(customer),
        "portal_note": select_visible_notes(customer),
        "document": select_visible_documents(customer),
        "document_revision": select_visible_revisions(customer),
        "colour_category": select_visible_categories(customer),
        "colour_option": select_visible_options(customer),
        "selection": select_visible_selections(customer),
        "variation": select_visible_variations(customer),
        "claim_schedule": select_visible_schedules(customer),
        "claim": select_visible_claims(customer),
        "payment": select_visible_payments(customer),
        "handover": select_visible_handovers(customer),
        "defect": select_visible_defects(customer),
        "maintenance_request": select_visible_requests(customer),
        "comment": select_visible_comments(customer),
        "message": select_newest_messages(customer),
        "read_marker": select_visible_read_markers(customer),
        "event": select_visible_events(customer),
    }
    # A stable order keeps the ETag stable.
    return {field_name: query.order_by(query.selected_columns.id) for field_name, query in queries.items()}


async def build_portal_records(context: Context) -> PortalRecords:
    customer = context.actor
    parameters = get_actor_parameters(customer)
    rows_by_field: dict[str, object] = {"portal_company": [context.company], "member": [customer]}
    for field_name, query in build_portal_queries().items():
        rows_by_field[field_name] = (await context.session.scalars(query, parameters)).all()
    return context.serialize(PortalRecords, rows_by_field)
