from ridgecap.common.fields import BusinessDate, RequiredShortText
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel


class ShutdownCreate(CreateRequestModel):
    name: RequiredShortText
    start_date: BusinessDate
    end_date: BusinessDate


class ShutdownFields(RequestModel):
    name: RequiredShortText = UNSET
    start_date: BusinessDate = UNSET
    end_date: BusinessDate = UNSET


class ShutdownUpdate(ShutdownFields):
    expected_values: ShutdownFields | None = None
