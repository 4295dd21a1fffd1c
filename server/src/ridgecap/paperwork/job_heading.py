"""The inputs that the paperwork of a job shares."""

from dataclasses import dataclass

from obstore.store import ObjectStore

from ridgecap.jobs.models import Job
from ridgecap.leads.models import Lead
from ridgecap.owners.names import fetch_buyer_name
from ridgecap.pdf.formatting import format_job_number
from ridgecap.pdf.letterhead import Letterhead, build_letterhead
from ridgecap.quotes.document import get_snapshot
from ridgecap.quotes.models import Quote
from ridgecap.transactions.context import Context


@dataclass(frozen=True)
class JobHeading:
    letterhead: Letterhead
    job_number: str
    customer_name: str
    site_address: str


async def build_job_heading(context: Context, object_store: ObjectStore, job: Job) -> JobHeading:
    """The builder is as on the contract. The owners are the current ones."""
    contract = await get_snapshot(context, await context.session.get_one(Quote, job.quote_id))
    return JobHeading(
        letterhead=await build_letterhead(
            context,
            object_store,
            name=contract.company_name,
            tax_number=contract.tax_number,
            licence_number=contract.licence_number,
        ),
        job_number=format_job_number(job.number),
        customer_name=await fetch_buyer_name(context, await context.session.get_one(Lead, job.lead_id)),
        site_address=job.address,
    )
