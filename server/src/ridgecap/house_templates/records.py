from ridgecap.common.schemas import RecordModel
from ridgecap.quotes.models import LineItem


class HouseTemplateRecord(RecordModel):
    name: str
    items: list[LineItem]
    inclusions: str
    exclusions: str
