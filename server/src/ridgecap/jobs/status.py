from collections.abc import Collection
from datetime import date

from ridgecap.jobs.models import JobStatus
from ridgecap.stages.models import StageState


def has_maintenance_ended(maintenance_ends_on: date | None, today: date) -> bool:
    return maintenance_ends_on is not None and today > maintenance_ends_on


def derive_job_status(
    stage_states: Collection[StageState], maintenance_ends_on: date | None, today: date
) -> JobStatus:
    if has_maintenance_ended(maintenance_ends_on, today):
        return JobStatus.CLOSED
    if maintenance_ends_on is not None:
        return JobStatus.MAINTENANCE
    if all(state is StageState.NOT_STARTED for state in stage_states):
        return JobStatus.PRE_CONSTRUCTION
    if all(state is StageState.COMPLETE for state in stage_states):
        return JobStatus.HANDOVER
    return JobStatus.CONSTRUCTION
