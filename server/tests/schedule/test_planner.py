from datetime import date

import pytest
from pydantic import TypeAdapter
from pydantic.alias_generators import to_snake
from pydantic_core import to_jsonable_python

from ridgecap.schedule.planner import JobInput, plan_job
from ridgecap.schedule.working_days import WorkingDays
from tests.support.vectors import load_vectors


def convert_keys(values):
    return {to_snake(name): value for name, value in values.items()}


@pytest.mark.parametrize("vector", load_vectors("schedules"), ids=lambda vector: vector["name"])
def test_plan_matches_shared_vector(vector):
    stages = [convert_keys(stage) for stage in vector["job"]["stages"]]
    job = TypeAdapter(JobInput).validate_python(convert_keys(vector["job"]) | {"stages": stages})

    plan = plan_job(job, WorkingDays(frozenset(map(date.fromisoformat, vector["nonWorkingDates"]))))

    assert vector["expected"] == to_jsonable_python(
        {
            "dates": [[stage.start, stage.end] for stage in plan.stages],
            "expectedFinish": plan.expected_finish,
            "originalFinish": plan.original_finish,
            "dueFinish": plan.due_finish,
        }
    )
