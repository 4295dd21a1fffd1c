from uuid import UUID

from pydantic import Field

from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import RecordModel, ResponseModel
from ridgecap.exports.models import ExportStatus


class ExportRecord(RecordModel):
    requested_by: UUID
    status: ExportStatus
    progress_percent: int
    size_bytes: int | None
    created_at: Timestamp
    expires_at: Timestamp | None


class ExportLink(ResponseModel):
    path: str = Field(description="Downloads the archive without an access token, until `expiresAt`.")
    expires_at: Timestamp
