from uuid import UUID

from ridgecap.common.fields import ClientTimestamp
from ridgecap.common.pagination import PageQuery
from ridgecap.common.schemas import RequestModel


class EventQuery(PageQuery):
    job_id: UUID | None = None


class UpdatesRead(RequestModel):
    read_at: ClientTimestamp
