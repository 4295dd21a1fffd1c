import pytest

from ridgecap.checklists.models import ChecklistItem
from ridgecap.jobs.models import JobStatus
from ridgecap.stages.models import StageState


@pytest.fixture
async def ready_handover(factory, job):
    await factory.create_stage(job, state=StageState.COMPLETE)
    await factory.update_row(job, status=JobStatus.HANDOVER)
    return await factory.create_handover(job, checklist=[ChecklistItem(text="Keys", done=True)])


@pytest.fixture
def sign_handover(factory, create_client, job, ready_handover):
    """Return a function that signs the job's handover as `member`, with a new signature upload."""

    async def sign_as(member, **overrides):
        signature = await factory.create_file(member)
        body = {"jobId": str(job.id), "signerName": "Amara Okafor", "signaturePath": signature.path}
        return await create_client(member).post("/handover/sign", json=body | overrides)

    return sign_as


@pytest.fixture
def create_defect(supervisor_client, job):
    async def post_defect(**overrides):
        body = {"jobId": str(job.id), "description": "Chipped tile", "area": "Ensuite"}
        return await supervisor_client.post("/defects", json=body | overrides)

    return post_defect


@pytest.fixture
async def defect_url(create_defect):
    return f"/defects/{(await create_defect()).json()['id']}"
