import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import {
  type ChecklistItemUpdate,
  getItemUpdateKind,
  setChecklistItem,
} from '../../../shared/domain/checklists';
import { startStage } from '../../../shared/domain/jobs';
import { isCompleteBefore } from '../../../shared/domain/planner';
import {
  getJobStreet,
  type MutationDefinition,
  type RecordReader,
  updateStageLocally,
} from '../../../shared/sync';
import { describeItemUpdate } from '../../checklists';

export function getStageLabel(records: RecordReader, stageId: string): string {
  const stage = records.getRecord('jobStage', stageId);
  return stage
    ? t('jobs:changes.stageLabel', { name: stage.name, street: getJobStreet(records, stage.jobId) })
    : '';
}

export const setStageChecklistItem: MutationDefinition<{ id: string } & ChecklistItemUpdate> = {
  type: 'stage.setChecklistItem',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, itemId, isDone, notApplicableReason }, { createdAt }) =>
    buildRequest('put', '/stages/{stage_id}/checklist/{item_id}', {
      path: { stage_id: id, item_id: itemId },
      body: { done: isDone, notApplicableReason, occurredAt: createdAt },
    }),
  applyLocally(records, { id, ...update }, context) {
    updateStageLocally(records, id, context, (stage, workDate) => {
      if (stage.state === 'complete') {
        return stage;
      }
      const checklist = setChecklistItem(stage.checklist, update, context);
      return { ...(getItemUpdateKind(update) === 'tick' ? startStage(stage, workDate) : stage), checklist };
    });
  },
  describeChange: (records, { id, ...update }) => ({
    title: t(`jobs:changes.${getItemUpdateKind(update)}`, { stage: getStageLabel(records, id) }),
    text: describeItemUpdate(records, { type: 'jobStage', id }, update),
  }),
};

export const completeStage: MutationDefinition<{ id: string }> = {
  type: 'stage.complete',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id }, { createdAt }) =>
    buildRequest('post', '/stages/{stage_id}/complete', {
      path: { stage_id: id },
      body: { occurredAt: createdAt },
    }),
  applyLocally(records, { id }, context) {
    updateStageLocally(records, id, context, (stage, workDate) => {
      // A colleague may have completed the stage, or unticked an item, since this entry was queued.
      if (stage.state === 'complete' || stage.checklist.some(item => !item.done)) {
        return stage;
      }
      return { ...startStage(stage, workDate), state: 'complete', actualEnd: workDate };
    });
  },
  describeChange: (records, { id }) => ({
    title: t('jobs:changes.complete', { stage: getStageLabel(records, id) }),
  }),
};

export const reopenStage: MutationDefinition<{ id: string; reason: string }> = {
  type: 'stage.reopen',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, reason }) =>
    buildRequest('post', '/stages/{stage_id}/reopen', { path: { stage_id: id }, body: { reason } }),
  applyLocally(records, { id }, context) {
    updateStageLocally(records, id, context, (stage, _workDate, job) => {
      if (stage.state !== 'complete') {
        return stage;
      }
      const isOutsidePlan = isCompleteBefore({ ...stage, isComplete: true }, job.startDate);
      const durationDays = isOutsidePlan ? 0 : stage.durationDays;
      return { ...stage, state: 'in_progress', actualEnd: null, durationDays };
    });
  },
  describeChange: (records, { id, reason }) => ({
    title: t('jobs:changes.reopen', { stage: getStageLabel(records, id) }),
    text: reason,
  }),
};

export const stageMutations = [setStageChecklistItem, completeStage, reopenStage];
