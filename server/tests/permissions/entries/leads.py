from tests.permissions.entry import STAFF_ONLY_TEXT, Entry
from tests.permissions.table import READ_LEADS, WRITE_SALES

ENTRIES = [
    Entry("GET /leads", READ_LEADS),
    Entry("GET /leads/{lead.id}", READ_LEADS),
    Entry(
        "POST /leads",
        WRITE_SALES,
        json={"name": "Amara", "phone": "0412 345 678", "assigneeId": "{admin.id}"},
    ),
    Entry("PATCH /leads/{lead.id}", WRITE_SALES, json={"assigneeId": "{admin.id}"}),
    Entry("POST /leads/{lead.id}/calls", WRITE_SALES, json={"outcome": "spoke"}),
    Entry("DELETE /leads/{lead.id}", WRITE_SALES),
]


async def create_lead(factory, sales):
    return await factory.create_lead(sales, notes=STAFF_ONLY_TEXT)
