import { setChecklistItem } from '../../../src/shared/domain/checklists';
import { addDays } from '../../../src/shared/domain/dates';
import { checkChecklistComplete } from './checklists';
import { defineRoute } from './defineRoute';
import { checkRule } from './errors';
import { checkUploaded } from './files';
import { refreshJobStatuses } from './jobs';

export const handoverRoutes = [
  defineRoute('put', '/handovers/{handover_id}/checklist/{item_id}', (context, { path, body }) => {
    context.checkPermission('manageSite');
    const { id, checklist } = context.getRecord('handover', path.handover_id);
    context.records.updateRecord('handover', id, {
      checklist: setChecklistItem(
        checklist,
        { itemId: path.item_id, isDone: body.done },
        context.mutationContext,
      ),
    });
    return context.getRecord('handover', id);
  }),

  defineRoute('post', '/handover/sign', (context, { body: { jobId, signerName, signaturePath } }) => {
    const { company, now, records, today } = context;
    refreshJobStatuses(context);
    const { status } = context.getRecord('job', jobId);
    const [handover] = records.listRecordsBy('handover', 'jobId', jobId);
    checkRule(handover && status === 'handover', 'job_not_at_handover', `job ${jobId} has status=${status}`);
    checkChecklistComplete(handover.checklist);
    checkUploaded(context, [signaturePath]);
    records.updateRecord('handover', handover.id, { signerName, signaturePath, signedAt: now });
    records.updateRecord('job', jobId, {
      handoverDate: today,
      maintenanceEndsOn: addDays(today, company.maintenancePeriodDays),
    });
    return context.getRecord('handover', handover.id);
  }),
];
