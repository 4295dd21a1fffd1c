from uuid import UUID, uuid4

from sqlalchemy import Select, func, select

from ridgecap.catalogue.models import ColourCategory, ColourOption
from ridgecap.catalogue.schemas import ColourCategoryCreate, ColourCategoryUpdate
from ridgecap.catalogue.visibility import select_visible_categories
from ridgecap.common.errors import RuleError
from ridgecap.common.ordering import apply_order
from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.jobs.models import Job
from ridgecap.jobs.visibility import select_visible_job_ids
from ridgecap.selections.models import Selection, SelectionStatus
from ridgecap.transactions.bulk import upsert_records
from ridgecap.transactions.context import Context, WriteContext


def select_categories(context: Context) -> Select[ColourCategory]:
    return select_visible_categories(context.actor).order_by(ColourCategory.order, ColourCategory.id)


async def get_category(context: Context, category_id: UUID) -> ColourCategory:
    return await context.fetch_by_id(select_visible_categories(context.actor), category_id)


async def create_category(context: WriteContext, body: ColourCategoryCreate) -> ColourCategory:
    last_order = await context.session.scalar(
        select_visible_categories(context.actor).with_only_columns(func.max(ColourCategory.order))
    )
    order = 0 if last_order is None else last_order + 1
    category = ColourCategory(**body.model_dump(), company_id=context.company.id, order=order)
    context.session.add(category)
    await add_to_unsubmitted_jobs(context, category)
    return category


async def update_category(
    context: WriteContext, category_id: UUID, body: ColourCategoryUpdate
) -> ColourCategory:
    category = await get_category(context, category_id)
    apply_patch(category, changes=get_sent_fields(body), expected=get_sent_fields(body.expected_values))
    return category


async def reorder_categories(context: WriteContext, ordered_ids: list[UUID]) -> None:
    categories = await context.session.scalars(select_categories(context))
    apply_order(categories.all(), ordered_ids)


async def delete_category(context: WriteContext, category_id: UUID) -> None:
    category = await get_category(context, category_id)
    session = context.session
    selections = (await session.scalars(select(Selection).where(Selection.category_id == category.id))).all()
    if any(selection.option_id for selection in selections):
        raise RuleError("category_in_use", f"a selection has chosen an option of category {category_id}")
    options = await session.scalars(select(ColourOption).where(ColourOption.category_id == category.id))
    for record in (*selections, *options, category):
        await session.delete(record)


async def add_to_unsubmitted_jobs(context: WriteContext, category: ColourCategory) -> None:
    # A job that had no category at conversion reaches handover without ever submitting.
    is_awaiting_colours = Job.colours_submitted_at.is_(None) & Job.handover_date.is_(None)
    job_ids = await context.session.scalars(select_visible_job_ids(context.actor).where(is_awaiting_colours))
    values = {"company_id": category.company_id, "category_id": category.id, "status": SelectionStatus.OPEN}
    selections = [values | {"id": uuid4(), "job_id": job_id} for job_id in job_ids]
    await upsert_records(context, Selection, selections)
