from datetime import datetime
from uuid import UUID

from sqlalchemy import Select

from ridgecap.common.errors import ForbiddenError, RuleError
from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.events.models import EventDetails, EventKind
from ridgecap.events.recording import record_event, withdraw_events
from ridgecap.files.attachments import get_own_uploads
from ridgecap.jobs.service import get_job
from ridgecap.members.models import Member, Role
from ridgecap.notes.models import Note
from ridgecap.notes.schemas import NoteCreate, NoteQuery, NoteUpdate
from ridgecap.notes.visibility import select_visible_notes
from ridgecap.stages.models import JobStage
from ridgecap.stages.service import get_stage, start_stage
from ridgecap.stages.visibility import select_visible_stages
from ridgecap.transactions.context import Context, WriteContext


def select_notes(context: Context, filters: NoteQuery) -> Select[Note]:
    query = select_visible_notes(context.actor).order_by(Note.created_at.desc(), Note.id.desc())
    if filters.job_id:
        query = query.where(Note.job_id == filters.job_id)
    if filters.stage_id:
        query = query.where(Note.stage_id == filters.stage_id)
    return query


async def get_note(context: Context, note_id: UUID) -> Note:
    return await context.fetch_by_id(select_visible_notes(context.actor), note_id)


async def create_note(context: WriteContext, body: NoteCreate) -> Note:
    job = await get_job(context, body.job_id)
    await get_own_uploads(context, body.photo_paths)
    note = Note(
        **body.model_dump(exclude={"occurred_at"}),
        company_id=context.company.id,
        author_id=context.actor.id,
        created_at=context.cap_timestamp(body.occurred_at),
    )
    check_has_content(note)
    check_coordinates_paired(note)
    if note.stage_id:
        stage_query = select_visible_stages(context.actor).where(JobStage.job_id == job.id)
        await start_stage(context, await context.fetch_by_id(stage_query, note.stage_id), note.created_at)
    context.session.add(note)
    if note.shared_with_customer:
        await record_note_shared(context, note, occurred_at=note.created_at)
    return note


async def update_note(context: WriteContext, note_id: UUID, body: NoteUpdate) -> Note:
    note = await get_note(context, note_id)
    changes = get_sent_fields(body)
    if "text" in changes and body.text != note.text:
        check_author_or_admin(context.actor, note)
    was_shared = note.shared_with_customer
    apply_patch(note, changes=changes, expected=get_sent_fields(body.expected_values))
    check_has_content(note)
    if not note.shared_with_customer:
        await withdraw_events(context, note)
    elif not was_shared:
        await record_note_shared(context, note, occurred_at=context.now)
    return note


async def delete_note(context: WriteContext, note_id: UUID) -> None:
    note = await get_note(context, note_id)
    check_author_or_admin(context.actor, note)
    await context.session.delete(note)


async def record_note_shared(context: WriteContext, note: Note, *, occurred_at: datetime) -> None:
    # Events are append-only, so they never copy the note's text, which can be edited or deleted.
    if note.stage_id:
        subject_name = (await get_stage(context, note.stage_id)).name
    else:
        subject_name = (await get_job(context, note.job_id)).address
    await record_event(
        context,
        EventKind.NOTE_SHARED,
        subject=note,
        subject_name=subject_name,
        job_id=note.job_id,
        details=EventDetails(photo_count=len(note.photo_paths)),
        occurred_at=occurred_at,
    )


def check_has_content(note: Note) -> None:
    if not note.text and not note.photo_paths:
        raise RuleError("note_empty", "a note requires text or at least one of photoPaths", field="text")


def check_coordinates_paired(note: Note) -> None:
    if (note.lat is None) != (note.lng is None):
        missing_field = "lat" if note.lat is None else "lng"
        raise RuleError("invalid_input", "lat and lng must both be set or both be null", field=missing_field)


def check_author_or_admin(actor: Member, note: Note) -> None:
    if actor.id != note.author_id and actor.role is not Role.ADMIN:
        raise ForbiddenError(f"only the author of note {note.id} or an admin may edit its text or delete it")
