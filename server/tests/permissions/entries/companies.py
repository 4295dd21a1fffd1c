from tests.permissions.entry import Entry
from tests.permissions.table import ACCOUNTS, READ_COMPANY, WRITE_SETTINGS

ENTRIES = [
    Entry("POST /companies", ACCOUNTS, json={"name": "Wattle Homes", "currency": "AUD", "timezone": "UTC"}),
    Entry("GET /company", READ_COMPANY),
    Entry("PATCH /company", WRITE_SETTINGS, json={"name": "Wattle Homes", "logoPath": "{upload.path}"}),
]


async def create_company(factory):
    return await factory.create_company()
