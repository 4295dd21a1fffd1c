from decimal import Decimal

from ridgecap.price_list.models import PriceListItem
from ridgecap.quotes.models import LineKind
from tests.permissions.entry import STAFF_ONLY_TEXT, Entry
from tests.permissions.table import READ_PRICING, WRITE_PRICING

ENTRIES = [
    Entry("GET /price-list-items", READ_PRICING),
    Entry("GET /price-list-items/{price_list_item.id}", READ_PRICING),
    Entry("POST /price-list-items", WRITE_PRICING, json={"description": "Piers", "unitPrice": "118.50"}),
    Entry("PATCH /price-list-items/{price_list_item.id}", WRITE_PRICING, json={"unitPrice": "125.00"}),
    Entry("DELETE /price-list-items/{price_list_item.id}", WRITE_PRICING),
]


async def create_price_list_item(factory, company):
    return await factory.insert_row(
        PriceListItem,
        {},
        company_id=company.id,
        description=STAFF_ONLY_TEXT,
        unit="m",
        unit_price=Decimal("118.50"),
        section="",
        kind=LineKind.STANDARD,
    )
