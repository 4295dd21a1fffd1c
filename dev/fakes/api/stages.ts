import { randomUUID } from 'node:crypto';
import { completeStage, setStageChecklistItem } from '../../../src/features/jobs/application/stageMutations';
import { createTemplate } from '../../../src/features/stageTemplates/application/templateMutations';
import { checkChecklistComplete } from './checklists';
import { defineRoute } from './defineRoute';

export const stageRoutes = [
  defineRoute('post', '/stage-templates', (context, { body: { id = randomUUID(), ...values } }) => {
    context.checkPermission('manageCompany');
    context.applyMutation(createTemplate, { id, fields: { checklist: [], ...values } });
    return context.getRecord('stageTemplate', id);
  }),

  defineRoute('put', '/stages/{stage_id}/checklist/{item_id}', (context, { path, body }) => {
    context.checkPermission('manageSite');
    const { stage_id: id, item_id: itemId } = path;
    context.applyMutation(setStageChecklistItem, { id, itemId, isDone: body.done });
    return context.getRecord('jobStage', id);
  }),

  defineRoute('post', '/stages/{stage_id}/complete', (context, { path: { stage_id: id } }) => {
    context.checkPermission('manageSite');
    checkChecklistComplete(context.getRecord('jobStage', id).checklist);
    context.applyMutation(completeStage, { id });
    return context.getRecord('jobStage', id);
  }),
];
