from ridgecap.members.models import Role
from tests.permissions.entry import Entry
from tests.permissions.table import WRITE_SALES

ENTRIES = [
    Entry("POST /leads/{lead.id}/owners", WRITE_SALES, json={"name": "Sam", "email": "joint@example.com"}),
    Entry("DELETE /leads/{joint_lead.id}/owners/{joint_owner.id}", WRITE_SALES),
]


async def create_joint_owner(factory, company):
    return await factory.create_member(company, Role.CUSTOMER)


async def create_joint_lead(factory, sales, joint_owner):
    return await factory.create_lead(sales, joint_owner_id=joint_owner.id)
