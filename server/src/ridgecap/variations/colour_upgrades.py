from uuid import UUID

from sqlalchemy import select

from ridgecap.catalogue.models import ColourCategory
from ridgecap.selections.models import Selection
from ridgecap.transactions.context import WriteContext
from ridgecap.variations.adjustments import Adjustment, build_line, draft_adjustment
from ridgecap.variations.models import VariationSource


async def draft_colour_variation(context: WriteContext, job_id: UUID) -> None:
    """Call it once every selection of the job is locked."""
    rows = await context.session.execute(
        select(ColourCategory.name, Selection.locked_option)
        .join(Selection, Selection.category_id == ColourCategory.id)
        .where(Selection.job_id == job_id)
        .order_by(ColourCategory.order)
    )
    items = [
        build_line(f"{category_name}: {option.name}", option.upgrade_price)
        for category_name, option in rows
        if option and option.upgrade_price
    ]
    await draft_adjustment(context, Adjustment(job_id, VariationSource.COLOURS, "Colour upgrades", items))
