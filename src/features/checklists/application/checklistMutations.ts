import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import { appendChecklistItem, type ChecklistItemUpdate } from '../../../shared/domain/checklists';
import type { ChecklistItem } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import {
  getJobStreet,
  type MutationDefinition,
  type RecordEditor,
  type RecordReader,
} from '../../../shared/sync';
import type { ChecklistParent } from '../domain/checklistParent';

function getParentStreet(records: RecordReader, { type, id }: ChecklistParent): string {
  const parent = records.getRecord(type, id);
  return parent ? getJobStreet(records, parent.jobId) : '';
}

/** The item's text, and the reason if the update has one. */
export function describeItemUpdate(
  records: RecordReader,
  { type, id }: ChecklistParent,
  { itemId, notApplicableReason }: Omit<ChecklistItemUpdate, 'isDone'>,
): string {
  const item = records.getRecord(type, id)?.checklist.find(otherItem => otherItem.id === itemId);
  return joinDetails(item?.text, notApplicableReason);
}

/** Skips a complete stage and a signed handover, for which the server refuses the change. */
function updateChecklistLocally(
  records: RecordEditor,
  { type, id }: ChecklistParent,
  transform: (checklist: ChecklistItem[]) => ChecklistItem[],
): void {
  const parent = records.getRecord(type, id);
  if (parent && ('state' in parent ? parent.state !== 'complete' : !parent.signedAt)) {
    records.updateRecord(type, id, { checklist: transform(parent.checklist) });
  }
}

// Both mutations target the item, not its parent, so that a refusal does not hold back other items' ticks.

export const addChecklistItem: MutationDefinition<{ parent: ChecklistParent; id: string; text: string }> = {
  type: 'checklist.addItem',
  isCreate: true,
  getTargetId: ({ id }) => id,
  // A refused request to reopen the stage must hold this back.
  getDependencyIds: ({ parent }) => [parent.id],
  buildRequest: ({ parent, id, text }) =>
    parent.type === 'jobStage'
      ? buildRequest('post', '/stages/{stage_id}/checklist', {
          path: { stage_id: parent.id },
          body: { id, text },
        })
      : buildRequest('post', '/handovers/{handover_id}/checklist', {
          path: { handover_id: parent.id },
          body: { id, text },
        }),
  applyLocally(records, { parent, id, text }, { memberId }) {
    updateChecklistLocally(records, parent, checklist =>
      appendChecklistItem(checklist, { id, text, addedBy: memberId }),
    );
  },
  describeChange: (records, { parent, text }) => ({
    title: t('checklists:changes.add', { street: getParentStreet(records, parent) }),
    text,
  }),
};

export const deleteChecklistItem: MutationDefinition<{ parent: ChecklistParent; id: string }> = {
  type: 'checklist.deleteItem',
  getTargetId: ({ id }) => id,
  getDependencyIds: ({ parent }) => [parent.id],
  buildRequest: ({ parent, id }) =>
    parent.type === 'jobStage'
      ? buildRequest('delete', '/stages/{stage_id}/checklist/{item_id}', {
          path: { stage_id: parent.id, item_id: id },
        })
      : buildRequest('delete', '/handovers/{handover_id}/checklist/{item_id}', {
          path: { handover_id: parent.id, item_id: id },
        }),
  applyLocally(records, { parent, id }) {
    updateChecklistLocally(records, parent, checklist => checklist.filter(item => item.id !== id));
  },
  describeChange: (records, { parent, id }) => ({
    title: t('checklists:changes.remove', { street: getParentStreet(records, parent) }),
    text: describeItemUpdate(records, parent, { itemId: id }),
  }),
};

export const checklistMutations = [addChecklistItem, deleteChecklistItem];
