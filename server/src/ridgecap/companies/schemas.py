from decimal import Decimal
from enum import StrEnum
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from phonenumbers import SUPPORTED_REGIONS
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from ridgecap.checklists.schemas import ChecklistTexts
from ridgecap.common.fields import (
    DECIMAL_STRING_SCHEMA,
    Email,
    FilePath,
    LongText,
    RequiredShortText,
    ShortText,
)
from ridgecap.common.money import round_money
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel


class Currency(StrEnum):
    """ISO 4217 currencies that have 2 decimals."""

    AUD = "AUD"
    NZD = "NZD"
    USD = "USD"
    CAD = "CAD"
    GBP = "GBP"
    EUR = "EUR"
    AED = "AED"
    BRL = "BRL"
    CHF = "CHF"
    CNY = "CNY"
    DKK = "DKK"
    FJD = "FJD"
    HKD = "HKD"
    INR = "INR"
    MXN = "MXN"
    MYR = "MYR"
    NOK = "NOK"
    PGK = "PGK"
    PHP = "PHP"
    PLN = "PLN"
    SEK = "SEK"
    SGD = "SGD"
    THB = "THB"
    ZAR = "ZAR"


@cache
def get_timezone_names() -> set[str]:
    # "localtime" is an alias of the host's own zone, and "Factory" is tzdata's placeholder.
    return available_timezones() - {"localtime", "Factory"}


def validate_timezone(timezone: str) -> str:
    if timezone not in get_timezone_names():
        raise PydanticCustomError("invalid_timezone", "expected an IANA time zone name")
    return timezone


def validate_country(country: str) -> str:
    if country not in SUPPORTED_REGIONS:
        raise PydanticCustomError("invalid_country", "expected an upper-case ISO 3166-1 alpha-2 code")
    return country


Country = Annotated[ShortText, AfterValidator(validate_country)]
Timezone = Annotated[ShortText, AfterValidator(validate_timezone)]
Percentage = Annotated[
    Decimal, Field(ge=0, le=100, decimal_places=2), AfterValidator(round_money), DECIMAL_STRING_SCHEMA
]
DayCount = Annotated[int, Field(ge=0, le=3650)]


class CompanyCreate(CreateRequestModel):
    name: RequiredShortText
    tax_number: ShortText | None = None
    currency: Currency
    country: Country = "AU"
    region: ShortText | None = None
    timezone: Timezone
    use_starter_stages: bool = False
    use_starter_colours: bool = False


class CompanyFields(RequestModel):
    name: RequiredShortText = UNSET
    tax_number: ShortText | None = None
    licence_number: ShortText | None = None
    logo_path: FilePath | None = None
    currency: Currency = UNSET
    tax_rate: Percentage = UNSET
    country: Country = UNSET
    region: ShortText | None = None
    timezone: Timezone = UNSET
    phone: ShortText | None = None
    email: Email | None = None
    address: ShortText | None = None
    selection_deadline_days: DayCount = UNSET
    maintenance_period_days: DayCount = UNSET
    handover_checklist: ChecklistTexts = UNSET
    quote_inclusions: LongText = UNSET
    quote_exclusions: LongText = UNSET
    quote_terms: LongText = UNSET
    quote_validity_days: Annotated[int, Field(ge=1, le=3650)] | None = None
    allowance_margin_percent: Percentage = UNSET


class CompanyUpdate(CompanyFields):
    expected_values: CompanyFields | None = None
