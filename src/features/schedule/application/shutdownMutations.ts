import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import { formatDateRange } from '../../../shared/i18n/formatDates';
import {
  type MutationDefinition,
  type Patch,
  type RecordReader,
  replanActiveJobsLocally,
  toPatchBody,
} from '../../../shared/sync';
import type { ShutdownFields } from '../domain/shutdownSchema';

function getShutdownName(records: RecordReader, shutdownId: string): string {
  return records.getRecord('shutdown', shutdownId)?.name ?? '';
}

export const createShutdown: MutationDefinition<{ id: string; fields: ShutdownFields }> = {
  type: 'shutdown.create',
  isCreate: true,
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, fields }) => buildRequest('post', '/shutdowns', { body: { id, ...fields } }),
  applyLocally(records, { id, fields }, { companyId }) {
    records.insertRecord('shutdown', { ...fields, id, companyId });
    replanActiveJobsLocally(records);
  },
  describeChange: (_records, { fields }) => ({
    title: t('schedule:changes.create', { name: fields.name }),
    text: formatDateRange(fields.startDate, fields.endDate),
  }),
  getRetryRoute: (_payload, rejectionId) => ({ name: 'ShutdownForm', params: { rejectionId } }),
};

export const updateShutdown: MutationDefinition<{ id: string; patch: Patch<ShutdownFields> }> = {
  type: 'shutdown.update',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/shutdowns/{shutdown_id}', {
      path: { shutdown_id: id },
      body: toPatchBody(patch),
    }),
  applyLocally(records, { id, patch }) {
    records.updateRecord('shutdown', id, patch.changes);
    if (patch.changes.startDate || patch.changes.endDate) {
      replanActiveJobsLocally(records);
    }
  },
  describeChange: (records, { id, patch }) => ({
    title: t('schedule:changes.update', { name: getShutdownName(records, id) }),
    text: patch.changes.name,
  }),
  getRetryRoute: ({ id }, rejectionId) => ({ name: 'ShutdownForm', params: { shutdownId: id, rejectionId } }),
};

export const deleteShutdown: MutationDefinition<{ id: string }> = {
  type: 'shutdown.delete',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id }) => buildRequest('delete', '/shutdowns/{shutdown_id}', { path: { shutdown_id: id } }),
  applyLocally(records, { id }) {
    records.deleteRecord('shutdown', id);
    replanActiveJobsLocally(records);
  },
  describeChange: (records, { id }) => ({
    title: t('schedule:changes.delete', { name: getShutdownName(records, id) }),
  }),
};

export const shutdownMutations = [createShutdown, updateShutdown, deleteShutdown];
