"""What a change notification is about. A topic is the id of a company, member, job or quote."""

from uuid import UUID

from pydantic import BaseModel

from ridgecap.catalogue.models import ColourCategory, ColourOption
from ridgecap.common.models import Record
from ridgecap.companies.models import Company
from ridgecap.events.models import Event
from ridgecap.jobs.models import Job, JobOwnedRecord
from ridgecap.members.models import Member
from ridgecap.messages.models import ReadMarker
from ridgecap.quotes.models import Quote

NOTIFY_CHANNEL = "records_changed"
# A NOTIFY payload is limited to 8000 bytes.
MAX_TOPIC_COUNT = 150


class ChangeNotification(BaseModel):
    company_id: UUID
    # None stands for every topic.
    topics: set[UUID] | None

    def has_any_topic(self, topics: set[UUID]) -> bool:
        return self.topics is None or not self.topics.isdisjoint(topics)


def build_notification(company_id: UUID, topics: set[UUID]) -> ChangeNotification:
    return ChangeNotification(
        company_id=company_id, topics=topics if len(topics) <= MAX_TOPIC_COUNT else None
    )


def list_topics(record: Record) -> list[UUID | None]:
    match record:
        case Company() | ColourCategory() | ColourOption():
            return [record.get_company_id()]
        case Member():
            return [record.id]
        case Job() | Quote():
            return [record.id, record.customer_member_id, record.joint_owner_id]
        case Event():
            return [record.job_id, *record.recipient_ids]
        case ReadMarker():
            return [record.member_id]
        case JobOwnedRecord():
            return [record.job_id]
        case _:
            return []
