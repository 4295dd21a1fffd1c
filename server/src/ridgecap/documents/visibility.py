from sqlalchemy import Select, exists
from sqlalchemy.orm import aliased

from ridgecap.documents.models import Document, DocumentRevision
from ridgecap.jobs.visibility import select_records_of_visible_jobs
from ridgecap.members.models import Member


def select_visible_documents(actor: Member) -> Select[Document]:
    query = select_records_of_visible_jobs(Document, actor)
    return query.where(Document.shared_with_customer) if actor.is_customer else query


def select_visible_revisions(actor: Member) -> Select[DocumentRevision]:
    """A customer sees only the current revision of each shared document."""
    query = select_records_of_visible_jobs(DocumentRevision, actor)
    if not actor.is_customer:
        return query
    newer = aliased(DocumentRevision)
    return query.where(
        DocumentRevision.document_id.in_(select_visible_documents(actor).with_only_columns(Document.id)),
        ~exists().where(
            newer.document_id == DocumentRevision.document_id, newer.number > DocumentRevision.number
        ),
    )
