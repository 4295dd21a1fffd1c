from tests.permissions.entry import Entry
from tests.permissions.table import STAFF, Caller

ENTRIES = [
    Entry("GET /sync", STAFF),
    Entry("GET /sync/jobs/{job.id}", STAFF),
    Entry("GET /portal", (Caller.CUSTOMER,)),
]
