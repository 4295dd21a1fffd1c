from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, select

from ridgecap.jobs.models import Job, JobOwnedRecord
from ridgecap.members.models import Member

JobOwnedRecordT = TypeVar("JobOwnedRecordT", bound=JobOwnedRecord)


def select_visible_jobs(actor: Member) -> Select[Job]:
    query = select(Job).where(Job.company_id == actor.company_id)
    is_owner = (Job.customer_member_id == actor.id) | (Job.joint_owner_id == actor.id)
    return query.where(is_owner) if actor.is_customer else query


def select_visible_job_ids(actor: Member) -> Select[UUID]:
    return select_visible_jobs(actor).with_only_columns(Job.id)


def select_records_of_visible_jobs(model: type[JobOwnedRecordT], actor: Member) -> Select[JobOwnedRecordT]:
    query = select(model).where(model.company_id == actor.company_id)
    return query.where(model.job_id.in_(select_visible_job_ids(actor))) if actor.is_customer else query
