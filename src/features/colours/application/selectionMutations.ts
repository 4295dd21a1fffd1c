import { t } from 'i18next';
import { buildRequest, type Schemas } from '../../../shared/api';
import type { MutationDefinition, RecordReader } from '../../../shared/sync';

function getCategoryName(records: RecordReader, selectionId: string): string {
  const selection = records.getRecord('selection', selectionId);
  return (selection && records.getRecord('colourCategory', selection.categoryId)?.name) ?? '';
}

export const chooseOption: MutationDefinition<{
  id: string;
  jobId: string;
  optionId: string;
  expectedOptionId: string | null;
}> = {
  type: 'selection.choose',
  // Sharing the submission's target makes a refused choice hold back a submission queued after it,
  // which would otherwise lock the previous option.
  getTargetId: ({ jobId }) => jobId,
  buildRequest: ({ id, optionId, expectedOptionId }) =>
    buildRequest('patch', '/selections/{selection_id}', {
      path: { selection_id: id },
      body: { optionId, expectedValues: { optionId: expectedOptionId } },
    }),
  applyLocally(records, { id, optionId }, { memberId }) {
    records.updateRecord('selection', id, { optionId, chosenBy: memberId });
  },
  describeChange: (records, { id, optionId }) => ({
    title: t('colours:changes.choose', {
      category: getCategoryName(records, id),
      option: records.getRecord('colourOption', optionId)?.name ?? '',
    }),
  }),
};

export const submitSelections: MutationDefinition<Schemas['SelectionSubmit']> = {
  type: 'selection.submit',
  getTargetId: ({ jobId }) => jobId,
  buildRequest: body => buildRequest('post', '/selections/submit', { body }),
  applyLocally(records, { jobId }) {
    for (const { id, status } of records.listRecordsBy('selection', 'jobId', jobId)) {
      if (status === 'open') {
        records.updateRecord('selection', id, { status: 'submitted' });
      }
    }
  },
  describeChange: () => ({ title: t('colours:changes.submit') }),
  getRetryRoute: () => ({ name: 'Tabs', params: { screen: 'Colours' } }),
};

export const unlockSelection: MutationDefinition<{ id: string; reason: string }> = {
  type: 'selection.unlock',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, reason }) =>
    buildRequest('post', '/selections/{selection_id}/unlock', {
      path: { selection_id: id },
      body: { reason },
    }),
  applyLocally(records, { id, reason }) {
    records.updateRecord('selection', id, {
      status: 'open',
      lockedOption: null,
      lockedAt: null,
      submittedBy: null,
      unlockReason: reason,
    });
  },
  describeChange: (records, { id, reason }) => ({
    title: t('colours:unlock.title', { name: getCategoryName(records, id) }),
    text: reason,
  }),
};

export const colourMutations = [chooseOption, submitSelections, unlockSelection];
