import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import {
  type MutationContext,
  type MutationDefinition,
  type Patch,
  type RecordEditor,
  type RecordReader,
  toPatchBody,
} from '../../../shared/sync';
import type { DocumentFields, ImportedFile } from '../domain/documentSchema';

export interface UploadPayload {
  documentId: string;
  jobId: string;
  /** A revision keeps them too: if its document is deleted meanwhile, a retry adds it as a new one. */
  fields: DocumentFields;
  file: ImportedFile;
}

function getFilePath(file: ImportedFile): string {
  return `/files/${file.id}`;
}

function getTitle(records: RecordReader, documentId: string): string {
  return records.getRecord('document', documentId)?.title ?? '';
}

/** The number is provisional: the server numbers revisions as they arrive. */
function insertRevision(
  records: RecordEditor,
  { documentId, jobId, file }: UploadPayload,
  { companyId, memberId, createdAt }: MutationContext,
): void {
  const numbers = records
    .listRecordsBy('documentRevision', 'documentId', documentId)
    .map(({ number }) => number);
  records.insertRecord('documentRevision', {
    id: file.id,
    companyId,
    jobId,
    documentId,
    number: Math.max(0, ...numbers) + 1,
    filePath: getFilePath(file),
    contentType: file.contentType,
    sizeBytes: file.sizeBytes,
    addedBy: memberId,
    createdAt,
  });
}

export const createDocument: MutationDefinition<UploadPayload> = {
  type: 'document.create',
  isCreate: true,
  getTargetId: ({ documentId }) => documentId,
  getDocumentUpload: ({ file }) => ({ fileId: file.id, name: file.name }),
  buildRequest: ({ documentId, jobId, fields, file }, { createdAt }) =>
    buildRequest('post', '/documents', {
      body: { id: documentId, jobId, ...fields, filePath: getFilePath(file), occurredAt: createdAt },
    }),
  applyLocally(records, payload, context) {
    const { documentId, jobId, fields } = payload;
    const { companyId, createdAt } = context;
    records.insertRecord('document', { ...fields, id: documentId, jobId, companyId, createdAt });
    insertRevision(records, payload, context);
  },
  describeChange: (_records, { fields, file }) => ({
    title: t('documents:changes.create', { title: fields.title }),
    text: file.label,
  }),
  getRetryRoute: ({ jobId }, rejectionId) => ({ name: 'DocumentForm', params: { jobId, rejectionId } }),
};

export const createRevision: MutationDefinition<UploadPayload> = {
  type: 'document.createRevision',
  getTargetId: ({ documentId }) => documentId,
  getDocumentUpload: ({ file }) => ({ fileId: file.id, name: file.name }),
  buildRequest: ({ documentId, file }, { createdAt }) =>
    buildRequest('post', '/document-revisions', {
      body: { documentId, filePath: getFilePath(file), occurredAt: createdAt },
    }),
  applyLocally(records, payload, context) {
    if (records.getRecord('document', payload.documentId)) {
      insertRevision(records, payload, context);
    }
  },
  describeChange: (_records, { fields, file }) => ({
    title: t('documents:changes.createRevision', { title: fields.title }),
    text: file.label,
  }),
  getRetryRoute: ({ jobId, documentId }, rejectionId) => ({
    name: 'DocumentForm',
    params: { jobId, documentId, rejectionId },
  }),
};

export const updateDocument: MutationDefinition<{ id: string; patch: Patch<DocumentFields> }> = {
  type: 'document.update',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/documents/{document_id}', {
      path: { document_id: id },
      body: toPatchBody(patch),
    }),
  applyLocally: (records, { id, patch }) => records.updateRecord('document', id, patch.changes),
  describeChange: (records, { id, patch }) => ({
    title: t('documents:changes.update', { title: getTitle(records, id) }),
    text: patch.changes.title,
  }),
  getRetryRoute: ({ id }, rejectionId) => ({ name: 'EditDocument', params: { documentId: id, rejectionId } }),
};

export const deleteDocument: MutationDefinition<{ id: string }> = {
  type: 'document.delete',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id }) => buildRequest('delete', '/documents/{document_id}', { path: { document_id: id } }),
  applyLocally(records, { id }) {
    for (const revision of records.listRecordsBy('documentRevision', 'documentId', id)) {
      records.deleteRecord('documentRevision', revision.id);
    }
    records.deleteRecord('document', id);
  },
  describeChange: (records, { id }) => ({
    title: t('documents:changes.delete', { title: getTitle(records, id) }),
  }),
};

export const documentMutations = [createDocument, createRevision, updateDocument, deleteDocument];
