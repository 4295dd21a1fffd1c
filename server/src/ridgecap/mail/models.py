from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import Base, PydanticJson
from ridgecap.common.schemas import ResponseModel


class InvoiceAttachment(ResponseModel):
    """A claim's PDF. It is rendered at delivery, outside the company lock, as member `reader_id` sees it."""

    claim_id: UUID
    reader_id: UUID


class OutboxEmail(Base):
    """An e-mail awaiting delivery. Delivery deletes the row, since it may hold a code."""

    __tablename__ = "outbox_email"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    attachment: Mapped[InvoiceAttachment | None] = mapped_column(PydanticJson(InvoiceAttachment))
    failure_count: Mapped[int] = mapped_column(default=0)
    # None until a delivery attempt has failed.
    retry_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
