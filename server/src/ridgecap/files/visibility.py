from sqlalchemy import Select, Text, cast, func, or_, select
from sqlalchemy.dialects.postgresql import array

from ridgecap.catalogue.models import ColourOption
from ridgecap.catalogue.visibility import select_visible_options
from ridgecap.files.models import StoredFile
from ridgecap.handover.models import Defect, Handover
from ridgecap.handover.visibility import select_visible_defects, select_visible_handovers
from ridgecap.maintenance.models import MaintenanceRequest
from ridgecap.maintenance.visibility import select_visible_requests
from ridgecap.members.models import Member
from ridgecap.notes.models import Note
from ridgecap.notes.visibility import select_visible_notes
from ridgecap.selections.models import Selection
from ridgecap.selections.visibility import select_visible_selections


def select_visible_files(actor: Member) -> Select[StoredFile]:
    """A file is visible to its uploader, and to whoever can read a record that refers to it."""
    path = "/files/" + cast(StoredFile.id, Text)
    locked_image_path = func.jsonb_extract_path_text(Selection.locked_option, "image_path")
    referring_queries = (
        select_visible_notes(actor).where(Note.photo_paths.contains(array([path]))),
        select_visible_defects(actor).where(Defect.photo_paths.contains(array([path]))),
        select_visible_requests(actor).where(MaintenanceRequest.photo_paths.contains(array([path]))),
        select_visible_handovers(actor).where(Handover.signature_path == path),
        select_visible_options(actor).where(ColourOption.image_path == path),
        select_visible_selections(actor).where(locked_image_path == path),
    )
    return select(StoredFile).where(
        StoredFile.company_id == actor.company_id,
        or_(StoredFile.uploader_id == actor.id, *(query.exists() for query in referring_queries)),
    )
