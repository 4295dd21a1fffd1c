from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from ridgecap.common.schemas import RequestModel, ResponseModel
from ridgecap.imports.reading.sheet import MAX_COLUMN_COUNT


class ImportKind(StrEnum):
    LEADS = "leads"
    PRICE_LIST = "priceList"
    QUOTE_LINES = "quoteLines"
    COLOUR_OPTIONS = "colourOptions"


class ImportField(StrEnum):
    NAME = "name"
    FIRST_NAME = "firstName"
    LAST_NAME = "lastName"
    PHONE = "phone"
    EMAIL = "email"
    SITE_ADDRESS = "siteAddress"
    SOURCE = "source"
    STATUS = "status"
    ASSIGNEE = "assignee"
    FOLLOW_UP_ON = "followUpOn"
    NOTES = "notes"
    CODE = "code"
    DESCRIPTION = "description"
    QTY = "qty"
    UNIT = "unit"
    UNIT_PRICE = "unitPrice"
    LINE_TOTAL = "lineTotal"
    SECTION = "section"
    KIND = "kind"
    CATEGORY = "category"
    HEX = "hex"
    UPGRADE_PRICE = "upgradePrice"


class RowOutcome(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    EXISTING = "existing"
    SKIPPED = "skipped"
    FAILED = "failed"


class RowReason(StrEnum):
    # Why a row is skipped.
    TITLE = "title"
    HEADER = "header"
    HEADING = "heading"
    TOTAL = "total"
    TAX = "tax"
    NO_MAPPED_CELLS = "no_mapped_cells"
    # Why a row fails.
    EXTRA_CELLS = "extra_cells"
    UNBALANCED_QUOTES = "unbalanced_quotes"
    FORMULA_ERROR = "formula_error"
    FORMULA_NOT_CALCULATED = "formula_not_calculated"
    REQUIRED = "required"
    TOO_LONG = "too_long"
    CONTACT_REQUIRED = "contact_required"
    INVALID_PHONE = "invalid_phone"
    SCIENTIFIC_NOTATION = "scientific_notation"
    INVALID_EMAIL = "invalid_email"
    INVALID_NUMBER = "invalid_number"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    NUMBER_TOO_LARGE = "number_too_large"
    NEGATIVE_NUMBER = "negative_number"
    OTHER_CURRENCY = "other_currency"
    LINE_TOTAL_MISMATCH = "line_total_mismatch"
    INVALID_HEX = "invalid_hex"
    CONFLICTING_ROW = "conflicting_row"
    TOO_MANY_LINES = "too_many_lines"
    TOO_MANY_CATEGORIES = "too_many_categories"
    # What to know about any other row.
    REPEATED_ROW = "repeated_row"
    PREVIOUS_VALUE = "previous_value"
    SHARED_CONTACT = "shared_contact"
    KEPT_IN_NOTES = "kept_in_notes"
    STATUS_NEEDS_QUOTE = "status_needs_quote"
    ASSUMED_FORMAT = "assumed_format"
    DATE_CELL = "date_cell"
    ROUNDED = "rounded"
    ASSUMED_QTY = "assumed_qty"
    NEGATIVE_AS_CREDIT = "negative_as_credit"
    UNKNOWN_KIND = "unknown_kind"
    POSSIBLE_TOTAL = "possible_total"
    MISSING_SWATCH = "missing_swatch"


class ImportOptions(RequestModel):
    """How to read the file. The server guesses each option that is null, and reports its guess."""

    kind: ImportKind
    quote_id: UUID | None = Field(default=None, description="Required if `kind` is quoteLines.")
    sheet_index: int | None = Field(default=None, ge=0, description="An index into `sheetNames`.")
    header_row_number: int | None = Field(default=None, ge=0, description="0 if there is no header row.")
    mapping: list[ImportField | None] | None = Field(
        default=None, max_length=MAX_COLUMN_COUNT, description="The field of each column, by column index."
    )
    should_add_tax: bool | None = Field(default=None, description="Whether the file's prices exclude tax.")


class RowMessage(ResponseModel):
    reason: RowReason
    field: ImportField | None
    value: str


class ImportRowReport(ResponseModel):
    number: int = Field(description="The row number that a spreadsheet program shows.")
    outcome: RowOutcome
    text: str = Field(description="The start of the row as it is in the file.")
    values: dict[ImportField, str] = Field(description="The values as they were read.")
    messages: list[RowMessage]


class ImportColumn(ResponseModel):
    header: str
    sample: str
    field: ImportField | None


class ImportFieldInfo(ResponseModel):
    name: ImportField
    is_repeatable: bool = Field(description="Whether several columns can be mapped to the field.")


class FileTotal(ResponseModel):
    row_number: int
    amount: Decimal


class ImportTotals(ResponseModel):
    amount: Decimal = Field(description="The sum of the created, updated and existing lines, less credits.")
    mismatched_file_total: FileTotal | None = Field(
        description="The file's last total row, if the file's totals disagree with `amount`."
    )


class ImportReport(ResponseModel):
    sheet_names: list[str] = Field(description="The visible sheets of a workbook. Empty for a CSV file.")
    sheet_index: int | None
    header_row_number: int
    should_add_tax: bool
    fields: list[ImportFieldInfo]
    columns: list[ImportColumn]
    missing_fields: list[ImportField] = Field(description="Required fields to which no column is mapped.")
    ambiguous_price_column_index: int | None = Field(
        description="A column that can hold either unit prices or line totals."
    )
    uncertain_words: list[str] = Field(description="Samples of the non-ASCII text of a non-Unicode file.")
    totals: ImportTotals | None = Field(description="Null unless `kind` is quoteLines.")
    rows: list[ImportRowReport] = Field(description="Every row of the sheet that is not blank.")
