import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import {
  type ChecklistItemUpdate,
  getItemUpdateKind,
  setChecklistItem,
} from '../../../shared/domain/checklists';
import { joinDetails } from '../../../shared/domain/text';
import { type MutationDefinition, type Patch, type RecordReader, toPatchBody } from '../../../shared/sync';
import { describeItemUpdate } from '../../checklists';
import type { DefectFormValues } from '../domain/handoverSchemas';

function describeDefect(
  records: RecordReader,
  defectId: string,
  changes?: Partial<DefectFormValues>,
): string {
  const { description, area } = { ...records.getRecord('defect', defectId), ...changes };
  return joinDetails(description, area);
}

export const setHandoverItem: MutationDefinition<{ handoverId: string } & ChecklistItemUpdate> = {
  type: 'handover.setChecklistItem',
  getTargetId: ({ handoverId }) => handoverId,
  buildRequest: ({ handoverId, itemId, isDone, notApplicableReason }, { createdAt }) =>
    buildRequest('put', '/handovers/{handover_id}/checklist/{item_id}', {
      path: { handover_id: handoverId, item_id: itemId },
      body: { done: isDone, notApplicableReason, occurredAt: createdAt },
    }),
  applyLocally(records, { handoverId, ...update }, context) {
    const handover = records.getRecord('handover', handoverId);
    if (handover && !handover.signedAt) {
      const checklist = setChecklistItem(handover.checklist, update, context);
      records.updateRecord('handover', handoverId, { checklist });
    }
  },
  describeChange: (records, { handoverId, ...update }) => ({
    title: t(`handover:changes.${getItemUpdateKind(update)}`),
    text: describeItemUpdate(records, { type: 'handover', id: handoverId }, update),
  }),
};

export const createDefect: MutationDefinition<{ id: string; jobId: string; fields: DefectFormValues }> = {
  type: 'defect.create',
  isCreate: true,
  getTargetId: ({ id }) => id,
  getFilePaths: ({ fields }) => fields.photoPaths,
  buildRequest: ({ id, jobId, fields }) =>
    buildRequest('post', '/defects', { body: { id, jobId, ...fields } }),
  applyLocally(records, { id, jobId, fields }, { companyId, createdAt }) {
    records.insertRecord('defect', {
      ...fields,
      id,
      companyId,
      jobId,
      fixed: false,
      requestId: null,
      createdAt,
    });
  },
  describeChange: (records, { id, fields }) => ({
    title: t('handover:changes.createDefect'),
    text: describeDefect(records, id, fields),
  }),
  getRetryRoute: ({ jobId }, rejectionId) => ({ name: 'DefectForm', params: { jobId, rejectionId } }),
};

export const updateDefect: MutationDefinition<{ id: string; jobId: string; patch: Patch<DefectFormValues> }> =
  {
    type: 'defect.update',
    getTargetId: ({ id }) => id,
    getFilePaths: ({ patch }) =>
      patch.changes.photoPaths?.filter(path => !patch.expectedValues.photoPaths?.includes(path)) ?? [],
    buildRequest: ({ id, patch }) =>
      buildRequest('patch', '/defects/{defect_id}', { path: { defect_id: id }, body: toPatchBody(patch) }),
    applyLocally(records, { id, patch }) {
      records.updateRecord('defect', id, patch.changes);
    },
    describeChange: (records, { id, patch }) => ({
      title: t('handover:changes.updateDefect'),
      text: describeDefect(records, id, patch.changes),
    }),
    getRetryRoute: ({ id, jobId }, rejectionId) => ({
      name: 'DefectForm',
      params: { jobId, defectId: id, rejectionId },
    }),
  };

export const setDefectFixed: MutationDefinition<{ id: string; isFixed: boolean }> = {
  type: 'defect.setFixed',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, isFixed }) =>
    buildRequest('patch', '/defects/{defect_id}', { path: { defect_id: id }, body: { fixed: isFixed } }),
  applyLocally(records, { id, isFixed }) {
    records.updateRecord('defect', id, { fixed: isFixed });
  },
  describeChange: (records, { id, isFixed }) => ({
    title: t(isFixed ? 'handover:changes.fixDefect' : 'handover:changes.reopenDefect'),
    text: describeDefect(records, id),
  }),
};

export const deleteDefect: MutationDefinition<{ id: string }> = {
  type: 'defect.delete',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id }) => buildRequest('delete', '/defects/{defect_id}', { path: { defect_id: id } }),
  applyLocally(records, { id }) {
    records.deleteRecord('defect', id);
  },
  describeChange: (records, { id }) => ({
    title: t('handover:changes.deleteDefect'),
    text: describeDefect(records, id),
  }),
};

export const handoverMutations = [setHandoverItem, createDefect, updateDefect, setDefectFixed, deleteDefect];
