import { randomUUID } from 'node:crypto';
import { createRequest } from '../../../src/features/maintenance/application/maintenanceMutations';
import { hasMaintenanceEnded } from '../../../src/shared/domain/jobs';
import { defineRoute } from './defineRoute';
import { checkRule } from './errors';
import { checkUploaded } from './files';

export const maintenanceRoutes = [
  defineRoute(
    'post',
    '/maintenance-requests',
    (context, { body: { id = randomUUID(), jobId, ...values } }) => {
      const { maintenanceEndsOn } = context.getRecord('job', jobId);
      checkRule(maintenanceEndsOn, 'maintenance_not_started', `job ${jobId} has maintenanceEndsOn=null`);
      checkRule(
        !hasMaintenanceEnded(maintenanceEndsOn, context.today),
        'maintenance_ended',
        `Maintenance period has ended: maintenanceEndsOn=${maintenanceEndsOn}`,
      );
      const fields = { description: '', area: '', photoPaths: [], priority: 'normal' as const, ...values };
      checkUploaded(context, fields.photoPaths);
      context.applyMutation(createRequest, { id, jobId, fields });
      return context.getRecord('maintenanceRequest', id);
    },
  ),
];
