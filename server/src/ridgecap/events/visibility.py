from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import array

from ridgecap.common.record_type import RecordType
from ridgecap.delays.models import Delay
from ridgecap.delays.visibility import select_visible_delays
from ridgecap.documents.models import Document
from ridgecap.documents.visibility import select_visible_documents
from ridgecap.events.models import Event, EventAudience, EventKind
from ridgecap.jobs.visibility import select_visible_job_ids
from ridgecap.members.models import Member
from ridgecap.notes.models import Note
from ridgecap.notes.visibility import select_visible_notes
from ridgecap.quotes.models import Quote
from ridgecap.quotes.visibility import select_visible_quotes

# These describe a customer, so an owner who joins later does not get them as history.
PERSONAL_KINDS = (EventKind.QUOTE_DECLINED, EventKind.OWNER_ADDED)


def select_visible_events(actor: Member) -> Select[Event]:
    """For a customer, an event about a quote, note, delay or document is visible only while it is."""
    query = select(Event).where(Event.company_id == actor.company_id)
    if not actor.is_customer:
        return query
    is_of_visible_quote = Event.subject_id.in_(select_visible_quotes(actor).with_only_columns(Quote.id))
    is_of_visible_note = Event.subject_id.in_(select_visible_notes(actor).with_only_columns(Note.id))
    is_of_visible_delay = Event.subject_id.in_(select_visible_delays(actor).with_only_columns(Delay.id))
    is_of_visible_document = Event.subject_id.in_(
        select_visible_documents(actor).with_only_columns(Document.id)
    )
    is_of_visible_job = Event.job_id.in_(select_visible_job_ids(actor))
    # A UNION lets each branch use its index; the equivalent OR scans every event of the company.
    event_ids = (
        select(Event.id)
        .where(is_of_visible_job, (Event.subject_type != RecordType.NOTE) | is_of_visible_note)
        .where((Event.subject_type != RecordType.DELAY) | is_of_visible_delay)
        .where((Event.subject_type != RecordType.DOCUMENT) | is_of_visible_document)
        .union_all(select(Event.id).where(is_of_visible_quote))
    )
    was_involved = (Event.actor_id == actor.id) | Event.recipient_ids.contains(array([actor.id]))
    return query.where(
        Event.audience == EventAudience.EVERYONE,
        Event.id.in_(event_ids),
        Event.kind.not_in(PERSONAL_KINDS) | was_involved,
    )
