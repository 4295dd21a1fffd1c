from decimal import Decimal
from uuid import UUID

from ridgecap.catalogue.models import HousePart
from ridgecap.common.schemas import RecordModel


class ColourCategoryRecord(RecordModel):
    """Customers receive every field."""

    name: str
    order: int
    house_part: HousePart | None


class ColourOptionRecord(RecordModel):
    """Customers receive every field."""

    category_id: UUID
    name: str
    hex: str | None
    image_path: str | None
    upgrade_price: Decimal
    active: bool
