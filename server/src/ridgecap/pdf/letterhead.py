"""The inputs of `templates/letterhead.typ`, which every document shares."""

from dataclasses import dataclass

from ridgecap.companies.models import Company
from ridgecap.pdf.formatting import format_phone


@dataclass(frozen=True)
class LabelledValue:
    label: str
    value: str


@dataclass(frozen=True)
class Letterhead:
    company_name: str
    detail_lines: list[str]


def build_letterhead(company: Company, *, name: str, tax_number: str | None) -> Letterhead:
    """`name` and `tax_number` are those at the document's issue. Contact details are always current."""
    tax_number_label = "ABN" if company.country == "AU" else "Tax number"
    lines = [
        f"{tax_number_label} {tax_number}" if tax_number else None,
        company.address,
        format_phone(company.phone, company.country) if company.phone else None,
        company.email,
    ]
    return Letterhead(company_name=name, detail_lines=[line for line in lines if line])
