from ridgecap.common.schemas import RecordModel


class StageTemplateRecord(RecordModel):
    name: str
    order: int
    checklist: list[str]
    archived: bool
