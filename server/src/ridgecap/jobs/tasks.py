from datetime import date, timedelta

from sqlalchemy import Select, select

from ridgecap.jobs.models import Job, JobStatus
from ridgecap.jobs.service import build_closed_condition
from ridgecap.resources import Resources
from ridgecap.transactions.transaction import lock_company, open_transaction


def select_expired_jobs(today: date) -> Select[Job]:
    return select(Job).where(Job.status == JobStatus.MAINTENANCE, build_closed_condition(today))


async def close_expired_jobs(resources: Resources) -> None:
    """Store the `closed` status that routes derive from the date, so that phones pull the change."""
    now = resources.clock()
    # No time zone is more than one calendar day ahead of UTC.
    candidate_jobs = select_expired_jobs(now.date() + timedelta(days=1))
    async with resources.create_read_session() as session:
        company_ids = set(await session.scalars(candidate_jobs.with_only_columns(Job.company_id)))
    for company_id in company_ids:
        async with open_transaction(resources) as session:
            company = await lock_company(session, company_id)
            query = select_expired_jobs(company.to_business_date(now)).where(Job.company_id == company.id)
            for job in await session.scalars(query):
                job.status = JobStatus.CLOSED
