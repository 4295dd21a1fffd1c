from sqlalchemy import Select, select

from ridgecap.jobs.visibility import select_records_of_visible_jobs
from ridgecap.maintenance.models import Comment, MaintenanceRequest
from ridgecap.members.models import Member


def select_visible_requests(actor: Member) -> Select[MaintenanceRequest]:
    return select_records_of_visible_jobs(MaintenanceRequest, actor)


def select_visible_comments(actor: Member) -> Select[Comment]:
    query = select(Comment).where(Comment.company_id == actor.company_id)
    if not actor.is_customer:
        return query
    request_ids = select_visible_requests(actor).with_only_columns(MaintenanceRequest.id)
    return query.where(Comment.request_id.in_(request_ids))
