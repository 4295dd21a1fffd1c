from fastapi import APIRouter

from ridgecap.accounts.access_tokens import Claims
from ridgecap.accounts.schemas import Session
from ridgecap.companies import creation, service
from ridgecap.companies.records import CompanyRecord, PortalCompany
from ridgecap.companies.schemas import CompanyCreate, CompanyUpdate
from ridgecap.resources import AppResources
from ridgecap.transactions.dependencies import AdminWrite, MemberRead

router = APIRouter(tags=["companies"])


@router.post("/companies", status_code=201)
async def create_company(resources: AppResources, claims: Claims, body: CompanyCreate) -> Session:
    return await creation.create_company(resources, claims, body)


@router.get("/company")
async def get_company(context: MemberRead) -> CompanyRecord | PortalCompany:
    return context.serialize(PortalCompany if context.actor.is_customer else CompanyRecord, context.company)


@router.patch("/company")
async def update_company(context: AdminWrite, body: CompanyUpdate) -> CompanyRecord:
    return await context.build_response(CompanyRecord, await service.update_company(context, body))
