from typing import Annotated
from uuid import UUID

from pydantic import Field

from ridgecap.common.fields import (
    BusinessDate,
    FilePath,
    LongText,
    RequiredLongText,
    RequiredShortText,
    ShortText,
)
from ridgecap.common.pagination import PageQuery
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.maintenance.models import MAX_REQUEST_PHOTO_COUNT, RequestPriority, RequestStatus

RequestPhotoPaths = Annotated[list[FilePath], Field(max_length=MAX_REQUEST_PHOTO_COUNT)]


class CommentQuery(PageQuery):
    request_id: UUID | None = None


class CommentFields(CreateRequestModel):
    text: RequiredLongText


class CommentCreate(CommentFields):
    request_id: UUID


class MaintenanceRequestQuery(JobOwnedQuery):
    status: RequestStatus | None = None


class MaintenanceRequestCreate(CreateRequestModel):
    job_id: UUID
    title: RequiredShortText
    description: LongText = ""
    area: ShortText = ""
    photo_paths: RequestPhotoPaths = Field(default_factory=list)
    priority: RequestPriority = RequestPriority.NORMAL


class MaintenanceRequestFields(RequestModel):
    title: RequiredShortText = UNSET
    description: LongText = UNSET
    area: ShortText = UNSET
    priority: RequestPriority = UNSET
    assignee_id: UUID | None = None
    status: RequestStatus = UNSET
    scheduled_date: BusinessDate | None = None


class MaintenanceRequestUpdate(MaintenanceRequestFields):
    comment: CommentFields | None = Field(default=None, description="Required to reject the request.")
    expected_values: MaintenanceRequestFields | None = None
