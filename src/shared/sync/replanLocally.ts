// The local effect of changing a schedule input. Dates are derived again, so a replay never moves them twice.
import { buildJobInput } from '../domain/jobInput';
import { type JobInput, planJob, type StagePlan } from '../domain/planner';
import type { Job } from '../domain/records';
import { WorkingDays } from '../domain/workingDays';
import { sortBy } from '../lib/collections';
import type { RecordEditor, RecordReader } from './RecordTables';

type ReplanOptions = Pick<JobInput, 'isStartChanged'>;

function readWorkingDays(records: RecordReader): WorkingDays {
  return new WorkingDays(records.listRecords('holidayCalendar'), records.listRecords('shutdown'));
}

function storePlan(
  records: RecordEditor,
  job: Job,
  workingDays: WorkingDays,
  options?: ReplanOptions,
): Map<string, StagePlan> {
  const stages = sortBy(records.listRecordsBy('jobStage', 'jobId', job.id), stage => stage.order);
  const delays = records.listRecordsBy('delay', 'jobId', job.id);
  const variations = records.listRecordsBy('variation', 'jobId', job.id);
  const jobPlan = planJob({ ...buildJobInput({ job, stages, delays, variations }), ...options }, workingDays);
  records.updateRecord('job', job.id, {
    originalFinish: jobPlan.originalFinish,
    originalDayCount: jobPlan.originalDayCount,
    dueFinish: jobPlan.dueFinish,
  });

  const plansByStageId = new Map<string, StagePlan>();
  stages.forEach(({ id }, index) => {
    const plan = jobPlan.stages[index];
    if (plan) {
      records.updateRecord('jobStage', id, { plannedStart: plan.start, plannedEnd: plan.end });
      plansByStageId.set(id, plan);
    }
  });
  return plansByStageId;
}

/** Returns the plan of each stage, by id. */
export function replanJobLocally(
  records: RecordEditor,
  jobId: string,
  options?: ReplanOptions,
): Map<string, StagePlan> {
  const job = records.getRecord('job', jobId);
  return job ? storePlan(records, job, readWorkingDays(records), options) : new Map();
}

/** The local effect of changing a shutdown. */
export function replanActiveJobsLocally(records: RecordEditor): void {
  for (const job of records.listRecordsBy('job', 'status', 'pre_construction')) {
    resetOriginalFinishLocally(records, job.id);
  }
  const workingDays = readWorkingDays(records);
  for (const job of records.listRecordsBy('job', 'handoverDate', null)) {
    storePlan(records, job, workingDays);
  }
}

/** Until work starts, a new start date, duration or shutdown is a new original plan. */
export function resetOriginalFinishLocally(records: RecordEditor, jobId: string): void {
  if (records.getRecord('job', jobId)?.status === 'pre_construction') {
    records.updateRecord('job', jobId, { originalFinish: null });
  }
}
