from decimal import Decimal
from uuid import UUID

from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import ResponseModel


class PortalCompany(ResponseModel):
    id: UUID
    name: str
    logo_path: str | None
    currency: str
    country: str
    timezone: str
    phone: str | None
    email: str | None
    address: str | None
    selection_deadline_days: int
    maintenance_period_days: int


class CompanyRecord(PortalCompany):
    tax_number: str | None
    licence_number: str | None
    tax_rate: Decimal
    region: str | None
    handover_checklist: list[str]
    quote_inclusions: str
    quote_exclusions: str
    quote_terms: str
    quote_validity_days: int | None
    allowance_margin_percent: Decimal
    created_at: Timestamp
