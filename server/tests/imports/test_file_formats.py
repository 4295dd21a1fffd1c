import io
from datetime import date
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from ridgecap.common.errors import RuleError
from tests.support.spreadsheets import build_workbook, list_outcomes, list_values, parse_report, to_bytes

CSV = "Description,Unit,Price\nFloor tiles,m²,85.50\n"
HEADER = ["Description", "Unit", "Price"]
TILES = ["Floor tiles", "m²", 85.5]


def build_archive(name, content):
    stream = io.BytesIO()
    with ZipFile(stream, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr(name, content)
    return stream.getvalue()


EQUIVALENT_FILES = {
    "byte-order mark": CSV.encode("utf-8-sig"),
    "Windows-1252": CSV.encode("cp1252"),
    "UTF-16 with tabs": CSV.replace(",", "\t").encode("utf-16"),
    "semicolons and decimal commas": CSV.replace(",", ";").replace(".", ","),
    "declared delimiter": "sep=;\r\n" + CSV.replace(",", ";"),
    "carriage returns": CSV.replace("\n", "\r"),
    "title rows": "Banksia Homes, price list\nUpdated,2027\n\n" + CSV,
    "blank rows": CSV.replace("\n", "\n,,\n\n"),
    "other headers": "SELL PRICE (inc. GST),item_description,UoM\n85.50,Floor tiles,m²",
    "stray NUL": CSV.replace("tiles", "tiles\x00"),
    "trailing delimiters": CSV.replace("\n", ",\n"),
    "workbook": build_workbook(Prices=[HEADER, TILES]),
    "workbook with a cover sheet": build_workbook(Cover=[["Banksia", "Homes"]], Prices=[HEADER, TILES]),
}


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_file_reads_like_the_clean_one(name):
    report = parse_report("priceList", EQUIVALENT_FILES[name])

    assert list_values(report) == [{"description": "Floor tiles", "unit": "m²", "unitPrice": "85.50"}]


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"", "import_empty"),
        (lambda: b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(600), "import_legacy_workbook"),
        (lambda: b"%PDF-1.7\n1 0 obj", "import_not_spreadsheet"),
        (lambda: b"\x89PNG\r\n\x1a\n" + bytes(range(256)), "import_not_spreadsheet"),
        (lambda: b"<html><table></table></html>", "import_not_spreadsheet"),
        (lambda: build_archive("content.xml", "<a/>"), "import_not_spreadsheet"),
        (lambda: to_bytes(build_workbook(Prices=[HEADER]))[:-200], "import_damaged_file"),
        (lambda: build_archive("xl/workbook.xml", bytes(51 * 2**20)), "import_workbook_too_large"),
        (lambda: b"a" * (10 * 2**20 + 1), "import_file_too_large"),
        (lambda: "Description,Price\n" + "Tap,1\n" * 20_001, "import_too_many_rows"),
        (lambda: "Description,Price" + ",Extra" * 199, "import_too_many_columns"),
    ],
)
def test_file_is_refused(build_content, expected_code):
    with pytest.raises(RuleError) as error:
        parse_report("priceList", build_content())

    assert error.value.code == expected_code


def test_hidden_sheet_is_not_offered():
    workbook = build_workbook(Old=[HEADER, ["Old tiles", "m²", 1]], Prices=[HEADER, TILES])
    workbook["Old"].sheet_state = "hidden"

    report = parse_report("priceList", workbook)

    assert (report["sheetNames"], list_values(report, "description")) == (["Prices"], ["Floor tiles"])


def test_chosen_sheet_is_read():
    workbook = build_workbook(Tiles=[HEADER, TILES], Taps=[HEADER, ["Tap", "each", 90]])

    assert list_values(parse_report("priceList", workbook, sheet_index=1), "description") == ["Tap"]


@pytest.mark.parametrize(
    ("cell", "expected_reason"),
    [("=2*3", "formula_not_calculated"), ("#REF!", "formula_error"), (date(2027, 5, 12), "invalid_number")],
)
def test_price_cell_without_a_number_fails(cell, expected_reason):
    report = parse_report("priceList", build_workbook(Prices=[["Description", "Price"], ["Tap", cell]]))

    assert list_outcomes(report) == [(2, "failed", expected_reason)]


def test_formula_is_read_as_its_stored_result():
    source = ZipFile(io.BytesIO(to_bytes(build_workbook(Prices=[HEADER, ["Tap", "each", "=1.1*3"]]))))
    stream = io.BytesIO()
    with ZipFile(stream, "w") as archive:
        for name in source.namelist():
            archive.writestr(name, source.read(name).replace(b"</f>", b"</f><v>3.3000000000000003</v>"))

    report = parse_report("priceList", stream.getvalue())

    assert (list_values(report, "unitPrice"), list_outcomes(report)) == (["3.30"], [(2, "created")])


def test_code_keeps_the_zeros_of_its_number_format():
    workbook = build_workbook(Prices=[["Code", "Description", "Price"], [42, "Tap", 90]])
    workbook["Prices"]["A2"].number_format = "0000"

    assert list_values(parse_report("priceList", workbook), "code") == ["0042"]


@pytest.mark.parametrize("line", ["Oven,$1,250.50,each", "Oven,$1,250.50,"])
def test_row_longer_than_the_header_fails(line):
    report = parse_report("priceList", f"Description,Price,Unit\nTap,90,each\n{line}")

    assert list_outcomes(report) == [(2, "created"), (3, "failed", "extra_cells")]


def test_unclosed_quote_does_not_swallow_later_rows():
    report = parse_report("priceList", 'Description,Price\n"Oven,900\nTap,90\n')

    assert list_outcomes(report) == [(2, "failed", "unbalanced_quotes"), (3, "created")]


def test_row_numbers_match_a_spreadsheet_program():
    report = parse_report("priceList", 'Prices\n\nDescription,Price\n"Oven\n600 mm",900\n\nTap,90')

    assert [row["number"] for row in report["rows"]] == [1, 3, 4, 6]


@pytest.mark.parametrize(
    ("encoding", "expected_words"), [("cp850", ["mý"]), ("cp1252", ["m²"]), ("utf-8", []), ("utf-16", [])]
)
def test_non_ascii_text_of_a_non_unicode_file_is_reported(encoding, expected_words):
    content = f"{CSV}Wall tiles,m²,60\n".encode(encoding)

    assert parse_report("priceList", content)["uncertainWords"] == expected_words


def test_letter_that_decodes_as_whitespace_is_reported():
    content = "Name,Phone\nAna Sánchez,0412345678".encode("cp850")

    assert parse_report("leads", content)["uncertainWords"] == ["S\xa0nchez"]


@pytest.mark.parametrize("note", ["Chrome", "=1+1"])
def test_formatted_blank_cell_is_read_as_blank(note):
    workbook = build_workbook(Prices=[[*HEADER, "Note"], ["Tap", None, 90, note]])
    workbook["Prices"]["B2"].number_format = "@"

    assert list_values(parse_report("priceList", workbook)) == [{"description": "Tap", "unitPrice": "90.00"}]
