from uuid import UUID

from pydantic import Field

from ridgecap.common.fields import Money, RequiredLongText
from ridgecap.common.schemas import RequestModel


class SelectionFields(RequestModel):
    option_id: UUID | None = None


class SelectionUpdate(SelectionFields):
    expected_values: SelectionFields | None = None


class SelectionSubmit(RequestModel):
    job_id: UUID
    expected_total: Money = Field(description="The upgrade total that the customer saw.")
    expected_option_ids: list[UUID] | None = Field(
        default=None, max_length=1000, description="The chosen options that the customer saw, in any order."
    )


class SelectionUnlock(RequestModel):
    reason: RequiredLongText
