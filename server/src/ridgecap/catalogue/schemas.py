from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from ridgecap.catalogue.models import HousePart
from ridgecap.common.fields import FilePath, Money, RequiredShortText
from ridgecap.common.pagination import PageQuery
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel

HexColour = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]


class ColourCategoryCreate(CreateRequestModel):
    name: RequiredShortText
    house_part: HousePart | None = None


class ColourCategoryFields(RequestModel):
    name: RequiredShortText = UNSET
    house_part: HousePart | None = None


class ColourCategoryUpdate(ColourCategoryFields):
    expected_values: ColourCategoryFields | None = None


class ColourOptionQuery(PageQuery):
    category_id: UUID | None = None


class ColourOptionCreate(CreateRequestModel):
    category_id: UUID
    name: RequiredShortText
    hex: HexColour | None = None
    image_path: FilePath | None = None
    upgrade_price: Money = Decimal("0.00")
    active: bool = True


class ColourOptionFields(RequestModel):
    name: RequiredShortText = UNSET
    hex: HexColour | None = None
    image_path: FilePath | None = None
    upgrade_price: Money = UNSET
    active: bool = UNSET


class ColourOptionUpdate(ColourOptionFields):
    expected_values: ColourOptionFields | None = None
