import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import { startStage } from '../../../shared/domain/jobs';
import type { Coordinates } from '../../../shared/ports';
import {
  getJobStreet,
  type MutationDefinition,
  type Patch,
  type RecordReader,
  toPatchBody,
  updateStageLocally,
} from '../../../shared/sync';
import type { EditableNoteFields, NoteFields } from '../domain/noteSchema';

function getNoteStreet(records: RecordReader, noteId: string): string {
  const note = records.getRecord('note', noteId);
  return note ? getJobStreet(records, note.jobId) : '';
}

export const createNote: MutationDefinition<{
  id: string;
  jobId: string;
  fields: NoteFields;
  coordinates: Coordinates | null;
  /** Part of the payload, so that a note retried from "Not sent" keeps its original time. */
  occurredAt: string;
}> = {
  type: 'note.create',
  isCreate: true,
  getTargetId: ({ id }) => id,
  getFilePaths: ({ fields }) => fields.photoPaths,
  buildRequest: ({ id, jobId, fields, coordinates, occurredAt }) =>
    buildRequest('post', '/notes', { body: { id, jobId, ...fields, ...coordinates, occurredAt } }),
  applyLocally(records, { id, jobId, fields, coordinates, occurredAt }, context) {
    records.insertRecord('note', {
      ...fields,
      id,
      jobId,
      companyId: context.companyId,
      authorId: context.memberId,
      lat: coordinates?.lat ?? null,
      lng: coordinates?.lng ?? null,
      createdAt: occurredAt,
    });
    if (fields.stageId) {
      updateStageLocally(records, fields.stageId, { ...context, createdAt: occurredAt }, startStage);
    }
  },
  describeChange: (records, { jobId, fields }) => ({
    title: t('notes:changes.create', { street: getJobStreet(records, jobId) }),
    text: fields.text,
  }),
  getRetryRoute: ({ jobId }, rejectionId) => ({ name: 'NoteForm', params: { jobId, rejectionId } }),
};

export const updateNote: MutationDefinition<{ id: string; patch: Patch<EditableNoteFields> }> = {
  type: 'note.update',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/notes/{note_id}', { path: { note_id: id }, body: toPatchBody(patch) }),
  applyLocally: (records, { id, patch }) => records.updateRecord('note', id, patch.changes),
  describeChange: (records, { id, patch }) => ({
    title: t('notes:changes.update', { street: getNoteStreet(records, id) }),
    text: patch.changes.text,
  }),
  getRetryRoute: ({ id }, rejectionId) => ({ name: 'EditNote', params: { noteId: id, rejectionId } }),
};

export const setNoteSharing: MutationDefinition<{ id: string; isShared: boolean }> = {
  type: 'note.setSharing',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, isShared }) =>
    buildRequest('patch', '/notes/{note_id}', {
      path: { note_id: id },
      body: { sharedWithCustomer: isShared },
    }),
  applyLocally(records, { id, isShared }) {
    records.updateRecord('note', id, { sharedWithCustomer: isShared });
  },
  describeChange: (records, { id, isShared }) => ({
    title: t(isShared ? 'notes:changes.share' : 'notes:changes.unshare', {
      street: getNoteStreet(records, id),
    }),
  }),
};

export const deleteNote: MutationDefinition<{ id: string }> = {
  type: 'note.delete',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id }) => buildRequest('delete', '/notes/{note_id}', { path: { note_id: id } }),
  applyLocally: (records, { id }) => records.deleteRecord('note', id),
  describeChange: (records, { id }) => ({
    title: t('notes:changes.delete', { street: getNoteStreet(records, id) }),
  }),
};

export const noteMutations = [createNote, updateNote, setNoteSharing, deleteNote];
