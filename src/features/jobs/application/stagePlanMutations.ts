import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import {
  type MutationDefinition,
  type Patch,
  type RecordEditor,
  replanJobLocally,
  resetOriginalFinishLocally,
  toPatchBody,
} from '../../../shared/sync';
import type { PlannedDates } from '../domain/stageSchemas';
import { describePlannedDates } from '../domain/stageText';
import { getStageLabel } from './stageMutations';

/** Differs from `stageId`, so that a conflict on the dates does not move queued ticks to "Not sent". */
export function getPlannedDatesTargetId(stageId: string): string {
  return `${stageId}/plannedDates`;
}

/** Records the pin with the slippage that it already includes, so that only later slippage moves it. */
function pinDatesLocally(records: RecordEditor, stageId: string, dates: Partial<PlannedDates>): void {
  const stage = records.getRecord('jobStage', stageId);
  const plan = stage && replanJobLocally(records, stage.jobId).get(stageId);
  if (!plan) {
    return;
  }
  const { plannedStart = stage.pinnedStart && plan.start, plannedEnd = stage.pinnedEnd && plan.end } = dates;
  records.updateRecord('jobStage', stageId, {
    pinnedStart: plannedStart,
    pinnedEnd: plannedEnd,
    pinnedPreviousEnd: plan.previousEnd,
    pinnedDelayDays: plan.delayDays,
  });
  replanJobLocally(records, stage.jobId);
}

/** A date pins the stage, and null unpins it. */
export const updatePlannedDates: MutationDefinition<{ id: string; patch: Patch<PlannedDates> }> = {
  type: 'stage.updatePlannedDates',
  getTargetId: ({ id }) => getPlannedDatesTargetId(id),
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/stages/{stage_id}', { path: { stage_id: id }, body: toPatchBody(patch) }),
  applyLocally: (records, { id, patch }) => pinDatesLocally(records, id, patch.changes),
  describeChange: (records, { id, patch }) => ({
    title: t('jobs:changes.plannedDates', { stage: getStageLabel(records, id) }),
    text: describePlannedDates(patch.changes),
  }),
  getRetryRoute: ({ id }, rejectionId) => ({ name: 'StageDetail', params: { stageId: id, rejectionId } }),
};

export const updateStageDuration: MutationDefinition<{
  id: string;
  durationDays: number;
  expectedDurationDays: number;
}> = {
  type: 'stage.updateDuration',
  getTargetId: ({ id }) => getPlannedDatesTargetId(id),
  buildRequest: ({ id, durationDays, expectedDurationDays }) =>
    buildRequest('patch', '/stages/{stage_id}', {
      path: { stage_id: id },
      body: { durationDays, expectedValues: { durationDays: expectedDurationDays } },
    }),
  applyLocally(records, { id, durationDays }) {
    const stage = records.getRecord('jobStage', id);
    if (!stage) {
      return;
    }
    if (stage.durationDays !== durationDays) {
      resetOriginalFinishLocally(records, stage.jobId);
    }
    records.updateRecord('jobStage', id, { durationDays, pinnedEnd: null });
    replanJobLocally(records, stage.jobId);
  },
  describeChange: (records, { id, durationDays }) => ({
    title: t('jobs:changes.plannedDates', { stage: getStageLabel(records, id) }),
    text: t('common:dates.workingDays', { count: durationDays }),
  }),
  getRetryRoute: ({ id }, rejectionId) => ({ name: 'StageDetail', params: { stageId: id, rejectionId } }),
};

export const stagePlanMutations = [updatePlannedDates, updateStageDuration];
