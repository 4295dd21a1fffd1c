"""Reminders of a job's colour selection deadline."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.catalogue.models import ColourOption
from ridgecap.companies.models import Company
from ridgecap.events.models import Event, EventDetails, EventKind
from ridgecap.events.recording import record_reminder
from ridgecap.jobs.models import Job
from ridgecap.selections.models import Selection, SelectionStatus

ADVANCE_NOTICE = timedelta(days=3)
DEADLINE_EVENT_KINDS = (EventKind.COLOURS_DUE, EventKind.COLOURS_OVERDUE, EventKind.COLOURS_UNLOCKED)


def select_jobs_awaiting_colours() -> Select[Job]:
    """An open selection with no choice and no active option leaves nothing to submit."""
    has_active_option = exists().where(ColourOption.category_id == Selection.category_id, ColourOption.active)
    has_unsubmitted_selection = exists().where(
        Selection.job_id == Job.id,
        Selection.status == SelectionStatus.OPEN,
        Selection.option_id.is_not(None) | has_active_option,
    )
    return select(Job).where(Job.handover_date.is_(None), has_unsubmitted_selection)


async def record_colour_reminders(session: AsyncSession, company: Company, now: datetime) -> None:
    """The caller holds the company lock, so concurrent runs record each reminder once."""
    today = company.to_business_date(now)
    selection_period = timedelta(days=company.selection_deadline_days)
    query = select_jobs_awaiting_colours().where(
        Job.company_id == company.id, Job.contract_date <= today + ADVANCE_NOTICE - selection_period
    )
    jobs = (await session.scalars(query)).all()
    events_by_job_id = await fetch_deadline_events(session, jobs)
    for job in jobs:
        deadline = job.contract_date + selection_period
        kind = EventKind.COLOURS_OVERDUE if today > deadline else EventKind.COLOURS_DUE
        events = events_by_job_id[job.id]
        is_recorded = any(event.kind is kind and event.details.due_date == deadline for event in events)
        if not is_recorded and not has_late_unlock(company, events, deadline):
            await record_reminder(
                session, company, kind, job=job, details=EventDetails(due_date=deadline), now=now
            )


async def fetch_deadline_events(session: AsyncSession, jobs: Sequence[Job]) -> dict[UUID | None, list[Event]]:
    query = select(Event).where(
        Event.job_id.in_([job.id for job in jobs]), Event.kind.in_(DEADLINE_EVENT_KINDS)
    )
    events_by_job_id = defaultdict(list)
    for event in await session.scalars(query):
        events_by_job_id[event.job_id].append(event)
    return events_by_job_id


def has_late_unlock(company: Company, events: Sequence[Event], deadline: date) -> bool:
    """A selection that staff unlocked after `deadline` could not have been submitted by it."""
    return any(
        event.kind is EventKind.COLOURS_UNLOCKED and company.to_business_date(event.created_at) > deadline
        for event in events
    )
