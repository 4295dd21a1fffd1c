"""Deriving a job's planned dates from its inputs. The app runs the same rules; see docs/schedule.md."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date

from ridgecap.schedule.working_days import ONE_DAY, WorkingDays


@dataclass(frozen=True)
class StageInput:
    # 0 for rework on a stage that was complete before the start date. It has no dates and moves nothing.
    duration_days: int
    delay_days: int = 0
    is_complete: bool = False
    actual_start: date | None = None
    actual_end: date | None = None
    pinned_start: date | None = None
    pinned_end: date | None = None
    pinned_previous_end: date | None = None
    pinned_delay_days: int = 0


@dataclass(frozen=True)
class JobInput:
    start_date: date | None
    stages: Sequence[StageInput]
    variation_days: int = 0
    original_finish: date | None = None
    original_day_count: int | None = None
    # `start_date` was set, changed or cleared since the job was last planned.
    is_start_changed: bool = False


@dataclass(frozen=True)
class StagePlan:
    start: date | None
    end: date | None
    # The latest end of the earlier stages, or the day before the job's start date.
    previous_end: date | None
    delay_days: int


@dataclass(frozen=True)
class JobPlan:
    stages: list[StagePlan]
    expected_finish: date | None
    original_finish: date | None
    # The working days from the start date to `original_finish`, counted when that was planned.
    original_day_count: int | None
    due_finish: date | None


def plan_job(job: JobInput, working_days: WorkingDays) -> JobPlan:
    stages = list(job.stages)
    if stages:
        stages[-1] = replace(stages[-1], delay_days=stages[-1].delay_days + job.variation_days)
    plans, expected_finish = plan_stages(job.start_date, stages, working_days)

    original_finish, day_count = job.original_finish, job.original_day_count
    if original_finish is None or is_start_corrected(job):
        original_finish, day_count = plan_original_finish(job, working_days), None

    due_finish = original_finish
    if job.start_date and original_finish:
        day_before_start = job.start_date - ONE_DAY
        if day_count is None:
            day_count = working_days.count_days(day_before_start, original_finish)
        # The job keeps its working days, so a non-working date that is added later is not lateness.
        due_finish = max(original_finish, working_days.add_days(day_before_start, day_count))
    due_finish = due_finish and working_days.add_days(due_finish, job.variation_days)
    return JobPlan(plans, expected_finish, original_finish, day_count, due_finish)


def is_start_corrected(job: JobInput) -> bool:
    """`original_day_count` outlives a cleared start date, so clearing it first erases no lateness."""
    return job.is_start_changed and job.start_date is not None and job.original_day_count is not None


def plan_original_finish(job: JobInput, working_days: WorkingDays) -> date | None:
    """A corrected start date is planned without the progress since then, so it erases no late completion."""
    stages = []
    for stage in job.stages:
        is_progress_kept = not is_start_corrected(job) or is_complete_before(stage, job.start_date)
        baseline = stage if is_progress_kept else replace(stage, is_complete=False, actual_end=None)
        stages.append(replace(baseline, delay_days=0))
    _, finish = plan_stages(job.start_date, stages, working_days)
    return finish


def plan_stages(
    start_date: date | None, stages: Sequence[StageInput], working_days: WorkingDays
) -> tuple[list[StagePlan], date | None]:
    """Return the plan of each stage, and the finish, which is None while the last stage has no end."""
    plans = []
    previous_end = start_date - ONE_DAY if start_date else None
    finish = previous_end
    end = None
    for index, stage in enumerate(stages):
        plan = plan_stage(stage, start_date, previous_end, working_days)
        plans.append(plan)
        end = stage.actual_end or plan.end
        finish = get_latest_date(finish, end)
        is_overrun = plan.end is None or (end is not None and end > plan.end)
        is_overrun_ignored = is_overrun and (
            stage.duration_days == 0 or is_completed_out_of_order(stage, stages[index + 1 :])
        )
        previous_end = get_latest_date(previous_end, plan.end if is_overrun_ignored else end)
    return plans, finish if end else None


def is_completed_out_of_order(stage: StageInput, later_stages: Sequence[StageInput]) -> bool:
    """Whether, before `stage` was completed, the next stage was complete and the one after it had started."""
    if stage.actual_end is None or len(later_stages) < 2:
        return False
    next_end, following_start = later_stages[0].actual_end, later_stages[1].actual_start
    if next_end is None or following_start is None:
        return False
    return next_end <= stage.actual_end and following_start < stage.actual_end


def plan_stage(
    stage: StageInput, start_date: date | None, previous_end: date | None, working_days: WorkingDays
) -> StagePlan:
    shift_days = count_shift_days(stage, previous_end, working_days)
    is_derived = (
        start_date is not None and stage.duration_days > 0 and not is_complete_before(stage, start_date)
    )

    start = None
    if stage.pinned_start:
        start = working_days.add_days(stage.pinned_start, shift_days)
    elif is_derived and previous_end:
        start = working_days.add_days(previous_end, 1)

    end = None
    if stage.pinned_end:
        added_days = shift_days + stage.delay_days - stage.pinned_delay_days
        end = get_latest_date(start, working_days.add_days(stage.pinned_end, added_days))
    elif is_derived and start:
        end = working_days.add_days(start - ONE_DAY, stage.duration_days + stage.delay_days)
    return StagePlan(start, end, previous_end, stage.delay_days)


def count_shift_days(stage: StageInput, previous_end: date | None, working_days: WorkingDays) -> int:
    """Count the days by which earlier stages have overrun a pin, beyond any overlap that it was set with."""
    day_before_start = stage.pinned_start - ONE_DAY if stage.pinned_start else None
    allowed_end = get_latest_date(day_before_start, stage.pinned_previous_end)
    return working_days.count_days(allowed_end, previous_end) if allowed_end and previous_end else 0


def is_complete_before(stage: StageInput, start_date: date | None) -> bool:
    """A stage that was complete when its job was added has no `actual_end`."""
    if stage.actual_end is None:
        return stage.is_complete
    return start_date is not None and stage.actual_end < start_date


def get_latest_date(*dates: date | None) -> date | None:
    return max(filter(None, dates), default=None)
