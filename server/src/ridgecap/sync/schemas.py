from uuid import UUID

from pydantic import Field

from ridgecap.calendars.records import HolidayCalendarRecord, ShutdownRecord
from ridgecap.catalogue.records import ColourCategoryRecord, ColourOptionRecord
from ridgecap.claims.records import BillingSettingsRecord, ClaimRecord, ClaimScheduleRecord
from ridgecap.common.record_type import RecordType
from ridgecap.common.schemas import RequestModel, ResponseModel
from ridgecap.companies.records import CompanyRecord, PortalCompany
from ridgecap.delays.records import DelayRecord, PortalDelay
from ridgecap.documents.records import DocumentRecord, DocumentRevisionRecord
from ridgecap.events.records import EventRecord
from ridgecap.handover.records import DefectRecord, HandoverRecord
from ridgecap.house_templates.records import HouseTemplateRecord
from ridgecap.jobs.records import JobRecord, PortalJob
from ridgecap.leads.records import LeadRecord
from ridgecap.maintenance.records import CommentRecord, MaintenanceRequestRecord
from ridgecap.members.models import Role
from ridgecap.members.records import InviteRecord, MemberRecord, PortalMember
from ridgecap.messages.records import MessageRecord, ReadMarkerRecord
from ridgecap.notes.records import NoteRecord, PortalNote
from ridgecap.payments.records import PaymentRecord
from ridgecap.price_list.records import PriceListItemRecord
from ridgecap.quotes.records import PortalQuote, QuoteRecord
from ridgecap.selections.records import SelectionRecord
from ridgecap.stage_templates.records import StageTemplateRecord
from ridgecap.stages.records import JobStageRecord, PortalJobStage
from ridgecap.variations.records import AllowanceCostRecord, VariationRecord

SNAPSHOT_START = "start"


class SyncQuery(RequestModel):
    cursor: int = Field(default=0, ge=0, le=2**53)
    limit: int = Field(default=1000, ge=1, le=5000)
    snapshot: str | None = Field(
        default=None,
        max_length=300,
        description="`start` begins a first sync and ignores `cursor`. The returned position continues it.",
    )
    include_closed_jobs: bool = Field(
        default=False, description="Whether changes after `cursor` include the detail of closed jobs."
    )
    omit_unchanged_items: bool = Field(
        default=False,
        description="Whether to send null for a quote's items if they have not changed since `cursor`.",
    )


class StaffRecords(ResponseModel):
    company: list[CompanyRecord] = Field(default_factory=list)
    member: list[MemberRecord] = Field(default_factory=list)
    invite: list[InviteRecord] = Field(default_factory=list)
    lead: list[LeadRecord] = Field(default_factory=list)
    quote: list[QuoteRecord] = Field(default_factory=list)
    price_list_item: list[PriceListItemRecord] = Field(default_factory=list)
    house_template: list[HouseTemplateRecord] = Field(default_factory=list)
    stage_template: list[StageTemplateRecord] = Field(default_factory=list)
    job: list[JobRecord] = Field(default_factory=list)
    job_stage: list[JobStageRecord] = Field(default_factory=list)
    delay: list[DelayRecord] = Field(default_factory=list)
    holiday_calendar: list[HolidayCalendarRecord] = Field(default_factory=list)
    shutdown: list[ShutdownRecord] = Field(default_factory=list)
    note: list[NoteRecord] = Field(default_factory=list)
    document: list[DocumentRecord] = Field(default_factory=list)
    document_revision: list[DocumentRevisionRecord] = Field(default_factory=list)
    colour_category: list[ColourCategoryRecord] = Field(default_factory=list)
    colour_option: list[ColourOptionRecord] = Field(default_factory=list)
    selection: list[SelectionRecord] = Field(default_factory=list)
    variation: list[VariationRecord] = Field(default_factory=list)
    allowance_cost: list[AllowanceCostRecord] = Field(default_factory=list)
    billing_settings: list[BillingSettingsRecord] = Field(default_factory=list)
    claim_schedule: list[ClaimScheduleRecord] = Field(default_factory=list)
    claim: list[ClaimRecord] = Field(default_factory=list)
    payment: list[PaymentRecord] = Field(default_factory=list)
    handover: list[HandoverRecord] = Field(default_factory=list)
    defect: list[DefectRecord] = Field(default_factory=list)
    maintenance_request: list[MaintenanceRequestRecord] = Field(default_factory=list)
    comment: list[CommentRecord] = Field(default_factory=list)
    message: list[MessageRecord] = Field(default_factory=list)
    read_marker: list[ReadMarkerRecord] = Field(default_factory=list)
    event: list[EventRecord] = Field(default_factory=list)


class DeletedRecord(ResponseModel):
    record_type: RecordType
    record_id: UUID


class SnapshotProgress(ResponseModel):
    position: str = Field(description="The `snapshot` of the next request.")
    percent: int


class SyncPage(ResponseModel):
    epoch: UUID = Field(description="If it differs from the previous page's, restart from cursor 0.")
    role: Role = Field(description="If it differs from the previous page's, restart from cursor 0.")
    cursor: int = Field(description="The cursor of the next request.")
    latest_cursor: int = Field(description="More pages follow while `cursor` is below it.")
    snapshot: SnapshotProgress | None = Field(description="Null unless a first sync has pages left.")
    records: StaffRecords
    deleted: list[DeletedRecord]


class PortalRecords(ResponseModel):
    portal_company: list[PortalCompany]
    member: list[MemberRecord] = Field(description="The caller's own member record.")
    portal_member: list[PortalMember] = Field(
        description="The staff whom the other records name, and the caller's joint owners."
    )
    portal_quote: list[PortalQuote]
    portal_job: list[PortalJob]
    portal_job_stage: list[PortalJobStage]
    portal_delay: list[PortalDelay]
    portal_note: list[PortalNote]
    document: list[DocumentRecord]
    document_revision: list[DocumentRevisionRecord]
    colour_category: list[ColourCategoryRecord]
    colour_option: list[ColourOptionRecord]
    selection: list[SelectionRecord]
    variation: list[VariationRecord]
    claim_schedule: list[ClaimScheduleRecord]
    claim: list[ClaimRecord]
    payment: list[PaymentRecord]
    handover: list[HandoverRecord]
    defect: list[DefectRecord]
    maintenance_request: list[MaintenanceRequestRecord]
    comment: list[CommentRecord]
    message: list[MessageRecord] = Field(description="The newest of each job. `GET /messages` has the rest.")
    read_marker: list[ReadMarkerRecord]
    event: list[EventRecord]
