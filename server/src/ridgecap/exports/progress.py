from uuid import UUID

from sqlalchemy import update

from ridgecap.exports.models import Export
from ridgecap.resources import Resources
from ridgecap.transactions.transaction import open_transaction

# The remainder stands for the upload of the finished archive.
PERCENT_AFTER_LAST_STEP = 95


class ExportProgress:
    """Counts the finished steps of a build, and stores the percentage whenever it changes."""

    def __init__(self, resources: Resources, export_id: UUID, step_count: int) -> None:
        self.resources = resources
        self.export_id = export_id
        self.step_count = step_count
        self.finished_count = 0
        self.stored_percent = 0

    async def finish_step(self) -> None:
        self.finished_count += 1
        percent = PERCENT_AFTER_LAST_STEP * self.finished_count // self.step_count
        if percent != self.stored_percent:
            statement = update(Export).where(Export.id == self.export_id).values(progress_percent=percent)
            async with open_transaction(self.resources) as session:
                await session.execute(statement)
            self.stored_percent = percent
