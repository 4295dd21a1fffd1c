from uuid import UUID

from sqlalchemy import Select, select

from ridgecap.catalogue.categories import get_category
from ridgecap.catalogue.models import ColourCategory, ColourOption
from ridgecap.common.errors import RuleError
from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.events.models import EventDetails, EventKind
from ridgecap.events.recording import record_event
from ridgecap.selections.models import Selection, SelectionStatus
from ridgecap.selections.schemas import SelectionUpdate
from ridgecap.selections.visibility import select_visible_selections
from ridgecap.transactions.context import Context, WriteContext


def select_selections(context: Context, job_id: UUID | None) -> Select[Selection]:
    query = (
        select_visible_selections(context.actor)
        .join(ColourCategory, ColourCategory.id == Selection.category_id)
        .order_by(Selection.job_id, ColourCategory.order, Selection.id)
    )
    return query.where(Selection.job_id == job_id) if job_id else query


async def get_selection(context: Context, selection_id: UUID) -> Selection:
    return await context.fetch_by_id(select_visible_selections(context.actor), selection_id)


async def update_selection(context: WriteContext, selection_id: UUID, body: SelectionUpdate) -> Selection:
    selection = await get_selection(context, selection_id)
    changes = get_sent_fields(body)
    if not changes or body.option_id == selection.option_id:
        return selection
    if selection.status is SelectionStatus.LOCKED:
        raise RuleError("selection_locked", f"selection {selection_id} has status=locked")
    if body.option_id:
        await check_can_choose(context, selection, body.option_id)
    apply_patch(selection, changes=changes, expected=get_sent_fields(body.expected_values))
    selection.chosen_by = context.actor.id if selection.option_id else None
    return selection


async def unlock_selection(context: WriteContext, selection_id: UUID, reason: str) -> Selection:
    selection = await get_selection(context, selection_id)
    if selection.status is SelectionStatus.OPEN:
        return selection
    category = await get_category(context, selection.category_id)
    selection.status = SelectionStatus.OPEN
    selection.locked_option = None
    selection.locked_at = None
    selection.submitted_by = None
    selection.unlock_reason = reason
    await record_event(
        context,
        EventKind.COLOURS_UNLOCKED,
        subject=selection,
        subject_name=category.name,
        job_id=selection.job_id,
        details=EventDetails(reason=reason),
    )
    return selection


async def check_can_choose(context: Context, selection: Selection, option_id: UUID) -> None:
    # The visibility query omits inactive options, so it would answer 404 instead of option_inactive.
    category_options = select(ColourOption).where(ColourOption.category_id == selection.category_id)
    option = await context.fetch_by_id(category_options, option_id)
    if not option.active:
        raise RuleError("option_inactive", f"option {option_id} has active=false", field="optionId")
