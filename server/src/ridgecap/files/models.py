from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import Base, create_foreign_key


class StoredFile(Base):
    """An upload. Records refer to it by `path`; its bytes are in the object store."""

    __tablename__ = "stored_file"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(create_foreign_key("company.id"), index=True)
    uploader_id: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    # Names the objects in the store. One member's uploads of the same image share it.
    storage_id: Mapped[UUID] = mapped_column(default=uuid4)
    content_type: Mapped[str]
    # True for an image of one uniform colour, which cannot serve as a signature.
    is_blank: Mapped[bool]
    created_at: Mapped[datetime]

    @property
    def path(self) -> str:
        return f"/files/{self.id}"
