from datetime import date

import pytest

from ridgecap.jobs.status import derive_job_status
from ridgecap.stages.models import StageState
from tests.support.vectors import load_vectors


@pytest.mark.parametrize("vector", load_vectors("job-status"), ids=lambda vector: vector["name"])
def test_job_status_matches_shared_vector(vector):
    stage_states = [StageState(state) for state in vector["stageStates"]]
    maintenance_ends_on = vector["maintenanceEndsOn"] and date.fromisoformat(vector["maintenanceEndsOn"])

    status = derive_job_status(stage_states, maintenance_ends_on, date.fromisoformat(vector["today"]))

    assert status == vector["expected"]
