import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import {
  getJobStreet,
  type MutationDefinition,
  type Patch,
  replanJobLocally,
  resetOriginalFinishLocally,
  toPatchBody,
} from '../../../shared/sync';
import type { JobFields } from '../domain/jobSchema';
import { stageMutations } from './stageMutations';
import { stagePlanMutations } from './stagePlanMutations';

export const updateJob: MutationDefinition<{ id: string; patch: Patch<JobFields> }> = {
  type: 'job.update',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/jobs/{job_id}', { path: { job_id: id }, body: toPatchBody(patch) }),
  applyLocally(records, { id, patch }) {
    const previousStartDate = records.getRecord('job', id)?.startDate;
    records.updateRecord('job', id, patch.changes);
    const job = records.getRecord('job', id);
    if (job && job.startDate !== previousStartDate) {
      resetOriginalFinishLocally(records, id);
      replanJobLocally(records, id, { isStartChanged: true });
    }
  },
  describeChange: (records, { id, patch }) => ({
    title: t('jobs:changes.update', { street: getJobStreet(records, id) }),
    text: patch.changes.address,
  }),
  getRetryRoute: ({ id }, rejectionId) => ({ name: 'EditJob', params: { jobId: id, rejectionId } }),
};

export const jobMutations = [updateJob, ...stageMutations, ...stagePlanMutations];
