from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.checklists.models import ChecklistItem
from ridgecap.common.models import PydanticJson, create_foreign_key
from ridgecap.common.record_type import RecordType
from ridgecap.jobs.models import JobOwnedRecord


class Handover(JobOwnedRecord):
    __tablename__ = "handover"
    __table_args__ = (Index(None, "company_id", "job_id"),)
    record_type = RecordType.HANDOVER

    job_id: Mapped[UUID] = mapped_column(create_foreign_key("job.id"), unique=True)
    checklist: Mapped[list[ChecklistItem]] = mapped_column(PydanticJson(list[ChecklistItem]))
    signer_name: Mapped[str | None]
    signature_path: Mapped[str | None] = mapped_column(index=True)
    signed_at: Mapped[datetime | None]
    # The customer who signed on their own phone. On a staff phone, only `signer_name` says who signed.
    signed_by: Mapped[UUID | None] = mapped_column(create_foreign_key("member.id"))


class Defect(JobOwnedRecord):
    __tablename__ = "defect"
    __table_args__ = (
        Index(None, "company_id", "created_at"),
        Index(None, "photo_paths", postgresql_using="gin"),
    )
    record_type = RecordType.DEFECT

    description: Mapped[str]
    area: Mapped[str]
    photo_paths: Mapped[list[str]]
    fixed: Mapped[bool] = mapped_column(default=False)
    # The maintenance request that this defect became, if it was open after the handover was signed.
    request_id: Mapped[UUID | None] = mapped_column(create_foreign_key("maintenance_request.id"))
    created_by: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    created_at: Mapped[datetime]
