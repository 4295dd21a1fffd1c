from sqlalchemy import Select

from ridgecap.jobs.visibility import select_records_of_visible_jobs
from ridgecap.members.models import Member
from ridgecap.stages.models import JobStage


def select_visible_stages(actor: Member) -> Select[JobStage]:
    return select_records_of_visible_jobs(JobStage, actor)
