from uuid import UUID

from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import RecordModel
from ridgecap.members.models import Role


class PortalMember(RecordModel):
    name: str
    role: Role


class MemberRecord(PortalMember):
    auth_uid: UUID | None
    email: str
    phone: str | None
    active: bool
    email_notifications: bool
    updates_read_at: Timestamp | None


class InviteRecord(RecordModel):
    email: str
    name: str
    role: Role
    expires_at: Timestamp
    used_at: Timestamp | None
    created_at: Timestamp
