import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import { joinDetails } from '../../../shared/domain/text';
import {
  getJobStreet,
  type MutationDefinition,
  type Patch,
  replanJobLocally,
  toPatchBody,
} from '../../../shared/sync';
import type { DelayFields } from '../domain/delaySchema';

interface DelayKey {
  id: string;
  jobId: string;
}

function describeFields({ cause, dayCount, note }: Partial<DelayFields>): string {
  return joinDetails(
    cause && t(`delays:causes.${cause}`),
    dayCount !== undefined && t('common:dates.workingDays', { count: dayCount }),
    note,
  );
}

export const createDelay: MutationDefinition<DelayKey & { fields: DelayFields }> = {
  type: 'delay.create',
  isCreate: true,
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, fields }) => buildRequest('post', '/delays', { body: { id, ...fields } }),
  applyLocally(records, { id, jobId, fields }, { companyId, memberId, createdAt }) {
    records.insertRecord('delay', { ...fields, id, jobId, companyId, authorId: memberId, createdAt });
    replanJobLocally(records, jobId);
  },
  describeChange: (records, { jobId, fields }) => ({
    title: t('delays:changes.create', { street: getJobStreet(records, jobId) }),
    text: describeFields(fields),
  }),
  getRetryRoute: ({ jobId }, rejectionId) => ({ name: 'DelayForm', params: { jobId, rejectionId } }),
};

export const updateDelay: MutationDefinition<DelayKey & { patch: Patch<DelayFields> }> = {
  type: 'delay.update',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/delays/{delay_id}', { path: { delay_id: id }, body: toPatchBody(patch) }),
  applyLocally(records, { id, jobId, patch }) {
    records.updateRecord('delay', id, patch.changes);
    replanJobLocally(records, jobId);
  },
  describeChange: (records, { jobId, patch }) => ({
    title: t('delays:changes.update', { street: getJobStreet(records, jobId) }),
    text: describeFields(patch.changes),
  }),
  getRetryRoute: ({ id, jobId }, rejectionId) => ({
    name: 'DelayForm',
    params: { jobId, delayId: id, rejectionId },
  }),
};

export const deleteDelay: MutationDefinition<DelayKey> = {
  type: 'delay.delete',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id }) => buildRequest('delete', '/delays/{delay_id}', { path: { delay_id: id } }),
  applyLocally(records, { id, jobId }) {
    records.deleteRecord('delay', id);
    replanJobLocally(records, jobId);
  },
  describeChange: (records, { jobId }) => ({
    title: t('delays:changes.delete', { street: getJobStreet(records, jobId) }),
  }),
};

export const delayMutations = [createDelay, updateDelay, deleteDelay];
