import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from functools import lru_cache

from pydantic import TypeAdapter, ValidationError

from ridgecap.common.fields import BusinessDate, Email
from ridgecap.common.phones import parse_phone
from ridgecap.imports.definition import ParseSettings
from ridgecap.imports.headers import ChoiceT, match_keyword
from ridgecap.imports.parsing.dates import DateReader
from ridgecap.imports.parsing.numbers import check_not_scientific
from ridgecap.imports.parsing.outline import skip_if_total
from ridgecap.imports.reading.sheet import format_cell
from ridgecap.imports.rows import (
    MappedCell,
    Row,
    RowError,
    check_length,
    is_placeholder,
    parse_each_row,
    require_text,
)
from ridgecap.imports.schemas import ImportField, RowReason
from ridgecap.leads.models import LeadSource, LeadStatus

# Leaves room within a lead's 10,000 characters for the name of an unknown consultant.
MAX_NOTES_LENGTH = 9_500
# A column that was stored as numbers can end in ".0".
PHONE_AS_DECIMAL = re.compile(r"(\d{7,})\.0+")
# A short address whose validity depends only on its domain.
SIMPLE_EMAIL = re.compile(r"(?=.{,64}$)(?P<local_part>\w+([.+-]\w+)*)@(?P<domain>[\w.-]+)", re.ASCII)
EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)
DATE_ADAPTER: TypeAdapter[date] = TypeAdapter(BusinessDate)

SOURCE_KEYWORDS = {
    LeadSource.WEB: "web website webform webenquiry online onlineenquiry internet",
    LeadSource.REFERRAL: "referral referal referred wordofmouth recommendation friend family",
    LeadSource.DISPLAY_HOME: "displayhome display displayvillage displaycentre showhome walkin",
    LeadSource.OTHER: "other",
}
STATUS_KEYWORDS = {
    LeadStatus.NEW: "new newlead open enquiry notcontacted uncontacted",
    LeadStatus.CONTACTED: "contacted called inprogress followup followingup qualified working",
    LeadStatus.QUOTED: "quoted quotesent tendered proposal proposalsent",
    LeadStatus.WON: "won closedwon sold signed accepted",
    LeadStatus.LOST: "lost closedlost dead notinterested cancelled notproceeding",
}


@dataclass(frozen=True, slots=True)
class ParsedLead:
    row: Row
    name: str
    phone: str | None
    email: str | None
    site_address: str | None
    source: LeadSource
    status: LeadStatus
    follow_up_on: date | None
    assignee_name: str
    notes: str


def parse_leads(rows: list[Row], settings: ParseSettings) -> list[ParsedLead]:
    dates = DateReader(rows, ImportField.FOLLOW_UP_ON, settings.country)
    return parse_each_row(rows, lambda row: parse_lead(row, dates, settings.country))


def parse_lead(row: Row, dates: DateReader, country: str) -> ParsedLead | None:
    if len(row.texts) <= 2 and skip_if_total(row):
        return None
    name = read_name(row)
    note_cells = row.list_cells(ImportField.NOTES)
    # The readers below append each value that has no field to go in.
    notes = [format_note(cell) if len(note_cells) > 1 else format_cell(cell.value) for cell in note_cells]
    phone = read_contact(row, ImportField.PHONE, lambda text: parse_phone_cell(text, country), notes)
    email = read_contact(row, ImportField.EMAIL, parse_email_cell, notes)
    if not phone and not email:
        raise RowError(RowReason.CONTACT_REQUIRED)
    lead = ParsedLead(
        row=row,
        name=name,
        phone=phone,
        email=email,
        site_address=row.read_optional_text(ImportField.SITE_ADDRESS) or None,
        source=read_choice(row, ImportField.SOURCE, SOURCE_KEYWORDS, notes) or LeadSource.OTHER,
        status=read_status(row, notes),
        follow_up_on=read_follow_up_date(row, dates, notes),
        assignee_name=row.read_optional_text(ImportField.ASSIGNEE),
        notes=check_length("\n".join(notes), ImportField.NOTES, MAX_NOTES_LENGTH),
    )
    row.report_values(
        {
            ImportField.NAME: lead.name,
            ImportField.PHONE: lead.phone,
            ImportField.EMAIL: lead.email,
            ImportField.SITE_ADDRESS: lead.site_address,
            ImportField.SOURCE: lead.source,
            ImportField.STATUS: lead.status,
            ImportField.FOLLOW_UP_ON: lead.follow_up_on,
        }
    )
    return lead


