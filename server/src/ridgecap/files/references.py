"""Where records refer to files. Download access, deletion and the company export all depend on it."""

from sqlalchemy import ColumnElement, Text, cast, func
from sqlalchemy.dialects.postgresql import array

from ridgecap.catalogue.models import ColourOption
from ridgecap.common.models import Record
from ridgecap.companies.models import Company
from ridgecap.documents.models import DocumentRevision
from ridgecap.files.models import StoredFile
from ridgecap.handover.models import Defect, Handover
from ridgecap.maintenance.models import MaintenanceRequest
from ridgecap.messages.models import Message
from ridgecap.notes.models import Note
from ridgecap.quotes.models import Quote
from ridgecap.selections.models import Selection
from ridgecap.variations.models import Variation

FILE_PATH = "/files/" + cast(StoredFile.id, Text)

# The join condition between each model and StoredFile. A file that matches none is deleted.
FILE_REFERENCES: dict[type[Record], ColumnElement[bool]] = {
    Company: Company.logo_path == FILE_PATH,
    Quote: Quote.paper_photo_path == FILE_PATH,
    Note: Note.photo_paths.contains(array([FILE_PATH])),
    DocumentRevision: DocumentRevision.file_path == FILE_PATH,
    Defect: Defect.photo_paths.contains(array([FILE_PATH])),
    MaintenanceRequest: MaintenanceRequest.photo_paths.contains(array([FILE_PATH])),
    Message: Message.photo_paths.contains(array([FILE_PATH])),
    Handover: Handover.signature_path == FILE_PATH,
    Variation: Variation.signature_path == FILE_PATH,
    ColourOption: ColourOption.image_path == FILE_PATH,
    Selection: func.jsonb_extract_path_text(Selection.locked_option, "image_path") == FILE_PATH,
}
