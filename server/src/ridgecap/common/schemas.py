from typing import Any
from uuid import UUID, uuid4

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

# The default of a PATCH field that may be omitted but may not be null.
UNSET: Any = None


class RequestModel(BaseModel):
    """A request body. Unknown fields are refused, so a read-only field cannot be written."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")


class CreateRequestModel(RequestModel):
    id: UUID = Field(default_factory=uuid4, description="Chosen by the client, or generated if omitted.")


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=False,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RecordModel(ResponseModel):
    id: UUID
    company_id: UUID
