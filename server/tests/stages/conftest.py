from datetime import date

import pytest

from ridgecap.checklists.models import ChecklistItem
from ridgecap.stages.models import StageState


@pytest.fixture
async def stage(factory, job):
    return await factory.create_stage(
        job, checklist=[ChecklistItem(text="Piers"), ChecklistItem(text="Slab")]
    )


@pytest.fixture
async def ticked_stage(factory, job):
    return await factory.create_stage(
        job,
        state=StageState.IN_PROGRESS,
        actual_start=date(2027, 2, 22),
        checklist=[ChecklistItem(text="Slab", done=True)],
    )


@pytest.fixture
async def completed_stage(supervisor_client, ticked_stage):
    (await supervisor_client.post(f"/stages/{ticked_stage.id}/complete")).raise_for_status()
    return ticked_stage
