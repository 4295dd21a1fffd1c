from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import CompanyOwnedRecord, create_foreign_key
from ridgecap.common.record_type import RecordType


class Role(StrEnum):
    ADMIN = "admin"
    SALES = "sales"
    SUPERVISOR = "supervisor"
    CUSTOMER = "customer"


STAFF_ROLES = (Role.ADMIN, Role.SALES, Role.SUPERVISOR)
ALL_ROLES = tuple(Role)


class Member(CompanyOwnedRecord):
    __tablename__ = "member"
    __table_args__ = (
        Index(None, "company_id", "name"),
        Index("uq_member_email", "company_id", "email", unique=True, postgresql_where=text("email <> ''")),
    )
    record_type = RecordType.MEMBER

    # None for a customer who has not yet redeemed their invite, and once the account is deleted.
    auth_uid: Mapped[UUID | None] = mapped_column(create_foreign_key("account.id"), index=True)
    role: Mapped[Role]
    name: Mapped[str]
    # Empty once the account is deleted.
    email: Mapped[str]
    phone: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)
    # Applies to e-mails about events. Invites and codes are always sent.
    email_notifications: Mapped[bool] = mapped_column(default=True)
    # Events created after this time are unread.
    updates_read_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    @property
    def is_customer(self) -> bool:
        return self.role is Role.CUSTOMER

    @property
    def is_deleted(self) -> bool:
        return not self.email


class Invite(CompanyOwnedRecord):
    __tablename__ = "invite"
    __table_args__ = (
        Index(None, "company_id"),
        Index(
            "uq_invite_unused", "company_id", "email", unique=True, postgresql_where=text("used_at IS NULL")
        ),
    )
    record_type = RecordType.INVITE

    email: Mapped[str] = mapped_column(index=True)
    # Empty if the admin gave none.
    name: Mapped[str]
    role: Mapped[Role]
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    def is_expired(self, now: datetime) -> bool:
        return self.expires_at <= now
