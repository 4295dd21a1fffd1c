"""Importing leads. A row never changes a stored lead."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID, uuid4

from anyio import to_thread
from sqlalchemy import Text, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY

from ridgecap.common.text import normalize_for_search
from ridgecap.imports.definition import ImportDefinition, RecordValues
from ridgecap.imports.headers import FieldDefinition
from ridgecap.imports.parsing.leads import ParsedLead, keep_as_note, parse_leads
from ridgecap.imports.schemas import ImportField, ImportOptions, RowReason
from ridgecap.leads.models import Lead, build_search_text
from ridgecap.leads.service import SALES_ROLES
from ridgecap.leads.visibility import select_visible_leads
from ridgecap.members.models import Member
from ridgecap.members.visibility import select_visible_members
from ridgecap.transactions.bulk import upsert_records
from ridgecap.transactions.context import Context, WriteContext

SITE_ADDRESS_ALIASES = "siteaddress site buildaddress lotaddress propertyaddress sitesuburb sitepostcode"
# Beside a site address, these name the buyer's current address.
ADDRESS_ALIASES = "address addressline street streetaddress"

FIELDS = (
    FieldDefinition(
        ImportField.NAME, "fullname name names customer client buyer purchaser lead prospect contact"
    ),
    FieldDefinition(ImportField.FIRST_NAME, "firstname firstnames givenname givennames forename first fname"),
    FieldDefinition(ImportField.LAST_NAME, "lastname surname familyname last lname"),
    FieldDefinition(
        ImportField.PHONE,
        "mobile mobilephone mob cell cellphone phone ph telephone tel contactnumber contactno "
        "homephone workphone",
        is_repeatable=True,
    ),
    FieldDefinition(ImportField.EMAIL, "email emailaddress mail", is_repeatable=True),
    FieldDefinition(
        ImportField.SITE_ADDRESS,
        f"{SITE_ADDRESS_ALIASES} {ADDRESS_ALIASES} lot estate suburb town city state postcode postalcode zip",
        is_repeatable=True,
        exclusive_alias_groups=(SITE_ADDRESS_ALIASES, ADDRESS_ALIASES),
    ),
    FieldDefinition(ImportField.SOURCE, "source enquirysource origin channel howdidyouhearaboutus"),
    FieldDefinition(ImportField.STATUS, "status stage"),
    FieldDefinition(
        ImportField.ASSIGNEE,
        "consultant salesconsultant assignedto assignee salesperson salesrep rep leadowner",
    ),
    FieldDefinition(
        ImportField.FOLLOW_UP_ON,
        "followup followupon followupdate nextfollowup nextcontact nextcall callback",
    ),
    FieldDefinition(ImportField.NOTES, "notes note comments comment remarks message", is_repeatable=True),
)


class KnownLead(NamedTuple):
    name: str
    # None for a stored lead.
    row_number: int | None


class ContactIndex:
    """Leads by phone number or e-mail address, and then by name: a couple can share one phone."""

    def __init__(self) -> None:
        self.leads_by_contact: defaultdict[str, dict[str, KnownLead]] = defaultdict(dict)

    def add_lead(self, lead: KnownLead, *contacts: str | None) -> None:
        name_key = to_name_key(lead.name)
        for contact in filter(None, contacts):
            self.leads_by_contact[contact][name_key] = lead

    def find_same_person(self, name: str, *contacts: str | None) -> KnownLead | None:
        groups = filter(None, (self.leads_by_contact.get(contact) for contact in contacts if contact))
        return next(filter(None, (leads.get(to_name_key(name)) for leads in groups)), None)

    def find_owner(self, contact: str | None) -> KnownLead | None:
        return next(iter(self.leads_by_contact.get(contact or "", {}).values()), None)


def to_name_key(name: str) -> str:
    """Ignore word order, so that "Nguyen, Tuan" equals "Tuấn Nguyễn"."""
    return " ".join(sorted(normalize_for_search(name).replace(",", " ").split()))


async def plan_leads(
    context: Context, _options: ImportOptions, leads: list[ParsedLead]
) -> list[RecordValues]:
    consultant_ids = await load_consultant_ids(context)
    phones = literal([lead.phone for lead in leads if lead.phone], ARRAY(Text))
    emails = literal([lead.email for lead in leads if lead.email], ARRAY(Text))
    query = (
        select_visible_leads(context.actor)
        .with_only_columns(Lead.name, Lead.phone, Lead.email)
        .where((Lead.phone == any_(phones)) | (Lead.email == any_(emails)))
    )
    stored_contacts = (await context.session.execute(query)).all()
    return await to_thread.run_sync(match_leads, context, leads, stored_contacts, consultant_ids)


def match_leads(
    context: Context,
    leads: list[ParsedLead],
    stored_contacts: Sequence[tuple[str, str | None, str | None]],
    consultant_ids: dict[str, UUID],
) -> list[RecordValues]:
    index = ContactIndex()
    for name, phone, email in stored_contacts:
        index.add_lead(KnownLead(name, None), phone, email)

    records = []
    for lead in leads:
        if same_person := index.find_same_person(lead.name, lead.phone, lead.email):
            lead.row.mark_existing(same_person.row_number)
            continue
        for field, contact in ((ImportField.PHONE, lead.phone), (ImportField.EMAIL, lead.email)):
            if owner := index.find_owner(contact):
                lead.row.add_message(RowReason.SHARED_CONTACT, field, owner.name)
        index.add_lead(KnownLead(lead.name, lead.row.number), lead.phone, lead.email)
        records.append(build_record(context, lead, consultant_ids))
    return records


async def load_consultant_ids(context: Context) -> dict[str, UUID]:
    """Return member ids by each name, first name and e-mail address that identifies one consultant."""
    query = select_visible_members(context.actor).where(Member.active, Member.role.in_(SALES_ROLES))
    ids_by_key = defaultdict(set)
    for member in await context.session.scalars(query):
        name = normalize_for_search(member.name)
        for key in (name, name.partition(" ")[0], member.email):
            ids_by_key[key].add(member.id)
    return {key: ids.pop() for key, ids in ids_by_key.items() if key and len(ids) == 1}


def build_record(context: Context, lead: ParsedLead, consultant_ids: dict[str, UUID]) -> RecordValues:
    assignee_id = consultant_ids.get(normalize_for_search(lead.assignee_name))
    notes = lead.notes
    if lead.assignee_name and assignee_id is None:
        notes = f"{notes}\n{keep_as_note(lead.row, ImportField.ASSIGNEE)}".strip()
    return {
        "id": uuid4(),
        "company_id": context.company.id,
        "name": lead.name,
        "phone": lead.phone,
        "email": lead.email,
        "site_address": lead.site_address,
        "source": lead.source,
        "status": lead.status,
        "notes": notes,
        "assignee_id": assignee_id or context.actor.id,
        "follow_up_on": lead.follow_up_on,
        "history": [],
        "search_text": build_search_text(lead.name, lead.phone, lead.email, lead.site_address),
        "created_by": context.actor.id,
        "created_at": context.now,
        "updated_at": context.now,
    }


async def save_leads(context: WriteContext, _options: ImportOptions, records: list[RecordValues]) -> None:
    await upsert_records(context, Lead, records)


LEADS = ImportDefinition(
    roles=SALES_ROLES,
    fields=FIELDS,
    required_fields=[
        (ImportField.NAME, ImportField.FIRST_NAME, ImportField.LAST_NAME),
        (ImportField.PHONE, ImportField.EMAIL),
    ],
    parse_rows=parse_leads,
    plan_records=plan_leads,
    save_records=save_leads,
)
