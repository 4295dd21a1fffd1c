import io
import json
from decimal import Decimal

from openpyxl import Workbook

from ridgecap.companies.models import Company
from ridgecap.imports.schemas import ImportOptions
from ridgecap.imports.service import build_report, parse_file


def to_bytes(content):
    if isinstance(content, Workbook):
        stream = io.BytesIO()
        content.save(stream)
        return stream.getvalue()
    return content.encode() if isinstance(content, str) else content


def build_workbook(**rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet.items():
        worksheet = workbook.create_sheet(name)
        for row in rows:
            worksheet.append(row)
    return workbook


def parse_report(kind, content, **options):
    """Parse for an Australian company, without comparing with stored records."""
    company = Company(country="AU", currency="AUD", tax_rate=Decimal(10))
    parsed_file = parse_file(to_bytes(content), ImportOptions(kind=kind, **options), company)
    return build_report(parsed_file).model_dump(mode="json", by_alias=True)


async def post_import(client, kind, content, path="/imports", **options):
    data = {"options": json.dumps({"kind": kind, **options}, default=str)}
    return await client.post(path, data=data, files={"file": to_bytes(content)})


def list_values(report, field=None):
    return [row["values"].get(field) if field else row["values"] for row in report["rows"] if row["values"]]


def list_outcomes(report):
    """Return (row number, outcome, *reasons) for each row below the header."""
    return [
        (row["number"], row["outcome"], *(message["reason"] for message in row["messages"]))
        for row in report["rows"]
        if row["number"] > report["headerRowNumber"]
    ]
