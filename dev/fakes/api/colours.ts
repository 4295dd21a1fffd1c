import { randomUUID } from 'node:crypto';
import { createCategory } from '../../../src/features/catalogue/application/categoryMutations';
import { createOption } from '../../../src/features/catalogue/application/optionMutations';
import {
  calculateUpgradeTotal,
  getChoice,
  isChoiceMissing,
} from '../../../src/features/colours/domain/selectionRules';
import { defineRoute } from './defineRoute';
import { checkRule } from './errors';

export const colourRoutes = [
  defineRoute('post', '/colour-categories', (context, { body: { id = randomUUID(), ...values } }) => {
    context.checkPermission('manageCompany');
    context.applyMutation(createCategory, { id, fields: { housePart: null, ...values } });
    return context.getRecord('colourCategory', id);
  }),

  defineRoute('post', '/colour-options', (context, { body }) => {
    context.checkPermission('manageCompany');
    const { id = randomUUID(), categoryId, ...values } = body;
    const fields = { hex: null, imagePath: null, upgradePrice: '0.00', active: true, ...values };
    context.applyMutation(createOption, { id, categoryId, fields });
    return context.getRecord('colourOption', id);
  }),

  defineRoute(
    'patch',
    '/selections/{selection_id}',
    (context, { path, body: { expectedValues, ...changes } }) => {
      const { id, status } = context.getRecord('selection', path.selection_id);
      checkRule(status === 'open', 'selection_locked', `selection ${id} has status=${status}`);
      context.records.updateRecord('selection', id, changes);
      return context.getRecord('selection', id);
    },
  ),

  defineRoute('post', '/selections/submit', ({ now, records }, { body: { jobId, expectedTotal } }) => {
    const selections = records.listRecordsBy('selection', 'jobId', jobId);
    const options = records.listRecords('colourOption');
    const isComplete = !selections.some(selection => isChoiceMissing(selection, options));
    checkRule(isComplete, 'selections_incomplete', `a selection of job ${jobId} has optionId=null`);
    const upgradeTotal = calculateUpgradeTotal(selections, options);
    checkRule(
      upgradeTotal === expectedTotal,
      'upgrade_total_changed',
      `job ${jobId} has upgradeTotal=${upgradeTotal}`,
    );
    for (const selection of selections) {
      const lockedOption = getChoice(selection, options);
      records.updateRecord('selection', selection.id, { status: 'locked', lockedOption, lockedAt: now });
    }
    return { selections: [...records.listRecordsBy('selection', 'jobId', jobId)], upgradeTotal };
  }),
];
