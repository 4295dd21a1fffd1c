import pytest

from ridgecap.common.errors import RuleError
from tests.support.spreadsheets import list_outcomes, list_values, parse_report


@pytest.mark.parametrize(
    ("kind", "header", "expected_fields"),
    [
        ("leads", "Client Name,Mobile No.,E-Mail Address,Budget", ["name", "phone", "email", None]),
        ("leads", "Surname,firstName,Contact Number", ["lastName", "firstName", "phone"]),
        ("leads", "Name,Address,Site Address", ["name", None, "siteAddress"]),
        ("leads", "Name,Street,Suburb,Build address", ["name", None, None, "siteAddress"]),
        ("leads", "Name,Site address,Suburb", ["name", "siteAddress", "siteAddress"]),
        ("leads", "Name,Address,Address line 2", ["name", "siteAddress", "siteAddress"]),
        ("priceList", "Item,Description,Cost,Sell price", [None, "description", None, "unitPrice"]),
        ("priceList", "Description,Price,Price", ["description", "unitPrice", None]),
        ("priceList", "Description,Price ex GST,Price inc GST", ["description", None, "unitPrice"]),
    ],
)
def test_mapping_is_guessed(kind, header, expected_fields):
    assert [column["field"] for column in parse_report(kind, header)["columns"]] == expected_fields


def test_unknown_headers_are_reported_as_missing_fields():
    report = parse_report("priceList", "Thing,Dollars\nTap,90")

    assert (report["headerRowNumber"], report["missingFields"]) == (1, ["description", "unitPrice"])


def test_file_without_a_header_keeps_its_first_row():
    report = parse_report("priceList", "Tap,90\nOven,900", mapping=["description", "unitPrice"])

    assert list_values(report, "description") == ["Tap", "Oven"]


def test_chosen_header_row_is_used():
    report = parse_report("priceList", "Description,Price\nPrice,Description\n90,Tap", header_row_number=2)

    assert list_values(report) == [{"description": "Tap", "unitPrice": "90.00"}]


def test_repeated_header_is_skipped():
    report = parse_report("priceList", "Description,Price\nTap,90\nDescription,Price")

    assert list_outcomes(report) == [(2, "created"), (3, "skipped", "header")]


@pytest.mark.parametrize("mapping", [["unitPrice", "unitPrice"], ["phone", "unitPrice"]])
def test_invalid_mapping_is_refused(mapping):
    with pytest.raises(RuleError) as error:
        parse_report("priceList", "Description,Price", mapping=mapping)

    assert error.value.fields == {"mapping": "invalid_input"}
