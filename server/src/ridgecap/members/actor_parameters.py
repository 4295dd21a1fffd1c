"""Building a visibility query once, with the actor as parameters, where building costs more than running."""

from types import SimpleNamespace
from typing import cast
from uuid import UUID

from sqlalchemy import Uuid, bindparam

from ridgecap.members.models import Member, Role


def create_actor_placeholder(role: Role) -> Member:
    """A query that reads any other attribute of the member raises AttributeError when it is built."""
    placeholder = SimpleNamespace(
        id=bindparam("actor_member_id", type_=Uuid),
        company_id=bindparam("actor_company_id", type_=Uuid),
        role=role,
        is_customer=role is Role.CUSTOMER,
    )
    return cast(Member, placeholder)


def get_actor_parameters(actor: Member) -> dict[str, UUID]:
    return {"actor_member_id": actor.id, "actor_company_id": actor.company_id}
