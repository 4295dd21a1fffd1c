from datetime import date

from ridgecap.calendars.models import Shutdown
from tests.permissions.entry import STAFF_ONLY_TEXT, Entry
from tests.permissions.table import STAFF, WRITE_SETTINGS

ENTRIES = [
    Entry("GET /shutdowns", STAFF),
    Entry(
        "POST /shutdowns",
        WRITE_SETTINGS,
        json={"name": "Christmas", "startDate": "2027-12-22", "endDate": "2028-01-09"},
    ),
    Entry("PATCH /shutdowns/{shutdown.id}", WRITE_SETTINGS, json={"name": "Summer break"}),
    Entry("DELETE /shutdowns/{shutdown.id}", WRITE_SETTINGS),
]


async def create_shutdown(factory, company):
    period = {"start_date": date(2027, 12, 22), "end_date": date(2028, 1, 9)}
    return await factory.insert_row(Shutdown, period, company_id=company.id, name=STAFF_ONLY_TEXT)
