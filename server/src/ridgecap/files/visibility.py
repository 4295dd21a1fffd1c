from sqlalchemy import Select, or_, select

from ridgecap.files.models import StoredFile
from ridgecap.files.references import FILE_REFERENCES
from ridgecap.members.models import Member
from ridgecap.sync.visibility import VISIBILITY_QUERIES


def select_visible_files(actor: Member) -> Select[StoredFile]:
    """A file is visible to its uploader, and to whoever can read a record that refers to it."""
    visible_references = (
        VISIBILITY_QUERIES[model.record_type](actor).where(condition).exists()
        for model, condition in FILE_REFERENCES.items()
    )
    return select(StoredFile).where(
        StoredFile.company_id == actor.company_id,
        or_(StoredFile.uploader_id == actor.id, *visible_references),
    )
