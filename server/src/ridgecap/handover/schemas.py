from uuid import UUID

from pydantic import Field

from ridgecap.common.fields import FilePath, RequiredLongText, RequiredShortText, ShortText
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel
from ridgecap.maintenance.schemas import RequestPhotoPaths


class HandoverSign(RequestModel):
    job_id: UUID
    signer_name: RequiredShortText
    signature_path: FilePath


class DefectCreate(CreateRequestModel):
    job_id: UUID
    description: RequiredLongText
    area: ShortText = ""
    photo_paths: RequestPhotoPaths = Field(default_factory=list)


class DefectFields(RequestModel):
    description: RequiredLongText = UNSET
    area: ShortText = UNSET
    photo_paths: RequestPhotoPaths = UNSET
    fixed: bool = UNSET


class DefectUpdate(DefectFields):
    expected_values: DefectFields | None = None
