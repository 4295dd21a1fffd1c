from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import Base, create_foreign_key


class Account(Base):
    """One person's login. It may be a member of several companies."""

    __tablename__ = "account"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    password_hash: Mapped[str]
    created_at: Mapped[datetime]


class CodePurpose(StrEnum):
    REGISTRATION = "registration"
    RESET = "reset"


class EmailCode(Base):
    """The latest code sent to an address for one purpose. Using it deletes the row."""

    __tablename__ = "email_code"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class LoginSession(Base):
    """One sign-in on one device. Deleting the row revokes all of its tokens."""

    __tablename__ = "login_session"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(create_foreign_key("account.id", ondelete="CASCADE"), index=True)
    # When the newest refresh token expires.
    expires_at: Mapped[datetime]


class RefreshToken(Base):
    __tablename__ = "refresh_token"

    # Increases in order of issue.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    login_session_id: Mapped[UUID] = mapped_column(
        create_foreign_key("login_session.id", ondelete="CASCADE"), index=True
    )
    # None if the account had not created or selected a company.
    member_id: Mapped[UUID | None] = mapped_column(create_foreign_key("member.id", ondelete="CASCADE"))
    token_hash: Mapped[str] = mapped_column(unique=True)
