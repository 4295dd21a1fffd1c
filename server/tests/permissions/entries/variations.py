from decimal import Decimal

from ridgecap.variations.models import AllowanceCost, Variation, VariationStatus
from tests.permissions.entries.files import store_photo
from tests.permissions.entry import STAFF_ONLY_TEXT, Entry
from tests.permissions.table import READ_VARIATIONS, RESPOND_TO_VARIATIONS, STAFF, WRITE_VARIATIONS
from tests.variations.builders import insert_allowance

ENTRIES = [
    Entry("GET /variations", READ_VARIATIONS, params={"jobId": "{sent_variation.job_id}"}),
    Entry("GET /variations/{sent_variation.id}", READ_VARIATIONS),
    Entry("GET /variations/{signed_variation.id}/pdf", READ_VARIATIONS),
    Entry("POST /variations", WRITE_VARIATIONS, json={"jobId": "{job.id}", "reason": "Wider driveway"}),
    Entry("PATCH /variations/{draft_variation.id}", WRITE_VARIATIONS, json={"extraWorkingDays": 5}),
    Entry("POST /variations/{draft_variation.id}/send", WRITE_VARIATIONS),
    Entry("POST /variations/{sent_variation.id}/withdraw", WRITE_VARIATIONS),
    Entry(
        "POST /variations/{sent_variation.id}/approve",
        RESPOND_TO_VARIATIONS,
        json={"signerName": "Amara", "signaturePath": "{upload.path}"},
    ),
    Entry("POST /variations/{sent_variation.id}/decline", RESPOND_TO_VARIATIONS, json={"reason": "Too dear"}),
    Entry("GET /allowance-costs", STAFF, params={"jobId": "{allowance_cost.job_id}"}),
    Entry("GET /allowance-costs/{allowance_cost.id}", STAFF),
    Entry(
        "POST /allowance-costs",
        WRITE_VARIATIONS,
        json={"jobId": "{job.id}", "itemId": "{allowance.id}", "actualCost": "3800.00"},
    ),
]

HIDDEN_FROM_CUSTOMER = [
    "GET /variations/{draft_variation.id}",
    "GET /variations/{withdrawn_draft_variation.id}",
]


async def insert_variation(factory, job, status, **overrides):
    return await factory.insert_row(
        Variation,
        overrides,
        company_id=job.company_id,
        job_id=job.id,
        number=next(factory.numbers),
        reason="Late window change",
        status=status,
        total=Decimal("0.00"),
        extra_working_days=2,
        created_at=factory.now,
    )


async def create_draft_variation(factory, job):
    return await insert_variation(factory, job, VariationStatus.DRAFT, reason=STAFF_ONLY_TEXT)


async def create_withdrawn_draft_variation(factory, job):
    return await insert_variation(factory, job, VariationStatus.WITHDRAWN, reason=STAFF_ONLY_TEXT)


async def create_sent_variation(factory, job):
    return await insert_variation(factory, job, VariationStatus.SENT, sent_at=factory.now)


async def create_signed_variation(factory, job, customer):
    return await insert_variation(
        factory,
        job,
        VariationStatus.APPROVED,
        sent_at=factory.now,
        responded_at=factory.now,
        signer_name="Amara",
        signature_path=(await store_photo(factory, customer)).path,
        price_after_approval=Decimal("1000.00"),
    )


async def create_allowance(factory, job):
    return await insert_allowance(factory, job)


async def create_allowance_cost(factory, job, allowance):
    return await factory.insert_row(
        AllowanceCost,
        {},
        company_id=job.company_id,
        job_id=job.id,
        item_id=allowance.id,
        actual_cost=Decimal("3000.00"),
        margin_percent=Decimal("20.00"),
        recorded_by=job.sold_by,
        recorded_at=factory.now,
    )
