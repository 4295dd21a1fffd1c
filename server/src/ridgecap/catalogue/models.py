from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import CompanyOwnedRecord, create_foreign_key, create_non_negative_check
from ridgecap.common.record_type import RecordType


class HousePart(StrEnum):
    """The part of the app's house illustration that a category colours."""

    ROOF = "roof"
    WALLS = "walls"
    WINDOWS = "windows"
    PORTICO = "portico"
    FRONT_DOOR = "frontDoor"
    GARAGE_DOOR = "garageDoor"
    DRIVEWAY = "driveway"


class ColourCategory(CompanyOwnedRecord):
    __tablename__ = "colour_category"
    __table_args__ = (Index(None, "company_id"),)
    record_type = RecordType.COLOUR_CATEGORY

    name: Mapped[str]
    order: Mapped[int]
    house_part: Mapped[HousePart | None]


class ColourOption(CompanyOwnedRecord):
    __tablename__ = "colour_option"
    __table_args__ = (Index(None, "company_id"), create_non_negative_check("upgrade_price"))
    record_type = RecordType.COLOUR_OPTION

    category_id: Mapped[UUID] = mapped_column(create_foreign_key("colour_category.id"), index=True)
    name: Mapped[str]
    hex: Mapped[str | None]
    image_path: Mapped[str | None]
    upgrade_price: Mapped[Decimal]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
