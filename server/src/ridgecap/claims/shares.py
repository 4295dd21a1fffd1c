"""The rules that a company's schedule and a job's schedule have in common."""

from collections.abc import Collection
from decimal import Decimal
from uuid import UUID

from ridgecap.claims.ledger import sum_amounts
from ridgecap.claims.models import BillingSettings
from ridgecap.claims.schemas import ScheduleFields, ScheduleUpdate
from ridgecap.common.errors import ConflictError, NotFoundError, RuleError

# Non-zero percentages by stage id. The key None is the deposit.
Shares = dict[UUID | None, Decimal]


def read_shares(source: BillingSettings | ScheduleFields) -> Shares:
    shares: Shares = {None: source.deposit_percent}
    shares.update((share.stage_id, share.percent) for share in source.stage_shares)
    return {stage_id: percent for stage_id, percent in shares.items() if percent}


def validate_shares(body: ScheduleUpdate, *, current_shares: Shares, stage_ids: Collection[UUID]) -> Shares:
    for share in body.stage_shares:
        if share.stage_id not in stage_ids:
            raise NotFoundError(f"stageId={share.stage_id} is not a stage of this schedule")
    if len({share.stage_id for share in body.stage_shares}) < len(body.stage_shares):
        raise RuleError("invalid_input", "stageShares repeats a stageId", field="stageShares")
    shares = read_shares(body)
    total = sum_amounts(shares.values())
    if total not in (0, 100):
        message = f"the percentages total {total}, expected 100 or 0"
        raise RuleError("schedule_total_invalid", message, field="stageShares")
    if body.expected_values and current_shares not in (read_shares(body.expected_values), shares):
        raise ConflictError(["stageShares"])
    return shares
