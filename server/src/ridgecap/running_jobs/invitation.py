"""Ending the e-mail hold of a running job."""

from uuid import UUID

from ridgecap.common.errors import RuleError
from ridgecap.jobs.email_hold import enqueue_job_email
from ridgecap.jobs.models import Job
from ridgecap.jobs.service import get_job
from ridgecap.members.invitations import resend_invite
from ridgecap.members.models import Member
from ridgecap.transactions.context import WriteContext


async def invite_to_portal(context: WriteContext, job_id: UUID) -> Job:
    """E-mails that the hold suppressed are not sent afterwards."""
    job = await get_job(context, job_id)
    if not job.is_email_held:
        return job
    job.is_email_held = False
    owners = [await context.session.get_one(Member, owner_id) for owner_id in job.owner_ids]
    active_owners = [owner for owner in owners if owner.active]
    if not active_owners:
        raise RuleError("customer_deactivated", f"every customer of job {job_id} has active=false")
    for owner in active_owners:
        await send_portal_invite(context, job, owner)
    return job


async def send_portal_invite(context: WriteContext, job: Job, customer: Member) -> None:
    if customer.auth_uid is None:
        await resend_invite(context, customer)
        return
    await enqueue_job_email(
        context.session,
        customer,
        job_id=job.id,
        subject=f"Follow your home with {context.company.name} in Ridgecap",
        template_name="job_shared",
        variables={"company": context.company, "member": customer, "address": job.address},
        now=context.now,
    )
