from uuid import UUID

from pydantic import Field

from ridgecap.common.fields import BusinessDate, RequiredShortText
from ridgecap.common.pagination import PageQuery
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel
from ridgecap.jobs.models import JobStatus


class JobQuery(PageQuery):
    mine: bool = Field(default=False, description="Only the jobs that the caller supervises or sold.")
    status: JobStatus | None = None


class JobOwnedQuery(PageQuery):
    """Query parameters of a list of records that belong to jobs."""

    job_id: UUID | None = None


class LeadConvert(CreateRequestModel):
    """`id` is the id of the new job."""

    contract_date: BusinessDate
    start_date: BusinessDate | None = None
    address: RequiredShortText
    supervisor_id: UUID | None = None


class JobFields(RequestModel):
    address: RequiredShortText = UNSET
    supervisor_id: UUID | None = None
    contract_date: BusinessDate = UNSET
    start_date: BusinessDate | None = None


class JobUpdate(JobFields):
    expected_values: JobFields | None = None
