from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import Base, create_foreign_key
from ridgecap.common.record_type import RecordType


class RecordChange(Base):
    """The latest change to each record. `sequence` increases in commit order within a company."""

    __tablename__ = "record_change"
    __table_args__ = (Index(None, "company_id", "sequence", unique=True),)

    company_id: Mapped[UUID] = mapped_column(create_foreign_key("company.id"), primary_key=True)
    record_type: Mapped[RecordType] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger)
    is_deleted: Mapped[bool]
