from ridgecap.selections.models import SelectionStatus
from tests.permissions.entry import Entry
from tests.permissions.table import CHOOSE_SELECTIONS, READ_SELECTIONS, UNLOCK_SELECTIONS

ENTRIES = [
    Entry("GET /selections", READ_SELECTIONS, params={"jobId": "{selection.job_id}"}),
    Entry("GET /selections/{selection.id}", READ_SELECTIONS),
    Entry("PATCH /selections/{selection.id}", CHOOSE_SELECTIONS, json={"optionId": "{option.id}"}),
    Entry(
        "POST /selections/submit",
        CHOOSE_SELECTIONS,
        json={"jobId": "{selection.job_id}", "expectedTotal": "0.00"},
    ),
    Entry("POST /selections/{locked_selection.id}/unlock", UNLOCK_SELECTIONS, json={"reason": "Sold out"}),
]


async def create_selection(factory, job, category):
    chosen_option = await factory.create_option(category)
    return await factory.create_selection(job, category, option_id=chosen_option.id)


async def create_locked_selection(factory, company, job):
    category = await factory.create_category(company)
    return await factory.create_selection(job, category, status=SelectionStatus.LOCKED, locked_at=factory.now)
