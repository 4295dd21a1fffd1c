from uuid import UUID

from pydantic import Field

from ridgecap.common.fields import ClientTimestamp, FilePath, LongText
from ridgecap.common.pagination import PageQuery
from ridgecap.common.schemas import CreateRequestModel

MAX_MESSAGE_PHOTO_COUNT = 6


class MessageQuery(PageQuery):
    job_id: UUID


class MessageCreate(CreateRequestModel):
    job_id: UUID
    text: LongText = ""
    photo_paths: list[FilePath] = Field(default_factory=list, max_length=MAX_MESSAGE_PHOTO_COUNT)
    occurred_at: ClientTimestamp | None = None
