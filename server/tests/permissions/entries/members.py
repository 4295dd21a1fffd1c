from ridgecap.accounts.codes import hash_code
from ridgecap.members.invitations import INVITE_LIFETIME
from ridgecap.members.models import Invite, Role
from tests.permissions.entry import Entry
from tests.permissions.table import MEMBERS, READ_STAFF, WRITE_SALES, WRITE_SETTINGS
from tests.support.factory import generate_email

INVITE_CODE = "ABCD2345"

ENTRIES = [
    # A customer reads their own member only.
    Entry("GET /members", MEMBERS),
    Entry("GET /members/{customer.id}", MEMBERS),
    Entry("PATCH /members/{sales.id}", WRITE_SETTINGS, json={"role": "admin"}),
    Entry(
        "POST /members/{deactivated_admin.id}/reassign",
        WRITE_SETTINGS,
        json={
            "leadAssigneeId": "{sales.id}",
            "jobSupervisorId": "{supervisor.id}",
            "requestAssigneeId": "{admin.id}",
        },
    ),
    Entry("PATCH /me", MEMBERS, json={"name": "Amara"}),
    # A customer's invite is part of sending their quote.
    Entry("POST /members/{pending_customer.id}/invite", WRITE_SALES),
    Entry("GET /invites", READ_STAFF),
    Entry("GET /invites/{invite.id}", READ_STAFF),
    Entry("POST /invites", WRITE_SETTINGS, json={"email": "invitee@example.com", "role": "sales"}),
    Entry("DELETE /invites/{invite.id}", WRITE_SETTINGS),
]

HIDDEN_FROM_CUSTOMER = ["GET /members/{supervisor.id}"]


async def create_pending_customer(factory, company):
    return await factory.create_member(company, Role.CUSTOMER, auth_uid=None)


async def create_invite(factory, resources, company):
    email = generate_email()
    return await factory.insert_row(
        Invite,
        {},
        company_id=company.id,
        email=email,
        name="Amara",
        role=Role.SALES,
        code_hash=hash_code(INVITE_CODE, email=email, settings=resources.settings),
        expires_at=factory.now + INVITE_LIFETIME,
        created_at=factory.now,
    )
