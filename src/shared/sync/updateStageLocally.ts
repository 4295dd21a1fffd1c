import { toBusinessDate } from '../domain/dates';
import { deriveJobStatus } from '../domain/jobs';
import type { Job, JobStage } from '../domain/records';
import type { MutationContext } from './MutationDefinition';
import type { RecordEditor } from './RecordTables';
import { replanJobLocally } from './replanLocally';

/**
 * The local effect of work on a stage: replaces it with the result of `transition`, then derives its
 * job's status and dates. `workDate` is the date of the action in the company's time zone.
 */
export function updateStageLocally(
  records: RecordEditor,
  stageId: string,
  { companyId, createdAt }: MutationContext,
  transition: (stage: JobStage, workDate: string, job: Job) => JobStage,
): void {
  const company = records.getRecord('company', companyId);
  const stage = records.getRecord('jobStage', stageId);
  const job = stage && records.getRecord('job', stage.jobId);
  if (!company || !job) {
    return;
  }
  const workDate = toBusinessDate(createdAt, company.timezone);
  const newStage = transition(stage, workDate, job);
  records.updateRecord('jobStage', stageId, newStage);
  if (newStage.actualStart !== stage.actualStart || newStage.actualEnd !== stage.actualEnd) {
    replanJobLocally(records, job.id);
  }
  const stageStates = records.listRecordsBy('jobStage', 'jobId', job.id).map(({ state }) => state);
  records.updateRecord('job', job.id, {
    status: deriveJobStatus(stageStates, job.maintenanceEndsOn, workDate),
  });
}
