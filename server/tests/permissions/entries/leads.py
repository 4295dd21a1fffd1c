from tests.permissions.entry import STAFF_ONLY_TEXT, Entry
from tests.permissions.table import READ_LEADS, WRITE_SALES

ENTRIES = [
    Entry("GET /leads", READ_LEADS),
    Entry("GET /leads/{lead.id}", READ_LEADS),
    Entry("POST /leads", WRITE_SALES, json={"name": "Amara", "phone": "0412 345 678"}),
    Entry("PATCH /leads/{lead.id}", WRITE_SALES, json={"assigneeId": "{admin.id}"}),
    Entry("DELETE /leads/{lead.id}", WRITE_SALES),
]


async def create_lead(factory, sales):
    return await factory.create_lead(sales, notes=STAFF_ONLY_TEXT)
