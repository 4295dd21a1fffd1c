"""Field types shared by the request and response schemas, with their limits."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

from ridgecap.common.money import MAX_AMOUNT, round_money

# PostgreSQL text columns refuse NUL.
NO_NUL_PATTERN = r"^[^\x00]*$"

Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=NO_NUL_PATTERN)]
ShortText = Annotated[Text, StringConstraints(max_length=200)]
RequiredShortText = Annotated[ShortText, StringConstraints(min_length=1)]
LongText = Annotated[Text, StringConstraints(max_length=10_000)]
RequiredLongText = Annotated[LongText, StringConstraints(min_length=1)]

Email = Annotated[EmailStr, AfterValidator(str.lower)]

DECIMAL_STRING_SCHEMA = WithJsonSchema({"type": "string", "pattern": r"^\d+(\.\d+)?$"})
Money = Annotated[
    Decimal,
    Field(ge=0, le=MAX_AMOUNT, decimal_places=2),
    AfterValidator(round_money),
    DECIMAL_STRING_SCHEMA,
]

BusinessDate = Annotated[date, Field(ge=date(1990, 1, 1), le=date(2200, 1, 1))]
DurationDays = Annotated[int, Field(ge=1, le=365, description="Working days.")]
ClientTimestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC))
]

FilePath = Annotated[str, StringConstraints(pattern=r"^/files/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]


def format_timestamp(value: datetime) -> str:
    """Fixed-width UTC, so that clients can order timestamps as strings."""
    return value.astimezone(UTC).isoformat(timespec="microseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    datetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
