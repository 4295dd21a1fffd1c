"""Submitting a job's selections, which locks them at their current prices."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import select

from ridgecap.catalogue.models import ColourOption
from ridgecap.common.errors import ApiError, RuleError
from ridgecap.events.models import EventKind
from ridgecap.events.recording import record_event
from ridgecap.jobs.visibility import select_visible_jobs
from ridgecap.selections.models import OptionSnapshot, Selection, SelectionStatus
from ridgecap.selections.schemas import SelectionSubmit
from ridgecap.selections.service import select_selections
from ridgecap.transactions.context import WriteContext
from ridgecap.variations.colour_upgrades import draft_colour_variation


@dataclass(frozen=True)
class Submission:
    selections: Sequence[Selection]
    upgrade_total: Decimal


async def submit_selections(context: WriteContext, body: SelectionSubmit) -> Submission:
    job = await context.fetch_by_id(select_visible_jobs(context.actor), body.job_id)
    selections = (await context.session.scalars(select_selections(context, job.id))).all()
    open_selections = [selection for selection in selections if selection.status is SelectionStatus.OPEN]
    await lock_selections(context, open_selections)
    check_expected_options(selections, body)

    upgrade_total = calculate_upgrade_total(selections)
    if upgrade_total != body.expected_total:
        message = f"job {job.id} has upgradeTotal={upgrade_total}, expected {body.expected_total}"
        raise RuleError("upgrade_total_changed", message, field="expectedTotal")

    if open_selections:
        job.colours_submitted_at = context.now
        await draft_colour_variation(context, job.id)
        await record_event(
            context, EventKind.COLOURS_SUBMITTED, subject=job, subject_name=job.address, job_id=job.id
        )
    return Submission(selections, upgrade_total)


async def lock_selections(context: WriteContext, selections: Sequence[Selection]) -> None:
    category_ids = [selection.category_id for selection in selections]
    option_query = select(ColourOption).where(ColourOption.category_id.in_(category_ids))
    options = (await context.session.scalars(option_query)).all()
    check_is_complete(selections, options)
    options_by_id = {option.id: option for option in options}
    for selection in selections:
        if selection.option_id:
            selection.locked_option = OptionSnapshot.model_validate(options_by_id[selection.option_id])
        selection.status = SelectionStatus.LOCKED
        selection.locked_at = context.now
        selection.submitted_by = context.actor.id
        selection.unlock_reason = None


def check_expected_options(selections: Sequence[Selection], body: SelectionSubmit) -> None:
    """The other owner can swap a choice for one of the same price, which `expectedTotal` does not detect."""
    option_ids = {selection.option_id for selection in selections if selection.option_id}
    if body.expected_option_ids is not None and option_ids != set(body.expected_option_ids):
        message = f"the chosen options of job {body.job_id} differ from expectedOptionIds"
        raise RuleError("selections_changed", message, field="expectedOptionIds")


def calculate_upgrade_total(locked_selections: Sequence[Selection]) -> Decimal:
    snapshots = [selection.locked_option for selection in locked_selections if selection.locked_option]
    return sum((snapshot.upgrade_price for snapshot in snapshots), Decimal("0.00"))


def check_is_complete(selections: Sequence[Selection], options: Sequence[ColourOption]) -> None:
    """A category with no active option offers no choice, so its selection may stay empty."""
    required_category_ids = {option.category_id for option in options if option.active}
    missing_ids = [
        str(selection.id)
        for selection in selections
        if selection.option_id is None and selection.category_id in required_category_ids
    ]
    if missing_ids:
        code = "selections_incomplete"
        message = f"selections {', '.join(missing_ids)} have optionId=null"
        raise ApiError(422, code, message, fields=dict.fromkeys(missing_ids, code))
