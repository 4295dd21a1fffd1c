from datetime import date
from decimal import Decimal
from uuid import uuid4

from ridgecap.quotes.models import QuoteItem, QuoteStatus
from tests.permissions.entry import STAFF_ONLY_TEXT, Entry
from tests.permissions.table import READ_QUOTES, RESPOND_TO_QUOTES, WRITE_SALES

ENTRIES = [
    Entry("GET /quotes", READ_QUOTES, params={"leadId": "{sent_quote.lead_id}"}),
    Entry("GET /quotes/{sent_quote.id}", READ_QUOTES),
    Entry("GET /quotes/{sent_quote.id}/pdf", READ_QUOTES),
    Entry("POST /quotes", WRITE_SALES, json={"leadId": "{lead.id}"}),
    Entry("PATCH /quotes/{draft_quote.id}", WRITE_SALES, json={"discount": "100.00"}),
    Entry("DELETE /quotes/{draft_quote.id}", WRITE_SALES),
    Entry("POST /quotes/{draft_quote.id}/send", WRITE_SALES),
    Entry("POST /quotes/{sent_quote.id}/accept", RESPOND_TO_QUOTES),
    Entry(
        "POST /quotes/{sent_quote.id}/accept-on-paper",
        WRITE_SALES,
        json={"signerName": "Test Buyer", "signedOn": "2027-03-01", "photoPath": "{upload.path}"},
    ),
    Entry("POST /quotes/{sent_quote.id}/extend", WRITE_SALES, json={"validUntil": "2027-04-30"}),
    Entry("POST /quotes/{sent_quote.id}/decline", RESPOND_TO_QUOTES, json={"reason": "Over budget"}),
    Entry("POST /quotes/{sent_quote.id}/recipient", WRITE_SALES, json={"email": "recipient@example.com"}),
]

HIDDEN_FROM_CUSTOMER = [
    "GET /quotes/{draft_quote.id}",
    "GET /quotes/{draft_quote.id}/pdf",
    "GET /quotes/{superseded_quote.id}",
    "GET /quotes/{superseded_quote.id}/pdf",
]


def build_staff_only_items(lead):
    amounts = {"qty": Decimal("1.000"), "unit": "each", "unit_price": Decimal("1000.00")}
    return [QuoteItem(id=uuid4(), company_id=lead.company_id, description=STAFF_ONLY_TEXT, sort=0, **amounts)]


async def create_superseded_quote(factory, lead, customer):
    items = build_staff_only_items(lead)
    return await factory.create_sent_quote(lead, customer, status=QuoteStatus.SUPERSEDED, items=items)


async def create_sent_quote(factory, lead, customer):
    return await factory.create_sent_quote(lead, customer, version=2, valid_until=date(2027, 3, 31))


async def create_draft_quote(factory, lead):
    return await factory.create_quote(lead, version=3, items=build_staff_only_items(lead))
