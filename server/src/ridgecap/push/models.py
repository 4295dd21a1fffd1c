from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import Base, create_foreign_key


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushToken(Base):
    """One installation of the app. It belongs to the member who registered it last."""

    __tablename__ = "push_token"

    token: Mapped[str] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(create_foreign_key("company.id"))
    member_id: Mapped[UUID] = mapped_column(create_foreign_key("member.id", ondelete="CASCADE"), index=True)
    # A phone cannot unregister once its login session has ended, so the row ends with it.
    login_session_id: Mapped[UUID] = mapped_column(
        create_foreign_key("login_session.id", ondelete="CASCADE"), index=True
    )
    platform: Mapped[PushPlatform]
