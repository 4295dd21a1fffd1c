from sqlalchemy import Select, select

from ridgecap.catalogue.models import ColourCategory, ColourOption
from ridgecap.members.models import Member
from ridgecap.selections.models import Selection
from ridgecap.selections.visibility import select_visible_selections


def select_visible_categories(actor: Member) -> Select[ColourCategory]:
    query = select(ColourCategory).where(ColourCategory.company_id == actor.company_id)
    if not actor.is_customer:
        return query
    category_ids = select_visible_selections(actor).with_only_columns(Selection.category_id)
    return query.where(ColourCategory.id.in_(category_ids))


def select_visible_options(actor: Member) -> Select[ColourOption]:
    """A customer sees the active options of their categories, and any inactive option that they chose."""
    query = select(ColourOption).where(ColourOption.company_id == actor.company_id)
    if not actor.is_customer:
        return query
    selections = select_visible_selections(actor)
    return query.where(
        ColourOption.category_id.in_(selections.with_only_columns(Selection.category_id)),
        ColourOption.active | ColourOption.id.in_(selections.with_only_columns(Selection.option_id)),
    )
