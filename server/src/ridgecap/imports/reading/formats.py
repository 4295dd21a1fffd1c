from ridgecap.imports.reading.csv_sheets import list_csv_sheets
from ridgecap.imports.reading.sheet import MAX_FILE_BYTES, FileError, Sheet
from ridgecap.imports.reading.xlsx_sheets import list_xlsx_sheets

ZIP_SIGNATURE = b"PK\x03\x04"
# Legacy XLS files and password-protected XLSX files are both OLE containers.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"


def list_sheets(content: bytes) -> list[Sheet]:
    """Identify the format by its signature, because file names and MIME types are often wrong."""
    if len(content) > MAX_FILE_BYTES:
        raise FileError("import_file_too_large", f"the file has {len(content)} bytes, over {MAX_FILE_BYTES}")
    if content.startswith(OLE_SIGNATURE):
        raise FileError("import_legacy_workbook", "the file is a legacy XLS or an encrypted workbook")
    return list_xlsx_sheets(content) if content.startswith(ZIP_SIGNATURE) else list_csv_sheets(content)
