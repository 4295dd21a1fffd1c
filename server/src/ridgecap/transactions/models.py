from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import Base, create_foreign_key


class IdempotentRequest(Base):
    """A committed write and its response, kept so that a retry returns the same answer."""

    __tablename__ = "idempotent_request"

    member_id: Mapped[UUID] = mapped_column(create_foreign_key("member.id"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    fingerprint: Mapped[str]
    response_body: Mapped[str]
    created_at: Mapped[datetime]
