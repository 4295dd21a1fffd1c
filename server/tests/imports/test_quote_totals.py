import pytest

from tests.support.spreadsheets import parse_report

BRICKS = "Description,Qty,Unit,Cost\nBricks,12000,each,14400\nTotal,,,14400"


def parse_totals(rows, **options):
    return parse_report("quoteLines", f"Description,Qty,Rate,Total\n{rows}", **options)["totals"]


@pytest.mark.parametrize(
    ("header", "expected_index"),
    [
        ("Cost", 2),
        ("Amount", 2),
        ("Price", 2),
        ("Sell price inc GST", 2),
        ("Unit cost", None),
        ("Rate", None),
        ("Total", None),
        ("Price,Amount", None),
    ],
)
def test_price_column_with_two_readings_is_reported(header, expected_index):
    report = parse_report("quoteLines", f"Description,Qty,{header}\nBricks,12000,14400")

    assert report["ambiguousPriceColumnIndex"] == expected_index


def test_price_column_is_unambiguous_if_every_quantity_is_one():
    report = parse_report("quoteLines", "Description,Qty,Cost\nSlab,1.00,14400")

    assert report["ambiguousPriceColumnIndex"] is None


def test_total_that_differs_from_the_file_is_reported():
    assert parse_report("quoteLines", BRICKS)["totals"] == {
        "amount": "172800000.00",
        "mismatchedFileTotal": {"rowNumber": 3, "amount": "14400.00"},
    }


def test_cost_mapped_to_line_total_agrees_with_the_file():
    report = parse_report("quoteLines", BRICKS, mapping=["description", "qty", "unit", "lineTotal"])

    assert report["totals"] == {"amount": "14400.00", "mismatchedFileTotal": None}


def test_total_subtracts_credits():
    assert parse_totals("Tap,2,90,180\nLess promotion,1,50,50")["amount"] == "130.00"


def test_total_excludes_failed_rows():
    assert parse_totals("Tap,2,90,180\nSink,1,300,999")["amount"] == "180.00"


def test_subtotals_without_a_grand_total_are_summed():
    totals = parse_totals("Tap,2,90,180\nSubtotal,,,180\nSink,1,300,300\nSubtotal,,,300")

    assert totals == {"amount": "480.00", "mismatchedFileTotal": None}


@pytest.mark.parametrize("file_total", ["180", "198"])
def test_file_total_agrees_before_or_after_added_tax(file_total):
    totals = parse_totals(f"Tap,2,90,180\nTotal,,,{file_total}", should_add_tax=True)

    assert totals == {"amount": "198.00", "mismatchedFileTotal": None}
