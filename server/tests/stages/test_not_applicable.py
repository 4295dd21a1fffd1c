from uuid import uuid4

import pytest
from sqlalchemy.dialects import postgresql

from ridgecap.checklists.models import ChecklistItem
from ridgecap.stages.models import JobStage
from tests.support.responses import get_error
from tests.support.vectors import load_vectors

NOT_APPLICABLE = {"done": True, "notApplicableReason": "No garage"}


async def update_first_item(client, stage, body):
    return await client.put(f"/stages/{stage.id}/checklist/{stage.checklist[0].id}", json=body)


@pytest.mark.parametrize("vector", load_vectors("checklist-items"), ids=lambda vector: vector["name"])
async def test_update_matches_vector(factory, job, admin, supervisor, supervisor_client, vector):
    is_done, reason = vector["item"]["done"], vector["item"]["notApplicableReason"]
    item = ChecklistItem(
        text="Garage door", done=is_done, done_by=admin.id if is_done else None, not_applicable_reason=reason
    )
    stage = await factory.create_stage(job, checklist=[item])

    response = await update_first_item(supervisor_client, stage, vector["update"])

    [record] = response.json()["checklist"]
    member_ids = {"actor": str(supervisor.id), "colleague": str(admin.id), None: None}
    assert record == record | vector["update"] | {"doneBy": member_ids[vector["expectedDoneBy"]]}


async def test_not_applicable_item_allows_completion(factory, job, supervisor_client):
    stage = await factory.create_stage(job)
    await update_first_item(supervisor_client, stage, NOT_APPLICABLE)

    response = await supervisor_client.post(f"/stages/{stage.id}/complete")

    assert response.json()["state"] == "complete"


async def test_not_applicable_does_not_start_stage(supervisor_client, stage):
    response = await update_first_item(supervisor_client, stage, NOT_APPLICABLE)

    assert response.json()["state"] == "not_started"


@pytest.mark.parametrize("overrides", [{"notApplicableReason": " "}, {"done": False}])
async def test_invalid_reason_is_refused(supervisor_client, stage, overrides):
    response = await update_first_item(supervisor_client, stage, NOT_APPLICABLE | overrides)

    assert get_error(response) == (422, "invalid_input")


async def test_late_reason_leaves_completed_stage_unchanged(supervisor_client, completed_stage):
    response = await update_first_item(supervisor_client, completed_stage, NOT_APPLICABLE)

    assert response.json()["checklist"][0]["notApplicableReason"] is None


def test_stored_item_without_optional_fields_is_readable():
    stored_item = {"id": str(uuid4()), "text": "Slab", "done": True, "done_by": None, "done_at": None}

    [item] = JobStage.checklist.type.process_result_value([stored_item], postgresql.dialect())

    assert (item.done, item.not_applicable_reason, item.added_by) == (True, None, None)
