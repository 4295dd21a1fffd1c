from ridgecap.common.schemas import RecordModel


class StageTemplateRecord(RecordModel):
    name: str
    order: int
    duration_days: int
    checklist: list[str]
    archived: bool
