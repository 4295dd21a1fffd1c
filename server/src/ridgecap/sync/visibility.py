from collections.abc import Callable
from typing import Any

from sqlalchemy import Select

from ridgecap.calendars.visibility import select_visible_holiday_calendars, select_visible_shutdowns
from ridgecap.catalogue.visibility import select_visible_categories, select_visible_options
from ridgecap.claims.visibility import (
    select_visible_billing_settings,
    select_visible_claims,
    select_visible_schedules,
)
from ridgecap.common.record_type import RecordType
from ridgecap.companies.visibility import select_visible_companies
from ridgecap.delays.visibility import select_visible_delays
from ridgecap.documents.visibility import select_visible_documents, select_visible_revisions
from ridgecap.events.visibility import select_visible_events
from ridgecap.handover.visibility import select_visible_defects, select_visible_handovers
from ridgecap.house_templates.visibility import select_visible_house_templates
from ridgecap.jobs.visibility import select_visible_jobs
from ridgecap.leads.visibility import select_visible_leads
from ridgecap.maintenance.visibility import select_visible_comments, select_visible_requests
from ridgecap.members.models import Member
from ridgecap.members.visibility import select_visible_invites, select_visible_members
from ridgecap.messages.visibility import select_visible_messages, select_visible_read_markers
from ridgecap.notes.visibility import select_visible_notes
from ridgecap.payments.visibility import select_visible_payments
from ridgecap.price_list.visibility import select_visible_price_list_items
from ridgecap.quotes.visibility import select_visible_quotes
from ridgecap.selections.visibility import select_visible_selections
from ridgecap.stage_templates.visibility import select_visible_stage_templates
from ridgecap.stages.visibility import select_visible_stages
from ridgecap.variations.visibility import select_visible_allowance_costs, select_visible_variations

VISIBILITY_QUERIES: dict[RecordType, Callable[[Member], Select[Any]]] = {
    RecordType.COMPANY: select_visible_companies,
    RecordType.MEMBER: select_visible_members,
    RecordType.INVITE: select_visible_invites,
    RecordType.LEAD: select_visible_leads,
    RecordType.QUOTE: select_visible_quotes,
    RecordType.PRICE_LIST_ITEM: select_visible_price_list_items,
    RecordType.HOUSE_TEMPLATE: select_visible_house_templates,
    RecordType.STAGE_TEMPLATE: select_visible_stage_templates,
    RecordType.JOB: select_visible_jobs,
    RecordType.JOB_STAGE: select_visible_stages,
    RecordType.DELAY: select_visible_delays,
    RecordType.HOLIDAY_CALENDAR: select_visible_holiday_calendars,
    RecordType.SHUTDOWN: select_visible_shutdowns,
    RecordType.NOTE: select_visible_notes,
    RecordType.DOCUMENT: select_visible_documents,
    RecordType.DOCUMENT_REVISION: select_visible_revisions,
    RecordType.COLOUR_CATEGORY: select_visible_categories,
    RecordType.COLOUR_OPTION: select_visible_options,
    RecordType.SELECTION: select_visible_selections,
    RecordType.VARIATION: select_visible_variations,
    RecordType.ALLOWANCE_COST: select_visible_allowance_costs,
    RecordType.BILLING_SETTINGS: select_visible_billing_settings,
    RecordType.CLAIM_SCHEDULE: select_visible_schedules,
    RecordType.CLAIM: select_visible_claims,
    RecordType.PAYMENT: select_visible_payments,
    RecordType.HANDOVER: select_visible_handovers,
    RecordType.DEFECT: select_visible_defects,
    RecordType.MAINTENANCE_REQUEST: select_visible_requests,
    RecordType.COMMENT: select_visible_comments,
    RecordType.MESSAGE: select_visible_messages,
    RecordType.READ_MARKER: select_visible_read_markers,
    RecordType.EVENT: select_visible_events,
}
