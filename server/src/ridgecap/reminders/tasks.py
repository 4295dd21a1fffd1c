from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select

from ridgecap.companies.models import Company
from ridgecap.jobs.models import Job
from ridgecap.reminders.colours import record_colour_reminders, select_jobs_awaiting_colours
from ridgecap.resources import Resources
from ridgecap.transactions.transaction import lock_company, open_transaction

# A range rather than one hour, so that the next run makes up for one that was missed.
REMINDER_HOURS = range(9, 18)


def is_reminder_hour(company: Company, now: datetime) -> bool:
    return now.astimezone(ZoneInfo(company.timezone)).hour in REMINDER_HOURS


async def send_colour_reminders(resources: Resources) -> None:
    company_ids = select_jobs_awaiting_colours().with_only_columns(Job.company_id)
    async with resources.create_read_session() as session:
        companies = (await session.scalars(select(Company).where(Company.id.in_(company_ids)))).all()
    for company in companies:
        if is_reminder_hour(company, resources.clock()):
            async with open_transaction(resources) as session:
                locked_company = await lock_company(session, company.id)
                await record_colour_reminders(session, locked_company, resources.clock())
