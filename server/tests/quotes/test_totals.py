from decimal import Decimal

import pytest

from ridgecap.common.money import calculate_included_tax
from tests.quotes.builders import build_item, create_draft
from tests.support.vectors import load_vectors

pytestmark = pytest.mark.parametrize(
    "vector", load_vectors("quote-totals"), ids=lambda vector: vector["name"]
)


async def test_api_totals_match_vector(sales_client, lead, vector):
    items = [build_item(**item) for item in vector["items"]]

    quote = await create_draft(sales_client, lead, items=items, discount=vector["discount"])

    assert (quote["subtotal"], quote["total"]) == (
        vector["expected"]["subtotal"],
        vector["expected"]["total"],
    )


def test_included_tax_matches_vector(vector):
    tax = calculate_included_tax(Decimal(vector["expected"]["total"]), Decimal(vector["taxRate"]))

    assert str(tax) == vector["expected"]["tax"]
