import pytest

from tests.support.spreadsheets import list_outcomes, list_values, parse_report

TENDER = """No.,Description,Qty,Unit,Rate,Total
1.0,Site costs,,,,
1.1,Concrete piers,42,m,118.50,"4,977.00"
1.2,Total station survey,1,each,450.00,450.00
,Total site costs,,,,"5,427.00"
,Provisional sums,,,,
2.1,Rock removal,,,,"3,000.00"
,GST 10%,,,,842.70
,GRAND TOTAL (inc GST),,,,"9,269.70"
"""


def parse_prices(*prices, header="Price", **options):
    lines = [f'Item {index},"{price}"' for index, price in enumerate(prices)]
    return parse_report("priceList", "\n".join([f"Description,{header}", *lines]), **options)


def parse_quote_line(line):
    return parse_report("quoteLines", f"Description,Qty,Unit,Rate,Total\n{line}")


@pytest.mark.parametrize(
    ("text", "expected_price"),
    [
        ("$1,250.50", "1250.50"),
        ("12,75", "12.75"),
        ("1.250,50", "1250.50"),
        ("1\xa0250,50", "1250.50"),
        ("A$ 1,250", "1250.00"),
        ("1250.5 AUD", "1250.50"),
        (".5", "0.50"),
        (" $-   ", "0.00"),
        ("Included", "0.00"),
    ],
)
def test_price_is_read(text, expected_price):
    assert list_values(parse_prices(text), "unitPrice") == [expected_price]


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("POA", "invalid_number"),
        ("12,34,5", "invalid_number"),
        ("10%", "invalid_number"),
        ("$5k", "invalid_number"),
        ("100-200", "invalid_number"),
        ("90¹", "invalid_number"),
        ("NaN", "invalid_number"),
        ("1.25E+03", "scientific_notation"),
        ("€90", "other_currency"),
        ("US$90", "other_currency"),
        ("1000000000", "number_too_large"),
    ],
)
def test_unreadable_price_fails(text, expected_reason):
    assert list_outcomes(parse_prices(text)) == [(2, "failed", expected_reason)]


@pytest.mark.parametrize(("other_price", "expected_price"), [("12,75", "1250.00"), ("12.75", "1.25")])
def test_ambiguous_price_follows_the_other_prices(other_price, expected_price):
    assert list_values(parse_prices("1.250", other_price), "unitPrice") == [expected_price, "12.75"]


def test_ambiguous_price_fails_if_the_other_prices_disagree():
    assert list_outcomes(parse_prices("1,250", "12,75", "12.75"))[0] == (2, "failed", "ambiguous_number")


def test_ambiguous_price_alone_is_flagged():
    assert list_outcomes(parse_prices("1,250")) == [(2, "created", "assumed_format")]


def test_dollar_amount_with_a_thousands_comma_is_never_read_as_decimal():
    assert list_values(parse_prices("$1,250", "12,75"), "unitPrice") == ["1250.00", "12.75"]


@pytest.mark.parametrize("text", ["-$500", "$-500", "($500.00)", "$(500.00)", "−500", "500-", "500 CR"])
def test_negative_price_becomes_a_credit(text):
    assert list_values(parse_prices(text)) == [
        {"description": "Item 0", "unitPrice": "500.00", "kind": "credit"}
    ]


def test_fraction_of_a_cent_is_rounded_and_flagged():
    report = parse_prices("10.0250")

    assert (list_values(report, "unitPrice"), list_outcomes(report)) == (
        ["10.03"],
        [(2, "created", "rounded")],
    )


def test_tax_is_added_to_prices_that_exclude_it():
    assert list_values(parse_prices("100", header="Price (ex. GST)"), "unitPrice") == ["110.00"]


def test_adding_tax_can_be_turned_off():
    assert list_values(parse_prices("100", header="Price ex GST", should_add_tax=False), "unitPrice") == [
        "100.00"
    ]


def test_headings_and_totals_are_skipped():
    assert list_outcomes(parse_report("quoteLines", TENDER)) == [
        (2, "skipped", "heading"),
        (3, "created"),
        (4, "created"),
        (5, "skipped", "total"),
        (6, "skipped", "heading"),
        (7, "created"),
        (8, "skipped", "tax"),
        (9, "skipped", "total"),
    ]


def test_headings_become_sections():
    assert list_values(parse_report("quoteLines", TENDER), "section") == [
        "Site costs",
        "Site costs",
        "Provisional sums",
    ]


def test_heading_can_name_the_kind():
    assert list_values(parse_report("quoteLines", TENDER), "kind") == [None, None, "provisional_sum"]


def test_section_on_a_first_row_fills_down():
    report = parse_report("priceList", "Section,Description,Price\nKitchen,Oven,900\n,Sink,300\nBath,Tap,90")

    assert list_values(report, "section") == ["Kitchen", "Kitchen", "Bath"]


def test_item_without_a_price_is_not_a_heading():
    assert list_outcomes(parse_quote_line("Tap,2,each,,")) == [(2, "failed", "required")]


def test_line_that_disagrees_with_its_total_fails():
    assert list_outcomes(parse_quote_line("Tap,2,each,90,198")) == [(2, "failed", "line_total_mismatch")]


def test_price_is_derived_from_the_line_total():
    assert list_values(parse_quote_line("Tap,4,each,,90"), "unitPrice") == ["22.50"]


def test_negative_quantity_becomes_a_credit():
    [values] = list_values(parse_quote_line("Downlight,-4,each,65,-260"))

    assert (values["qty"], values["unitPrice"], values["kind"]) == ("4", "65.00", "credit")


def test_unit_pc_is_not_a_prime_cost():
    assert list_values(parse_quote_line("Hinge,4,pc,3,12"), "kind") == [None]
