import mimetypes
from dataclasses import dataclass

from sqlalchemy import null, select

from ridgecap.files.models import FileKind, StoredFile
from ridgecap.files.references import FILE_REFERENCES
from ridgecap.files.schemas import ImageSize
from ridgecap.files.storage import get_image_key
from ridgecap.jobs.models import Job, JobOwnedRecord
from ridgecap.pdf.formatting import format_job_number
from ridgecap.transactions.context import Context

ROOT_DIRECTORIES = {FileKind.PHOTO: "photos", FileKind.DOCUMENT: "documents"}


@dataclass(frozen=True, slots=True)
class Upload:
    """A photo, signature or document revision."""

    object_key: str
    archive_name: str


async def index_uploads(context: Context) -> dict[str, Upload]:
    """Return each file that a record refers to, by API path. A job's files share a directory."""
    company = context.company
    uploads_by_path: dict[str, Upload] = {}
    for model, condition in FILE_REFERENCES.items():
        job_number_column = (
            select(Job.number).where(Job.id == model.job_id).scalar_subquery()
            if issubclass(model, JobOwnedRecord)
            else null()
        )
        query = (
            select(StoredFile, job_number_column)
            .join_from(StoredFile, model, condition)
            .where(StoredFile.company_id == company.id)
        )
        async for file, job_number in await context.session.stream(query.execution_options(yield_per=1000)):
            directory = format_job_number(job_number) if job_number else model.__tablename__
            upload_date = company.to_business_date(file.created_at)
            extension = mimetypes.guess_extension(file.content_type)
            upload = Upload(
                object_key=get_image_key(company.id, file.storage_id, ImageSize.FULL),
                archive_name=f"{ROOT_DIRECTORIES[file.kind]}/{directory}/{upload_date}-{file.id}{extension}",
            )
            uploads_by_path.setdefault(file.path, upload)
    return uploads_by_path
