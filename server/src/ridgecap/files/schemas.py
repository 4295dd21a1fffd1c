from enum import StrEnum

from ridgecap.common.schemas import ResponseModel


class ImageSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class UploadedFile(ResponseModel):
    path: str
