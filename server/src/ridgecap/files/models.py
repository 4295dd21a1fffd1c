from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import Base, create_foreign_key


class FileKind(StrEnum):
    PHOTO = "photo"
    DOCUMENT = "document"


class StoredContent(Base):
    """A document, or a photo and its thumbnail, in the object store. It is committed before they are."""

    __tablename__ = "stored_content"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(create_foreign_key("company.id"))
    written_at: Mapped[datetime]


class StoredFile(Base):
    """An upload. Records refer to it by `path`; its bytes are in the object store."""

    __tablename__ = "stored_file"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(create_foreign_key("company.id"), index=True)
    uploader_id: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    # The id of its StoredContent. One member's uploads of the same image share it.
    storage_id: Mapped[UUID] = mapped_column(default=uuid4, index=True)
    kind: Mapped[FileKind] = mapped_column(default=FileKind.PHOTO, server_default=FileKind.PHOTO)
    content_type: Mapped[str]
    # None for a photo.
    size_bytes: Mapped[int | None]
    # True for an image of one uniform colour, which cannot serve as a signature.
    is_blank: Mapped[bool]
    created_at: Mapped[datetime]
    # Set by the clean-up task. Attaching the file, or uploading it again, clears it.
    unreferenced_since: Mapped[datetime | None]

    @property
    def path(self) -> str:
        return f"/files/{self.id}"
