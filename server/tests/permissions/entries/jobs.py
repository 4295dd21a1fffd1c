from ridgecap.leads.models import Lead, LeadStatus
from ridgecap.quotes.models import QuoteStatus
from tests.permissions.entry import STAFF_ONLY_TEXT, Entry
from tests.permissions.table import READ_JOBS, WRITE_JOBS, WRITE_SALES

JOB_FIELDS = {"contractDate": "2027-03-01", "address": "2 Test Street", "supervisorId": "{supervisor.id}"}

ENTRIES = [
    Entry("POST /leads/{convertible_lead.id}/convert", WRITE_SALES, json=JOB_FIELDS),
    Entry("GET /jobs", READ_JOBS),
    Entry("GET /jobs/{job.id}", READ_JOBS),
    Entry("PATCH /jobs/{job.id}", WRITE_JOBS, json=JOB_FIELDS),
]


async def create_job(factory, sales, supervisor, customer):
    job = await factory.create_job(sales, customer, supervisor_id=supervisor.id)
    await factory.update_row(Lead(id=job.lead_id), notes=STAFF_ONLY_TEXT)
    return job


async def create_convertible_lead(factory, sales, customer, stage_template):
    lead = await factory.create_lead(sales, status=LeadStatus.WON)
    await factory.create_sent_quote(lead, customer, status=QuoteStatus.ACCEPTED)
    return lead
