from uuid import UUID

from pydantic import Field

from ridgecap.common.fields import ClientTimestamp, FilePath, LongText
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel
from ridgecap.jobs.schemas import JobOwnedQuery

MAX_NOTE_PHOTO_COUNT = 20


class NoteQuery(JobOwnedQuery):
    stage_id: UUID | None = None


class NoteCreate(CreateRequestModel):
    job_id: UUID
    stage_id: UUID | None = None
    text: LongText = ""
    photo_paths: list[FilePath] = Field(default_factory=list, max_length=MAX_NOTE_PHOTO_COUNT)
    lat: float | None = Field(default=None, ge=-90, le=90)
    lng: float | None = Field(default=None, ge=-180, le=180)
    shared_with_customer: bool = False
    occurred_at: ClientTimestamp | None = None


class NoteFields(RequestModel):
    text: LongText = UNSET
    shared_with_customer: bool = UNSET


class NoteUpdate(NoteFields):
    expected_values: NoteFields | None = None
