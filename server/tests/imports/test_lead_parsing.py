from datetime import date

import pytest

from tests.support.spreadsheets import build_workbook, list_outcomes, list_values, parse_report


def parse_column(header, *values):
    lines = [f'Mei Lin,mei@example.com,"{value}"' for value in values]
    return parse_report("leads", "\n".join([f"Name,Email,{header}", *lines]))


@pytest.mark.parametrize(
    "text",
    [
        "0412 345 678",
        "+61 (0)412 345 678",
        "412345678",
        "61412345678",
        "412345678.0",
        "'+61412345678",
        '=""0412345678""',
    ],
)
def test_phone_is_read(text):
    assert list_values(parse_column("Phone", text), "phone") == ["+61412345678"]


def test_phone_in_scientific_notation_fails():
    assert list_outcomes(parse_column("Phone", "6.14123E+10")) == [(2, "failed", "scientific_notation")]


@pytest.mark.parametrize(
    "text", ["Mei.Lin@Example.COM", "mailto:mei.lin@example.com", "Mei <mei.lin@example.com>"]
)
def test_email_is_read(text):
    report = parse_report("leads", f"Name,Email\nMei Lin,{text}")

    assert list_values(report, "email") == ["mei.lin@example.com"]


@pytest.mark.parametrize("text", ["mei@example", "mei@exa_mple.com", "mei..lin@example.com"])
def test_invalid_email_fails(text):
    report = parse_report("leads", f"Name,Email\nMei Lin,{text}")

    assert list_outcomes(report) == [(2, "failed", "invalid_email")]


def test_typed_cells_are_read():
    workbook = build_workbook(
        Leads=[["Name", "Phone", "Follow up"], ["Mei Lin", 412345678, date(2027, 3, 4)]]
    )

    [values] = list_values(parse_report("leads", workbook))

    assert (values["phone"], values["followUpOn"]) == ("+61412345678", "2027-03-04")


@pytest.mark.parametrize(
    ("header", "cells"),
    [("Last name,First name", "Lin,Mei"), ("Name,Surname", "Mei,Lin"), ("Full name,Surname", "Mei Lin,Lin")],
)
def test_name_columns_are_joined(header, cells):
    assert list_values(parse_report("leads", f"{header},Phone\n{cells},0412345678"), "name") == ["Mei Lin"]


def test_address_columns_are_joined():
    report = parse_report("leads", "Name,Phone,Street,Suburb\nMei Lin,0412345678,9 Myrtle Lane,Tarneit")

    assert list_values(report, "siteAddress") == ["9 Myrtle Lane, Tarneit"]


@pytest.mark.parametrize(
    ("cells", "expected_reason"),
    [(",0412345678,", "required"), ("Mei Lin,N/A,-", "contact_required"), ("Mei Lin,,mei@", "invalid_email")],
)
def test_incomplete_lead_fails(cells, expected_reason):
    assert list_outcomes(parse_report("leads", f"Name,Phone,Email\n{cells}")) == [
        (2, "failed", expected_reason)
    ]


@pytest.mark.parametrize(
    "text",
    [
        "2027-08-21",
        "21/08/2027",
        "46620",
        "8/21/27",
        "21-Aug-27",
        "Sat 21st August 2027",
        "August 21, 2027",
        "2027-08-21T09:30",
    ],
)
def test_date_is_read(text):
    assert list_values(parse_column("Follow up", text), "followUpOn") == ["2027-08-21"]


def test_ambiguous_date_follows_the_other_dates():
    report = parse_column("Follow up", "01/02/2027", "03/25/2027")

    assert list_values(report, "followUpOn") == ["2027-01-02", "2027-03-25"]


def test_ambiguous_date_alone_follows_the_country_and_is_flagged():
    report = parse_column("Follow up", "01/02/2027")

    assert list_values(report, "followUpOn") == ["2027-02-01"]
    assert list_outcomes(report) == [(2, "created", "assumed_format")]


def test_won_lead_imports_as_contacted():
    report = parse_column("Status", "Closed won")

    assert list_values(report, "status") == ["contacted"]
    assert list_outcomes(report) == [(2, "created", "status_needs_quote")]
