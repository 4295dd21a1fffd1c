from uuid import UUID

from sqlalchemy import Select, func, select

from ridgecap.common.errors import RuleError
from ridgecap.common.ordering import OrderUpdate, apply_order
from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.jobs.models import Job
from ridgecap.jobs.service import build_closed_condition
from ridgecap.stage_templates.models import StageTemplate
from ridgecap.stage_templates.schemas import StageTemplateCreate, StageTemplateUpdate
from ridgecap.stage_templates.visibility import select_visible_stage_templates
from ridgecap.stages.models import JobStage
from ridgecap.transactions.context import Context, WriteContext


def select_templates(context: Context) -> Select[StageTemplate]:
    return select_visible_stage_templates(context.actor).order_by(StageTemplate.order, StageTemplate.id)


async def get_template(context: Context, template_id: UUID) -> StageTemplate:
    return await context.fetch_by_id(select_visible_stage_templates(context.actor), template_id)


async def create_template(context: WriteContext, body: StageTemplateCreate) -> StageTemplate:
    next_order = await context.session.scalar(
        select(func.max(StageTemplate.order) + 1).where(StageTemplate.company_id == context.company.id)
    )
    template = StageTemplate(**body.model_dump(), company_id=context.company.id, order=next_order or 0)
    context.session.add(template)
    return template


async def update_template(
    context: WriteContext, template_id: UUID, body: StageTemplateUpdate
) -> StageTemplate:
    template = await get_template(context, template_id)
    apply_patch(template, changes=get_sent_fields(body), expected=get_sent_fields(body.expected_values))
    return template


async def reorder_templates(context: WriteContext, body: OrderUpdate) -> None:
    templates = await context.session.scalars(select_templates(context))
    apply_order(templates.all(), body.ids)


async def delete_template(context: WriteContext, template_id: UUID) -> None:
    template = await get_template(context, template_id)
    active_job_count = await context.session.scalar(
        select(func.count())
        .select_from(JobStage)
        .join(Job)
        .where(JobStage.template_id == template.id, ~build_closed_condition(context.today))
    )
    if active_job_count:
        message = f"stage template {template_id} is used by {active_job_count} job(s) that are not closed"
        raise RuleError("stage_template_in_use", message)
    await context.session.delete(template)
