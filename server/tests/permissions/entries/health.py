from tests.permissions.entry import Entry
from tests.permissions.table import PUBLIC

ENTRIES = [
    Entry("GET /health", PUBLIC),
    Entry("GET /ready", PUBLIC),
]
