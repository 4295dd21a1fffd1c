from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from ridgecap.common.errors import NotFoundError, RuleError
from ridgecap.files.models import FileKind, StoredFile
from ridgecap.transactions.context import WriteContext


def parse_file_id(path: str) -> UUID:
    return UUID(path.removeprefix("/files/"))


async def get_own_uploads(
    context: WriteContext, paths: Collection[str], *, kind: FileKind = FileKind.PHOTO
) -> list[StoredFile]:
    """Raise NotFoundError unless the actor uploaded every path. Call it before attaching them to a record."""
    if not paths:
        return []
    file_ids = [parse_file_id(path) for path in paths]
    query = select(StoredFile).where(
        StoredFile.id.in_(file_ids), StoredFile.uploader_id == context.actor.id, StoredFile.kind == kind
    )
    files = list(await context.session.scalars(query))
    missing_paths = set(paths) - {file.path for file in files}
    if missing_paths:
        raise NotFoundError(f"the caller has not uploaded {', '.join(sorted(missing_paths))} as a {kind}")
    for file in files:
        file.unreferenced_since = None
    return files


async def check_signature(context: WriteContext, signature_path: str) -> None:
    [signature] = await get_own_uploads(context, [signature_path])
    if signature.is_blank:
        message = f"signaturePath={signature_path} is a blank image"
        raise RuleError("signature_blank", message, field="signaturePath")