def read_name(row: Row) -> str:
    full_name = row.read_text(ImportField.NAME)
    first_name = row.read_text(ImportField.FIRST_NAME)
    last_name = row.read_text(ImportField.LAST_NAME)
    if first_name and last_name:
        name = f"{first_name} {last_name}"
    elif f" {last_name} " in f" {full_name} ":
        name = full_name or first_name
    else:
        # Beside a "Surname" column, a "Name" column holds first names.
        name = f"{full_name or first_name} {last_name}"
    return check_length(require_text(" ".join(name.split()), ImportField.NAME), ImportField.NAME)


def read_contact(
    row: Row, field: ImportField, parse_text: Callable[[str], str], notes: list[str]
) -> str | None:
    """Return the first phone number or e-mail address, and append any others to `notes`."""
    cells = [cell for cell in row.list_cells(field) if not is_placeholder(cell.value)]
    notes.extend(format_note(cell) for cell in cells[1:] if cell.value != cells[0].value)
    return parse_text(format_cell(cells[0].value)) if cells else None


def parse_phone_cell(text: str, country: str) -> str:
    check_not_scientific(text, ImportField.PHONE)
    decimal_match = PHONE_AS_DECIMAL.fullmatch(text)
    phone = parse_phone(decimal_match[1] if decimal_match else text, country)
    if phone is None:
        raise RowError(RowReason.INVALID_PHONE, ImportField.PHONE, text)
    return phone


def parse_email_cell(text: str) -> str:
    try:
        if match := SIMPLE_EMAIL.fullmatch(text):
            return f"{match['local_part'].lower()}@{normalize_email_domain(match['domain'])}"
        return EMAIL_ADAPTER.validate_python(text.removeprefix("mailto:"))
    except ValidationError as error:
        raise RowError(RowReason.INVALID_EMAIL, ImportField.EMAIL, text) from error


@lru_cache(maxsize=1024)
def normalize_email_domain(domain: str) -> str:
    """IDNA checks are most of the cost of validating an address, and a list has few distinct domains."""
    return EMAIL_ADAPTER.validate_python(f"user@{domain}").removeprefix("user@")


def read_choice(
    row: Row, field: ImportField, keywords: dict[ChoiceT, str], notes: list[str]
) -> ChoiceT | None:
    text = format_cell(row.read_cell(field))
    choice = match_keyword(text, keywords)
    if text and choice is None:
        notes.append(keep_as_note(row, field))
    return choice


def read_status(row: Row, notes: list[str]) -> LeadStatus:
    status = read_choice(row, ImportField.STATUS, STATUS_KEYWORDS, notes) or LeadStatus.NEW
    if status in (LeadStatus.QUOTED, LeadStatus.WON):
        # Only a quote sets these, and a won lead without one could never become a job.
        notes.append(keep_as_note(row, ImportField.STATUS, RowReason.STATUS_NEEDS_QUOTE))
        return LeadStatus.CONTACTED
    return status


def read_follow_up_date(row: Row, dates: DateReader, notes: list[str]) -> date | None:
    if row.read_cell(ImportField.FOLLOW_UP_ON) == "":
        return None
    try:
        return DATE_ADAPTER.validate_python(dates.read_date(row))
    except ValidationError:
        notes.append(keep_as_note(row, ImportField.FOLLOW_UP_ON))
        return None


def keep_as_note(row: Row, field: ImportField, reason: RowReason = RowReason.KEPT_IN_NOTES) -> str:
    """Report that the field's cell cannot be stored as it is, and return it as a line for the notes."""
    cell = row.cells[field][0]
    row.add_message(reason, field, cell.value)
    return format_note(cell)


def format_note(cell: MappedCell) -> str:
    return ": ".join(filter(None, [cell.header, format_cell(cell.value)]))
