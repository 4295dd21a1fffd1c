from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ridgecap.common.pagination import Page
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.payments import service
from ridgecap.payments.records import PaymentRecord
from ridgecap.payments.schemas import PaymentCreate, PaymentUpdate
from ridgecap.transactions.dependencies import AdminWrite, MemberRead

router = APIRouter(tags=["payments"])


@router.get("/payments")
async def list_payments(context: MemberRead, query: Annotated[JobOwnedQuery, Query()]) -> Page[PaymentRecord]:
    return await context.fetch_page(Page[PaymentRecord], service.select_payments(context, query), query)


@router.get("/payments/{payment_id}")
async def get_payment(context: MemberRead, payment_id: UUID) -> PaymentRecord:
    return context.serialize(PaymentRecord, await service.get_payment(context, payment_id))


@router.post("/payments", status_code=201)
async def create_payment(context: AdminWrite, body: PaymentCreate) -> PaymentRecord:
    """A payment of a claim that has been reissued is recorded on the reissue."""
    return await context.build_response(PaymentRecord, await service.create_payment(context, body))


@router.patch("/payments/{payment_id}")
async def update_payment(context: AdminWrite, payment_id: UUID, body: PaymentUpdate) -> PaymentRecord:
    return await context.build_response(
        PaymentRecord, await service.update_payment(context, payment_id, body)
    )


@router.delete("/payments/{payment_id}", status_code=204)
async def delete_payment(context: AdminWrite, payment_id: UUID) -> None:
    await service.delete_payment(context, payment_id)
