import pytest

from tests.support.spreadsheets import list_outcomes, list_values, parse_report

PRICED_HEADINGS = """Site costs,,,,3000
Site cut,1,item,1000,1000
Piers,20,each,100,2000
Frame,,,,500
Trusses,1,item,500,500"""


def parse_tender(rows):
    return parse_report("quoteLines", f"Description,Qty,Unit,Rate,Total\n{rows}")


@pytest.mark.parametrize(
    ("header", "expected_price"),
    [
        ("Price (exclusive of GST)", "110.00"),
        ("Price (without GST)", "110.00"),
        ("Price (GST exclusive)", "110.00"),
        ("Price (GST exempt)", "100.00"),
        ("Price inc GST (excl. delivery)", "100.00"),
    ],
)
def test_price_header_decides_whether_tax_is_added(header, expected_price):
    report = parse_report("priceList", f"Description,{header}\nSlab,100")

    assert list_values(report, "unitPrice") == [expected_price]


def test_line_total_header_decides_whether_tax_is_added():
    report = parse_report("quoteLines", "Description,Qty,Rate,Total ex GST\nSlab,2,100,200")

    assert list_values(report, "unitPrice") == ["110.00"]


@pytest.mark.parametrize(
    ("content", "expected_price"),
    [
        ("All prices exclude GST\nDescription,Price\nSlab,100", "110.00"),
        ("2027 price list (ex GST)\nDescription,Price\nSlab,100", "110.00"),
        ("Description,Price\nSlab,100\n* Prices are exclusive of GST", "110.00"),
        ("Prices inc GST - excl. delivery\nDescription,Price\nSlab,100", "100.00"),
        ("All prices exclude GST\nDescription,Price inc GST\nSlab,100", "100.00"),
        ("Description,Price\nSlab,100\nRock is charged at cost + GST", "100.00"),
    ],
)
def test_note_about_all_prices_decides_whether_tax_is_added(content, expected_price):
    assert list_values(parse_report("priceList", content), "unitPrice") == [expected_price]


@pytest.mark.parametrize("header", ["Selling price", "Client price"])
def test_selling_price_is_preferred_to_the_rate(header):
    report = parse_report("priceList", f"Item,Rate,Markup,{header}\nSlab,100,20%,120")

    assert list_values(report, "unitPrice") == ["120.00"]


def test_headings_with_subtotals_become_sections():
    assert list_values(parse_tender(PRICED_HEADINGS), "section") == ["Site costs", "Site costs", "Frame"]


def test_single_lump_sum_that_equals_the_rows_below_is_flagged():
    report = parse_tender("Rock removal,,,,2000\nPiers,20,each,100,2000")

    assert list_outcomes(report) == [(2, "created", "possible_total"), (3, "created")]


@pytest.mark.parametrize("label", ["Carried forward", "Balance brought forward", "Total carried to summary"])
def test_running_total_is_skipped(label):
    assert list_outcomes(parse_tender(f"{label},,,,1000")) == [(2, "skipped", "total")]


@pytest.mark.parametrize("label", ["Contract price", "Tender sum"])
def test_contract_price_is_flagged(label):
    assert list_outcomes(parse_tender(f"{label},,,,1000")) == [(2, "created", "possible_total")]


@pytest.mark.parametrize(
    ("heading", "expected_kind"),
    [
        ("5.0 Credits", "credit"),
        ("4. Provisional Sums", "provisional_sum"),
        ("Prime Cost Allowances", "prime_cost"),
        ("PC Items (supply only)", "prime_cost"),
    ],
)
def test_qualified_heading_names_the_kind(heading, expected_kind):
    assert list_values(parse_tender(f"{heading},,,,\nCarpet,,,,2000"), "kind") == [expected_kind]


@pytest.mark.parametrize(("label", "expected_kind"), [("Subtotal", None), ("Page total", "credit")])
def test_section_ends_at_its_subtotal(label, expected_kind):
    report = parse_tender(f"Credits,,,,\nCarpet,,,,2000\n{label},,,,2000\nDriveway,,,,9000")

    assert list_values(report, "kind") == ["credit", expected_kind]


@pytest.mark.parametrize(
    ("description", "expected_kind"),
    [
        ("Less promotion discount", "credit"),
        ("Credit - carpet by owner", "credit"),
        ("Less than 300 mm of fall", None),
        ("Credit card surcharge", None),
    ],
)
def test_description_can_name_a_credit(description, expected_kind):
    assert list_values(parse_tender(f"{description},,,,2000"), "kind") == [expected_kind]


@pytest.mark.parametrize("header", ["Amount", "Price"])
def test_priced_headings_of_lump_sums_become_sections(header):
    rows = "Site costs,3000\nSite cut,1000\nPiers,2000\nFrame,500\nTrusses,500\nTotal,3500"

    report = parse_report("quoteLines", f"Description,{header}\n{rows}")

    assert list_values(report, "section") == ["Site costs", "Site costs", "Frame"]


def test_lump_sums_that_add_up_in_part_of_a_sheet_are_flagged():
    rows = "Slab,9999\nRock,3000\nCut,1000\nPiers,2000\nOven,700\nSink,300\nTap,400"

    outcomes = list_outcomes(parse_report("quoteLines", f"Description,Amount\n{rows}"))

    assert [outcome for outcome in outcomes if outcome[1:] != ("created",)] == [
        (3, "created", "possible_total"),
        (6, "created", "possible_total"),
    ]
