from uuid import UUID

from pydantic import BaseModel, Field

from ridgecap.common.schemas import CreateRequestModel


class ExportCreate(CreateRequestModel):
    pass


class ExportLinkQuery(BaseModel):
    member: UUID
    expires: int = Field(ge=0, le=2**53, description="Unix time, in seconds.")
    signature: str = Field(pattern=r"^[0-9a-f]{64}$")
