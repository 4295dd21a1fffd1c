from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import Base, create_foreign_key


class ExportStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class Export(Base):
    """A request for a ZIP archive of one company's data. Phones do not replicate it."""

    __tablename__ = "export"
    __table_args__ = (
        Index("uq_export_pending", "company_id", unique=True, postgresql_where=text("status = 'pending'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(create_foreign_key("company.id"), index=True)
    requested_by: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.PENDING)
    progress_percent: Mapped[int] = mapped_column(default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
    # None while the export is pending.
    expires_at: Mapped[datetime | None]

    @property
    def object_key(self) -> str:
        return f"exports/{self.company_id}/{self.id}.zip"
