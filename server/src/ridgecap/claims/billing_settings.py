from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from ridgecap.claims.ledger import ZERO
from ridgecap.claims.models import BillingSettings, StageShare
from ridgecap.claims.schemas import BillingSettingsUpdate, ScheduleUpdate
from ridgecap.claims.shares import Shares, read_shares, validate_shares
from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.stage_templates.models import StageTemplate
from ridgecap.stage_templates.visibility import select_visible_stage_templates
from ridgecap.transactions.context import Context, WriteContext

DEFAULT_PAYMENT_TERMS_DAYS = 14
STARTER_DEPOSIT_PERCENT = Decimal("5.00")
STARTER_PERCENT_BY_STAGE_NAME = {
    "Base": Decimal("10.00"),
    "Frame": Decimal("15.00"),
    "Lock-up": Decimal("35.00"),
    "Fixing": Decimal("25.00"),
    "Completion": Decimal("10.00"),
}


def build_billing_settings(company_id: UUID, starter_stages: Sequence[StageTemplate] = ()) -> BillingSettings:
    """Without `starter_stages`, the company has no schedule."""
    return BillingSettings(
        id=company_id,
        company_id=company_id,
        deposit_percent=STARTER_DEPOSIT_PERCENT if starter_stages else ZERO,
        stage_shares=[
            StageShare(stage_id=stage.id, percent=STARTER_PERCENT_BY_STAGE_NAME[stage.name])
            for stage in starter_stages
            if stage.name in STARTER_PERCENT_BY_STAGE_NAME
        ],
        payment_terms_days=DEFAULT_PAYMENT_TERMS_DAYS,
        account_name="",
        bank_code="",
        account_number="",
        payment_instructions="",
    )


async def get_billing_settings(context: Context) -> BillingSettings:
    """Return unsaved defaults for a company that has no row."""
    stored_settings = await context.session.get(BillingSettings, context.company.id)
    return stored_settings or build_billing_settings(context.company.id)


async def update_billing_settings(context: WriteContext, body: BillingSettingsUpdate) -> BillingSettings:
    settings = await get_billing_settings(context)
    apply_patch(settings, changes=get_sent_fields(body), expected=get_sent_fields(body.expected_values))
    context.session.add(settings)
    return settings


async def update_company_schedule(context: WriteContext, body: ScheduleUpdate) -> BillingSettings:
    settings = await get_billing_settings(context)
    id_query = select_visible_stage_templates(context.actor).with_only_columns(StageTemplate.id)
    template_ids = set(await context.session.scalars(id_query))
    shares = validate_shares(body, current_shares=read_shares(settings), stage_ids=template_ids)
    write_shares(settings, shares)
    context.session.add(settings)
    return settings


def write_shares(settings: BillingSettings, shares: Shares) -> None:
    settings.deposit_percent = shares.get(None, ZERO)
    settings.stage_shares = [
        StageShare(stage_id=stage_id, percent=percent) for stage_id, percent in shares.items() if stage_id
    ]
