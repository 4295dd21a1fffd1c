"""The schema of the files in `data/`. `timeline.py` defines what a `day` is."""

import tomllib
from pathlib import Path
from typing import Any, Literal, NamedTuple

from pydantic import BaseModel, ConfigDict

from ridgecap.leads.models import CallOutcome, LeadSource, LeadStatus
from ridgecap.maintenance.models import RequestPriority, RequestStatus
from ridgecap.members.models import Role
from ridgecap.quotes.models import LineKind
from ridgecap.variations.models import VariationStatus


class Spec(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class StaffSpec(Spec):
    key: str
    name: str
    email: str
    role: Role
    day: int
    is_pending: bool = False
    deactivation_day: int | None = None


class OptionPhotoSpec(Spec):
    category: str
    option: str
    texture: str


class DiscontinuedOptionSpec(Spec):
    category: str
    option: str
    day: int


class PriceItem(NamedTuple):
    description: str
    qty: str
    unit: str
    unit_price: str
    kind: LineKind = LineKind.STANDARD


class PricesSpec(Spec):
    designs: dict[str, PriceItem]
    # Both are keyed by section.
    standard: dict[str, list[PriceItem]]
    extras: dict[str, list[PriceItem]]


class HouseTemplateSpec(Spec):
    name: str
    design: str
    extras: list[str]
    inclusions: str = ""


class NoteSpec(Spec):
    day: int
    text: str
    photos: list[str] = []
    is_shared: bool = False
    stage: str | None = None
    # A staff key. The default is the job's supervisor.
    author: str | None = None


class DelaySpec(Spec):
    day: int
    stage: str
    cause: str
    day_count: int
    note: str
    is_shared: bool = False


class StageSpec(Spec):
    # Each note's `day` is an index into the days of the stage.
    notes: list[NoteSpec] = []


class UnlockSpec(Spec):
    day: int
    category: str
    reason: str


class ColoursSpec(Spec):
    day: int
    scheme: str
    unlock: UnlockSpec | None = None


class OutcomeSpec(Spec):
    day: int
    status: VariationStatus
    decline_reason: str | None = None


class VariationSpec(OutcomeSpec):
    reason: str
    items: list[PriceItem]
    extra_working_days: int = 0


class AllowanceCostSpec(OutcomeSpec):
    # The description of a line of the accepted quote.
    allowance: str
    actual_cost: str


class DefectSpec(Spec):
    day: int
    description: str
    area: str
    photos: list[str] = []
    fix_day: int | None = None


class HandoverSpec(Spec):
    day: int
    is_signed: bool
    defects: list[DefectSpec]


class RequestUpdateSpec(Spec):
    day: int
    status: RequestStatus
    comment: str
    assignee: str | None = None
    scheduled_day: int | None = None
    reply: str | None = None


class RequestSpec(Spec):
    day: int
    title: str
    description: str
    area: str
    priority: RequestPriority
    photos: list[str] = []
    updates: list[RequestUpdateSpec] = []


class JointOwnerSpec(Spec):
    name: str
    email: str


class JobSpec(Spec):
    joint_owner: JointOwnerSpec | None = None
    supervisor: str
    coordinates: tuple[float, float]
    contract_day: int
    # None leaves the stages without planned dates.
    start_day: int | None = None
    # Work planned for this day or later is not done, so a negative value makes the job late.
    stop_day: int = 0
    colours: ColoursSpec | None = None
    # By claim name. Any other claim is paid in full.
    claims: dict[str, Literal["draft", "unpaid", "part_paid", "reissued"]] = {}
    notes: list[NoteSpec] = []
    handover: HandoverSpec | None = None
    requests: list[RequestSpec] = []


class QuoteSpec(Spec):
    day: int
    design: str
    extra_count: int
    discount: str = "0"
    hide_line_prices: bool = False
    # None takes the company's default.
    valid_until_day: int | None = None
    # "sent" leaves the customer's invite unused; "opened" redeems it without a response.
    outcome: Literal["draft", "sent", "opened", "accepted", "accepted_on_paper", "declined"]
    decline_reason: str | None = None


class StatusChangeSpec(Spec):
    day: int
    status: LeadStatus
    lost_reason: str | None = None


class CallSpec(Spec):
    day: int
    outcome: CallOutcome
    note: str = ""


class LeadSpec(Spec):
    day: int
    name: str
    phone: str | None = None
    email: str | None = None
    address: str | None = None
    source: LeadSource
    notes: str = ""
    consultant: str = "sales"
    quotes: list[QuoteSpec] = []
    calls: list[CallSpec] = []
    # Calendar days from today, so that a follow-up can fall on a weekend.
    follow_up_in_days: int | None = None
    status_change: StatusChangeSpec | None = None
    job: JobSpec | None = None


class MessageSpec(Spec):
    day: int
    # The local hour. Messages of day 0 are sent in their order, within the last 3 hours.
    hour: int = 0
    # A `StaffSpec.key`, or else the job's customer.
    staff: str | None = None
    text: str = ""
    photos: list[str] = []
    is_read: bool = True


class DemoData(Spec):
    company: dict[str, Any]
    company_settings: dict[str, Any]
    billing_settings: dict[str, Any]
    staff: list[StaffSpec]
    option_photos: list[OptionPhotoSpec]
    discontinued_option: DiscontinuedOptionSpec
    # Scheme name, then category name, to option name.
    colour_schemes: dict[str, dict[str, str]]
    prices: PricesSpec
    house_templates: list[HouseTemplateSpec]
    specification: dict[str, list[str]]
    stages: dict[str, StageSpec]
    # Keyed by customer name.
    delays: dict[str, list[DelaySpec]]
    leads: list[LeadSpec]
    converted_leads: list[LeadSpec]
    # Keyed by customer name.
    variations: dict[str, list[VariationSpec | AllowanceCostSpec]]
    # Keyed by customer name.
    messages: dict[str, list[MessageSpec]]


def load_demo_data() -> DemoData:
    tables: dict[str, Any] = {}
    for path in (Path(__file__).parent / "data").glob("*.toml"):
        tables |= tomllib.loads(path.read_text(encoding="utf-8"))
    return DemoData.model_validate(tables)


DEMO_DATA = load_demo_data()
