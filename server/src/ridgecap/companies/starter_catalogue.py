from datetime import timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import uuid4

from ridgecap.catalogue.models import ColourCategory, ColourOption, HousePart
from ridgecap.companies.models import Company


class StarterOption(NamedTuple):
    name: str
    hex: str
    upgrade_price: str = "0.00"


class StarterCategory(NamedTuple):
    name: str
    house_part: HousePart | None
    options: list[StarterOption]


STARTER_CATEGORIES = (
    StarterCategory(
        "Roof",
        HousePart.ROOF,
        [
            StarterOption("Charcoal", "#3A4048"),
            StarterOption("Harbour", "#34495E", "850.00"),
            StarterOption("Sea salt", "#DDDDD3"),
            StarterOption("Gumleaf", "#707D68", "850.00"),
            StarterOption("Pewter", "#8B8983"),
            StarterOption("Red earth", "#7C3A2D", "1200.00"),
        ],
    ),
    StarterCategory(
        "Bricks",
        HousePart.WALLS,
        [
            StarterOption("Sandstone", "#CDB9A0"),
            StarterOption("Heritage red", "#A5533C"),
            StarterOption("Mocha", "#85695A"),
            StarterOption("Silver ash", "#A9A9A6", "1400.00"),
            StarterOption("Chalk", "#EAE5DB", "2400.00"),
            StarterOption("Bluestone", "#50565E", "2900.00"),
        ],
    ),
    StarterCategory(
        "Front door",
        HousePart.FRONT_DOOR,
        [
            StarterOption("Classic white", "#F4F2EC"),
            StarterOption("Ink", "#23272E"),
            StarterOption("Wattle", "#D9A63A", "180.00"),
            StarterOption("Eucalyptus", "#5F7F6E", "180.00"),
            StarterOption("Navy", "#24395B", "180.00"),
            StarterOption("Stained timber", "#A8672F", "950.00"),
        ],
    ),
    StarterCategory(
        "Garage door",
        HousePart.GARAGE_DOOR,
        [
            StarterOption("Charcoal", "#4A505A"),
            StarterOption("Sea salt", "#DDDDD3"),
            StarterOption("Harbour", "#34495E", "320.00"),
            StarterOption("Cedar look", "#9A6238", "1650.00"),
        ],
    ),
    StarterCategory(
        "Window frames",
        HousePart.WINDOWS,
        [
            StarterOption("Pearl white", "#F3F2EE"),
            StarterOption("Natural silver", "#B9BDC1"),
            StarterOption("Matt black", "#22262B", "780.00"),
            StarterOption("Bronze", "#54463A", "1100.00"),
        ],
    ),
    StarterCategory(
        "Portico render",
        HousePart.PORTICO,
        [
            StarterOption("Warm white", "#F3F0E9"),
            StarterOption("Limestone", "#D9CFBC"),
            StarterOption("River stone", "#A29D94", "450.00"),
            StarterOption("Graphite", "#55595F", "450.00"),
        ],
    ),
    StarterCategory(
        "Driveway",
        HousePart.DRIVEWAY,
        [
            StarterOption("Plain concrete", "#D5D7DA"),
            StarterOption("Slate concrete", "#6C7178", "1350.00"),
            StarterOption("Terracotta concrete", "#B4765A", "1350.00"),
            StarterOption("Exposed aggregate", "#B3A998", "3800.00"),
        ],
    ),
    StarterCategory(
        "Benchtop",
        None,
        [
            StarterOption("White laminate", "#F5F4F0"),
            StarterOption("Oak laminate", "#C9A97E"),
            StarterOption("Concrete porcelain", "#A5A5A1", "2600.00"),
            StarterOption("Marble porcelain", "#ECE9E4", "3400.00"),
            StarterOption("Solid blackbutt", "#BC9163", "3900.00"),
            StarterOption("Black granite", "#26272A", "4200.00"),
        ],
    ),
    StarterCategory(
        "Flooring",
        None,
        [
            StarterOption("Natural oak laminate", "#CDAE84"),
            StarterOption("Pebble tile", "#CBC6BC"),
            StarterOption("Coastal oak hybrid", "#DAC8AB", "2200.00"),
            StarterOption("Spotted gum timber", "#96623F", "6400.00"),
        ],
    ),
)


def build_starter_catalogue(company: Company) -> list[ColourCategory | ColourOption]:
    records: list[ColourCategory | ColourOption] = []
    for order, (name, house_part, options) in enumerate(STARTER_CATEGORIES):
        category = ColourCategory(
            id=uuid4(), company_id=company.id, name=name, order=order, house_part=house_part
        )
        records.append(category)
        records.extend(
            ColourOption(
                company_id=company.id,
                category_id=category.id,
                name=option.name,
                hex=option.hex,
                upgrade_price=Decimal(option.upgrade_price),
                # Options are listed by `created_at`, so distinct values preserve this order.
                created_at=company.created_at + timedelta(microseconds=index),
            )
            for index, option in enumerate(options)
        )
    return records
