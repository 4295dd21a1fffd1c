from tests.permissions.entry import Entry
from tests.permissions.table import WRITE_SALES, Caller

FILES = {"file": b"Name,Phone,Category,Price\nCharcoal,0412 345 678,Roof,90"}
CALLERS_BY_OPTIONS = {
    '{"kind": "leads"}': WRITE_SALES,
    '{"kind": "priceList"}': WRITE_SALES,
    '{"kind": "quoteLines", "quoteId": "{draft_quote.id}"}': WRITE_SALES,
    '{"kind": "colourOptions"}': (Caller.ADMIN,),
}

ENTRIES = [
    Entry(route, callers, data={"options": options}, files=FILES)
    for route in ("POST /imports/preview", "POST /imports")
    for options, callers in CALLERS_BY_OPTIONS.items()
]
