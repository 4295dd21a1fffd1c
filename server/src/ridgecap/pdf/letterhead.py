"""The inputs of `templates/letterhead.typ`, which every document shares."""

from dataclasses import dataclass

from obstore.store import ObjectStore
from stdnum.au import abn

from ridgecap.companies.models import Company
from ridgecap.files.attachments import parse_file_id
from ridgecap.files.models import StoredFile
from ridgecap.files.schemas import ImageSize
from ridgecap.files.storage import get_image_key, read_object
from ridgecap.pdf.formatting import format_phone
from ridgecap.transactions.context import Context


@dataclass(frozen=True)
class LabelledValue:
    label: str
    value: str


@dataclass(frozen=True)
class Letterhead:
    company_name: str
    detail_lines: list[str]
    logo: bytes | None


async def build_letterhead(
    context: Context,
    object_store: ObjectStore,
    *,
    name: str,
    tax_number: str | None,
    licence_number: str | None,
) -> Letterhead:
    """The keyword arguments are those at the document's issue. Contact details and the logo are current."""
    return Letterhead(
        company_name=name,
        detail_lines=list_detail_lines(context.company, tax_number, licence_number),
        logo=await read_logo(context, object_store),
    )


def list_detail_lines(company: Company, tax_number: str | None, licence_number: str | None) -> list[str]:
    lines = [
        describe_tax_number(tax_number, company.country) if tax_number else None,
        f"Builder licence {licence_number}" if licence_number else None,
        company.address,
        format_phone(company.phone, company.country) if company.phone else None,
        company.email,
    ]
    return [line for line in lines if line]


def describe_tax_number(tax_number: str, country: str) -> str:
    if country == "AU" and abn.is_valid(tax_number):
        return f"ABN {abn.format(tax_number)}"
    return f"Tax number {tax_number}"


async def read_logo(context: Context, object_store: ObjectStore) -> bytes | None:
    if context.company.logo_path is None:
        return None
    # At the logo's printed size, a thumbnail has over 300 pixels per inch.
    return await read_image(context, object_store, context.company.logo_path, ImageSize.THUMBNAIL)


async def read_image(context: Context, object_store: ObjectStore, path: str, size: ImageSize) -> bytes | None:
    file = await context.session.get_one(StoredFile, parse_file_id(path))
    return await read_object(object_store, get_image_key(file.company_id, file.storage_id, size))
