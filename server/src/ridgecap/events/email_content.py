"""The wording of the e-mail for each event that needs action."""

from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.common.models import Record
from ridgecap.companies.models import Company
from ridgecap.delays.models import Delay
from ridgecap.events.models import Event, EventKind
from ridgecap.jobs.models import Job
from ridgecap.maintenance.models import Comment, MaintenanceRequest, RequestPriority, RequestStatus
from ridgecap.members.models import Member
from ridgecap.pdf.formatting import format_amount, format_date
from ridgecap.quotes.models import Quote, QuoteSnapshot
from ridgecap.variations.models import Variation


@dataclass(frozen=True)
class Wording:
    # Also the subject line.
    heading: str
    message: str
    # Completes the sentence "Open the Ridgecap app to ...".
    next_step: str
    # Text that a member typed.
    quotation: str | None = None


@dataclass(frozen=True)
class EmailContent:
    wording: Wording
    # Values by label. Empty values are not shown.
    details: dict[str, str | None]


async def build_email_content(
    session: AsyncSession, company: Company, event: Event, subject: Record
) -> EmailContent:
    if event.kind is EventKind.OWNER_ADDED:
        return build_owner_content(company, event)
    if isinstance(subject, Quote) and subject.snapshot:
        actor = await session.get_one(Member, event.actor_id)
        return build_quote_content(event, actor, subject, subject.snapshot)
    job = await session.get_one(Job, event.job_id)
    if isinstance(subject, MaintenanceRequest):
        return await build_request_content(session, event, subject, job)
    if isinstance(subject, Delay):
        return build_delay_content(company, event, subject, job)
    if isinstance(subject, Variation):
        actor = await session.get_one(Member, event.actor_id)
        return build_variation_content(company, event, actor, subject, job)
    return EmailContent(build_job_wording(company, event, job), {"Address": job.address})


def build_owner_content(company: Company, event: Event) -> EmailContent:
    wording = Wording(
        heading=f"{event.details.owner_name} is now a joint owner",
        message=(
            f"{company.name} has added a second owner to your home. You each have your own login, "
            "and either of you can accept a quote, choose colours or sign."
        ),
        next_step="see where things are up to",
    )
    return EmailContent(wording, {"Address" if event.job_id else "Quote": event.subject_name})


def build_quote_content(event: Event, actor: Member, quote: Quote, snapshot: QuoteSnapshot) -> EmailContent:
    valid_until = quote.valid_until if event.kind is EventKind.QUOTE_SENT else None
    details = {
        "Quote": f"{quote.reference}, version {quote.version}",
        "Address": snapshot.site_address,
        "Total": f"{snapshot.currency} {format_amount(quote.total)}",
        "Valid until": format_date(valid_until) if valid_until else None,
    }
    responder_name = actor.name if actor.is_customer else snapshot.customer_name
    return EmailContent(build_quote_wording(event, snapshot, responder_name), details)


def build_quote_wording(event: Event, snapshot: QuoteSnapshot, responder_name: str) -> Wording:
    match event.kind:
        case EventKind.QUOTE_SENT:
            return Wording(
                heading=f"Your quote from {snapshot.company_name} is ready",
                message=f"{snapshot.company_name} has sent you a quote for your new home.",
                next_step="read it, then accept or decline",
            )
        case EventKind.QUOTE_ACCEPTED:
            return Wording(
                heading=f"{responder_name} accepted quote {event.subject_name}",
                message="Good news: the quote is accepted and the lead is won.",
                next_step="start the job",
            )
        case EventKind.QUOTE_DECLINED:
            return Wording(
                heading=f"{responder_name} declined quote {event.subject_name}",
                message=f"{responder_name} gave this reason:",
                quotation=event.details.reason,
                next_step="follow up or send a new version",
            )
    raise ValueError(f"kind={event.kind} has no e-mail wording for a quote")


def format_working_days(day_count: int) -> str:
    return f"{day_count} working {'day' if day_count == 1 else 'days'}"


def build_delay_content(company: Company, event: Event, delay: Delay, job: Job) -> EmailContent:
    finish = format_date(event.details.due_date) if event.details.due_date else None
    wording = Wording(
        heading=f"Your home is now expected to finish on {finish}" if finish else "A delay on your home",
        message=f"{company.name} has let you know about a delay of {format_working_days(delay.day_count)}.",
        quotation=delay.note,
        next_step="see the dates of each stage",
    )
    details = {"Address": job.address, "Reason": event.subject_name, "New finish": finish}
    return EmailContent(wording, details)


def build_variation_content(
    company: Company, event: Event, actor: Member, variation: Variation, job: Job
) -> EmailContent:
    sign = "+" if variation.total > 0 else ""
    day_count = variation.extra_working_days
    details = {
        "Address": job.address,
        "Price change": f"{company.currency} {sign}{format_amount(variation.total)}",
        "Extra time": format_working_days(day_count) if day_count else None,
    }
    return EmailContent(build_variation_wording(company, event, actor, job), details)


