from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ridgecap.common.pagination import Page, PageQuery
from ridgecap.members import invitations, reassignment, service
from ridgecap.members.models import Invite, Member
from ridgecap.members.records import InviteRecord, MemberRecord
from ridgecap.members.schemas import InviteCreate, MemberReassign, MemberUpdate, ProfileUpdate
from ridgecap.members.visibility import select_visible_invites, select_visible_members
from ridgecap.transactions.dependencies import AdminWrite, MemberRead, MemberWrite, SalesWrite, StaffRead

router = APIRouter(tags=["members"])


@router.get("/members")
async def list_members(context: MemberRead, query: Annotated[PageQuery, Query()]) -> Page[MemberRecord]:
    members = select_visible_members(context.actor).order_by(Member.name, Member.id)
    return await context.fetch_page(Page[MemberRecord], members, query)


@router.get("/members/{member_id}")
async def get_member(context: MemberRead, member_id: UUID) -> MemberRecord:
    return context.serialize(MemberRecord, await service.get_member(context, member_id))


@router.patch("/members/{member_id}")
async def update_member(context: AdminWrite, member_id: UUID, body: MemberUpdate) -> MemberRecord:
    return await context.build_response(MemberRecord, await service.update_member(context, member_id, body))


@router.post("/members/{member_id}/reassign", status_code=204)
async def reassign_work(context: AdminWrite, member_id: UUID, body: MemberReassign) -> None:
    await reassignment.reassign_work(context, member_id, body)


@router.patch("/me")
async def update_profile(context: MemberWrite, body: ProfileUpdate) -> MemberRecord:
    return await context.build_response(MemberRecord, service.update_profile(context, body))


@router.post("/members/{member_id}/invite")
async def resend_invite(context: SalesWrite, member_id: UUID) -> InviteRecord:
    member = await service.get_member(context, member_id)
    return await context.build_response(InviteRecord, await invitations.resend_invite(context, member))


@router.get("/invites")
async def list_invites(context: StaffRead, query: Annotated[PageQuery, Query()]) -> Page[InviteRecord]:
    invites = select_visible_invites(context.actor).order_by(Invite.created_at.desc(), Invite.id)
    return await context.fetch_page(Page[InviteRecord], invites, query)


@router.get("/invites/{invite_id}")
async def get_invite(context: StaffRead, invite_id: UUID) -> InviteRecord:
    return context.serialize(InviteRecord, await invitations.get_invite(context, invite_id))


@router.post("/invites", status_code=201)
async def create_invite(context: AdminWrite, body: InviteCreate) -> InviteRecord:
    return await context.build_response(InviteRecord, await invitations.invite_staff(context, body))


@router.delete("/invites/{invite_id}", status_code=204)
async def delete_invite(context: AdminWrite, invite_id: UUID) -> None:
    await invitations.delete_invite(context, invite_id)
