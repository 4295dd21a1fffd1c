from ridgecap.claims.schedules import list_instalment_claims
from ridgecap.claims.schemas import ClaimIssue
from ridgecap.claims.service import issue_claim
from ridgecap.payments import service as payment_service
from ridgecap.payments.schemas import PaymentCreate
from tests.claims.support import build_variation, create_scheduled_job, open_context
from tests.permissions.entry import STAFF_ONLY_TEXT, Entry
from tests.permissions.table import READ_CLAIMS, STAFF, WRITE_CLAIMS

AMOUNT = {"expectedAmount": "1000.00"}
PAYMENT_FIELDS = {"amount": "60.00", "paidOn": "2027-03-01"}


def build_schedule(stage_id):
    return {"depositPercent": "10", "stageShares": [{"stageId": stage_id, "percent": "90"}]}


ENTRIES = [
    Entry("GET /billing-settings", STAFF),
    Entry("PATCH /billing-settings", WRITE_CLAIMS, json={"accountNumber": "00456789"}),
    Entry("PUT /billing-settings/schedule", WRITE_CLAIMS, json=build_schedule("{stage_template.id}")),
    Entry("GET /claim-schedules", READ_CLAIMS),
    Entry("GET /claim-schedules/{claim.job_id}", READ_CLAIMS),
    Entry(
        "PUT /claim-schedules/{draft_claim.job_id}",
        WRITE_CLAIMS,
        json=build_schedule("{unscheduled_stage.id}"),
    ),
    Entry("GET /claims", READ_CLAIMS, params={"jobId": "{claim.job_id}"}),
    Entry("GET /claims/{claim.id}", READ_CLAIMS),
    Entry("GET /claims/{claim.id}/pdf", READ_CLAIMS),
    Entry("POST /claims/{draft_claim.id}/issue", WRITE_CLAIMS, json=AMOUNT),
    Entry("POST /claims/{claim.id}/void", WRITE_CLAIMS, json=AMOUNT | {"reason": "Wrong name"}),
    Entry("POST /jobs/{claim.job_id}/adjustments", WRITE_CLAIMS, json={"expectedAmount": "64.00"}),
    Entry("GET /jobs/{claim.job_id}/statement", READ_CLAIMS),
    Entry("GET /accounting.csv", STAFF),
    Entry("GET /payments", READ_CLAIMS, params={"jobId": "{payment.job_id}"}),
    Entry("GET /payments/{payment.id}", READ_CLAIMS),
    Entry("POST /payments", WRITE_CLAIMS, json=PAYMENT_FIELDS | {"claimId": "{claim.id}"}),
    Entry("PATCH /payments/{payment.id}", WRITE_CLAIMS, json={"amount": "70.00"}),
    Entry("DELETE /payments/{payment.id}", WRITE_CLAIMS),
]

HIDDEN_FROM_CUSTOMER = ["GET /claims/{draft_claim.id}"]


async def create_draft_claim(factory, admin, customer):
    job, _ = await create_scheduled_job(factory, admin, customer, "1000.00", ["100"])
    async with open_context(factory.resources, admin) as context:
        [draft] = await list_instalment_claims(context, job.id)
        draft.name = STAFF_ONLY_TEXT
    return draft


async def create_unscheduled_stage(factory, job, draft_claim):
    return await factory.create_stage(job, job_id=draft_claim.job_id)


async def create_claim(factory, admin, customer):
    """The only instalment of a job that also has an unbilled variation."""
    job, _ = await create_scheduled_job(factory, admin, customer, "1000.00", ["100"])
    async with open_context(factory.resources, admin) as context:
        [claim] = await list_instalment_claims(context, job.id)
        await issue_claim(context, claim.id, ClaimIssue(**AMOUNT))
        context.session.add(build_variation(job, 1, "64.00"))
    return claim


async def create_payment(resources, admin, claim):
    async with open_context(resources, admin) as context:
        return await payment_service.create_payment(
            context, PaymentCreate(claim_id=claim.id, **PAYMENT_FIELDS)
        )