def build_variation_wording(company: Company, event: Event, actor: Member, job: Job) -> Wording:
    match event.kind:
        case EventKind.VARIATION_SENT:
            return Wording(
                heading=f"Variation {event.subject_name} needs your approval",
                message=f"{company.name} has sent you a change to your contract:",
                quotation=event.details.reason,
                next_step="read it, then sign or decline",
            )
        case EventKind.VARIATION_APPROVED:
            return Wording(
                heading=f"Variation {event.subject_name} for {job.address} is approved",
                message=f"{actor.name} has signed this change to the contract:",
                quotation=event.details.reason,
                next_step="see the signed copy",
            )
        case EventKind.VARIATION_DECLINED:
            return Wording(
                heading=f"Variation {event.subject_name} for {job.address} was declined",
                message=f"{actor.name} gave this reason:",
                quotation=event.details.reason,
                next_step="follow up or draft a new one",
            )
        case EventKind.VARIATION_WITHDRAWN:
            return Wording(
                heading=f"Variation {event.subject_name} was withdrawn",
                message="This change no longer needs your approval, and your contract stays as it was:",
                quotation=event.details.reason,
                next_step="see your variations",
            )
    raise ValueError(f"kind={event.kind} has no e-mail wording for a variation")


def build_job_wording(company: Company, event: Event, job: Job) -> Wording:
    due_date = event.details.due_date and format_date(event.details.due_date)
    match event.kind:
        case EventKind.COLOURS_DUE:
            return Wording(
                heading=f"Your colours are due by {due_date}",
                message=f"{company.name} needs your colours to order materials for your home.",
                next_step="choose and submit them",
            )
        case EventKind.COLOURS_OVERDUE:
            return Wording(
                heading=f"Colours for {job.address} are overdue",
                message=f"The colours were due by {due_date} and haven't been submitted yet.",
                next_step="see what's left to choose",
            )
        case EventKind.COLOURS_UNLOCKED:
            return Wording(
                heading=f"{event.subject_name} can be chosen again",
                message=f"{company.name} has unlocked one of your colours, for this reason:",
                quotation=event.details.reason,
                next_step="choose and submit it again",
            )
        case EventKind.HANDOVER_READY:
            return Wording(
                heading=f"{job.address} is ready for handover",
                message="Every stage is complete. Next come the final inspection and the signature.",
                next_step="see the handover checklist",
            )
    raise ValueError(f"kind={event.kind} has no e-mail wording for a job")


async def build_request_content(
    session: AsyncSession, event: Event, request: MaintenanceRequest, job: Job
) -> EmailContent:
    details = {
        "Address": job.address,
        "Area": request.area,
        "Priority": request.priority.capitalize(),
        "Booked for": format_booked_date(request),
    }
    return EmailContent(await build_request_wording(session, event, request), details)


async def build_request_wording(session: AsyncSession, event: Event, request: MaintenanceRequest) -> Wording:
    actor = await session.get_one(Member, event.actor_id)
    match event.kind:
        case EventKind.REQUEST_RAISED:
            is_urgent = request.priority is RequestPriority.URGENT
            return Wording(
                heading=f"{'Urgent' if is_urgent else 'New'} request: {request.title}",
                message=f"{actor.name} has raised a maintenance request.",
                quotation=request.description,
                next_step="assign it or book a visit",
            )
        case EventKind.REQUEST_ASSIGNED:
            return Wording(
                heading=f"Assigned to you: {request.title}",
                message=f"{actor.name} has asked you to look after this request.",
                quotation=request.description,
                next_step="see the request and keep it up to date",
            )
        case EventKind.REQUEST_STATUS_CHANGED if request.status is RequestStatus.SCHEDULED:
            return Wording(
                heading=f"“{request.title}” is booked for {format_booked_date(request)}",
                message=f"{actor.name} has booked a visit for this request.",
                next_step="leave a comment if that day doesn't suit",
            )
        case EventKind.REQUEST_STATUS_CHANGED if request.status is RequestStatus.REJECTED:
            return Wording(
                heading=f"“{request.title}” was rejected",
                message=f"{actor.name} has rejected this request and left a comment to explain why.",
                next_step="read it and reply",
            )
        case EventKind.REQUEST_COMMENTED:
            return Wording(
                heading=f"New comment on “{request.title}”",
                message=f"{actor.name} wrote:",
                quotation=await fetch_latest_comment_text(session, request),
                next_step="reply",
            )
    raise ValueError(f"kind={event.kind} has no e-mail wording for a request with status={request.status}")


def format_booked_date(request: MaintenanceRequest) -> str | None:
    is_scheduled = request.status is RequestStatus.SCHEDULED
    return format_date(request.scheduled_date) if is_scheduled and request.scheduled_date else None


async def fetch_latest_comment_text(session: AsyncSession, request: MaintenanceRequest) -> str | None:
    query = select(Comment.text).where(Comment.request_id == request.id)
    return await session.scalar(query.order_by(Comment.created_at.desc()).limit(1))
