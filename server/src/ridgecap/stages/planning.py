"""Changing the schedule inputs of one stage: its duration and its pinned dates."""

from datetime import date
from typing import Any

from ridgecap.common.errors import RuleError
from ridgecap.common.patching import check_conflicts, get_sent_fields
from ridgecap.jobs.service import get_job
from ridgecap.schedule.replanning import replan_job, reset_original_finish
from ridgecap.stages.listing import list_job_stages
from ridgecap.stages.models import JobStage
from ridgecap.stages.schemas import StageUpdate
from ridgecap.transactions.context import WriteContext


async def update_stage_plan(context: WriteContext, stage: JobStage, body: StageUpdate) -> None:
    changes = get_sent_fields(body)
    check_plan_conflicts(stage, changes, get_sent_fields(body.expected_values))
    if "duration_days" in changes:
        if body.duration_days != stage.duration_days:
            reset_original_finish(await get_job(context, stage.job_id))
        stage.duration_days = changes.pop("duration_days")
        stage.pinned_end = None
    if changes:
        await pin_dates(context, stage, changes)
    await replan_job(context, stage.job_id)
    if stage.pinned_end and stage.planned_start and changes and stage.pinned_end < stage.planned_start:
        message = f"plannedEnd={stage.pinned_end} is before plannedStart={stage.planned_start}"
        raise RuleError("end_before_start", message, field="plannedEnd")


def check_plan_conflicts(stage: JobStage, changes: dict[str, Any], expected: dict[str, Any]) -> None:
    """A date that the planner moved is not a conflict. One that a colleague pinned is."""
    typed_values = {
        "duration_days": stage.duration_days,
        "planned_start": stage.pinned_start,
        "planned_end": stage.pinned_end,
    }
    check_conflicts(
        current={name: getattr(stage, name) for name in changes},
        changes=changes,
        expected={name: value for name, value in expected.items() if typed_values[name] not in (None, value)},
    )


async def pin_dates(context: WriteContext, stage: JobStage, dates: dict[str, date | None]) -> None:
    """Record the pin with the slippage that it already includes, so that only later slippage moves it."""
    job_plan = await replan_job(context, stage.job_id)
    plan = job_plan.stages[(await list_job_stages(context, stage.job_id)).index(stage)]
    stage.pinned_start = dates.get("planned_start", stage.pinned_start and plan.start)
    stage.pinned_end = dates.get("planned_end", stage.pinned_end and plan.end)
    stage.pinned_previous_end = plan.previous_end
    stage.pinned_delay_days = plan.delay_days
