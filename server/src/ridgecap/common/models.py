import enum
from datetime import datetime
from decimal import Decimal
from typing import Any, ClassVar
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import (
    CheckConstraint,
    DateTime,
    Dialect,
    Enum,
    ForeignKey,
    MetaData,
    Numeric,
    Text,
    TypeDecorator,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from ridgecap.common.record_type import RecordType


def list_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


def create_foreign_key(target: str, *, ondelete: str | None = None) -> ForeignKey:
    # Checked at commit, because SQLAlchemy orders inserts by relationship() and not by foreign key.
    return ForeignKey(target, ondelete=ondelete, deferrable=True, initially="DEFERRED")


def create_non_negative_check(column_name: str) -> CheckConstraint:
    # PostgreSQL sorts NaN above every number, so `>= 0` alone admits it.
    return CheckConstraint(
        f"{column_name} >= 0 AND {column_name} <> 'NaN'", name=f"{column_name}_non_negative"
    )


class PydanticJson(TypeDecorator[Any]):
    """A JSONB column typed by Pydantic. Assign a new value to change it; mutation is not tracked."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: type) -> None:
        super().__init__()
        self.value_type = value_type
        self.adapter: TypeAdapter[object] = TypeAdapter(value_type)

    def process_bind_param(self, value: object, dialect: Dialect) -> object:
        return None if value is None else self.adapter.dump_python(value, mode="json")

    def process_result_value(self, value: object, dialect: Dialect) -> object:
        return None if value is None else self.adapter.validate_python(value)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        Decimal: Numeric(14, 2),
        enum.StrEnum: Enum(enum.StrEnum, native_enum=False, length=40, values_callable=list_enum_values),
    }


class Record(Base):
    """A row that phones replicate. Every change to one is written to `record_change`."""

    __abstract__ = True
    record_type: ClassVar[RecordType]

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)

    def get_company_id(self) -> UUID:
        raise NotImplementedError


class CompanyOwnedRecord(Record):
    __abstract__ = True

    company_id: Mapped[UUID] = mapped_column(create_foreign_key("company.id"), sort_order=-1)

    def get_company_id(self) -> UUID:
        return self.company_id
