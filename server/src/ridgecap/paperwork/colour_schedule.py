"""The content of a job's colour schedule. Trades read it, so it has no prices."""

from dataclasses import dataclass
from io import BytesIO
from uuid import UUID

from anyio import to_thread
from obstore.store import ObjectStore
from PIL import Image
from sqlalchemy import Select, exists
from sqlalchemy.orm import aliased

from ridgecap.catalogue.models import ColourCategory, ColourOption
from ridgecap.files.images import downscale_image, encode_image
from ridgecap.files.schemas import ImageSize
from ridgecap.jobs.models import Job
from ridgecap.jobs.service import get_job
from ridgecap.jobs.visibility import select_visible_jobs
from ridgecap.members.models import Member
from ridgecap.paperwork.job_heading import JobHeading, build_job_heading
from ridgecap.pdf.formatting import format_date
from ridgecap.pdf.letterhead import read_image
from ridgecap.selections.models import Selection, SelectionStatus
from ridgecap.selections.visibility import select_visible_selections
from ridgecap.transactions.context import Context

# Over 200 pixels per inch at the printed size. Images travel to Typst as JSON, so their size matters.
SAMPLE_LONG_SIDE = 280


@dataclass(frozen=True)
class ScheduleRow:
    category: str
    # None until the customer has chosen.
    option: str | None
    hex: str | None
    photo: bytes | None
    is_final: bool


@dataclass(frozen=True)
class ColourSchedule:
    heading: JobHeading
    filename: str
    rows: list[ScheduleRow]
    # None unless every row is final.
    finalised_on: str | None
    printed_on: str


def select_jobs_with_choices(actor: Member) -> Select[Job]:
    has_choice = exists().where(Selection.job_id == Job.id, Selection.option_id.is_not(None))
    return select_visible_jobs(actor).where(has_choice)


async def build_colour_schedule(context: Context, object_store: ObjectStore, job_id: UUID) -> ColourSchedule:
    job = await get_job(context, job_id)
    heading = await build_job_heading(context, object_store, job)
    available = aliased(ColourOption)
    has_options = exists().where(available.category_id == Selection.category_id, available.active)
    query = (
        select_visible_selections(context.actor)
        .add_columns(ColourCategory, ColourOption)
        .join(ColourCategory, ColourCategory.id == Selection.category_id)
        .outerjoin(ColourOption, ColourOption.id == Selection.option_id)
        .where(
            Selection.job_id == job.id,
            # A category in which there was nothing to choose does not apply to the job.
            Selection.option_id.is_not(None) | ((Selection.status == SelectionStatus.OPEN) & has_options),
        )
        .order_by(ColourCategory.order, ColourCategory.id)
    )
    rows = [
        await build_row(context, object_store, selection, category, option)
        for selection, category, option in (await context.session.execute(query)).all()
    ]
    submitted_at = job.colours_submitted_at if rows and all(row.is_final for row in rows) else None
    return ColourSchedule(
        heading=heading,
        filename=f"{heading.job_number}-colour-schedule.pdf",
        rows=rows,
        finalised_on=format_date(context.company.to_business_date(submitted_at)) if submitted_at else None,
        printed_on=format_date(context.today),
    )


async def build_row(
    context: Context,
    object_store: ObjectStore,
    selection: Selection,
    category: ColourCategory,
    option: ColourOption | None,
) -> ScheduleRow:
    is_final = selection.status is SelectionStatus.LOCKED
    choice = selection.locked_option if is_final else option
    if choice is None:
        return ScheduleRow(category.name, option=None, hex=None, photo=None, is_final=False)
    photo = await read_sample(context, object_store, choice.image_path) if choice.image_path else None
    return ScheduleRow(category.name, choice.name, choice.hex, photo, is_final)


async def read_sample(context: Context, object_store: ObjectStore, path: str) -> bytes | None:
    thumbnail = await read_image(context, object_store, path, ImageSize.THUMBNAIL)
    return await to_thread.run_sync(downscale_sample, thumbnail) if thumbnail else None


def downscale_sample(thumbnail: bytes) -> bytes:
    with Image.open(BytesIO(thumbnail)) as image:
        return encode_image(downscale_image(image, SAMPLE_LONG_SIDE), "JPEG")
