import type { JobStatus } from '../../../shared/domain/jobs';
import type { Job, Lead } from '../../../shared/domain/records';
import { createTextSearch } from '../../../shared/domain/text';
import { sortBy } from '../../../shared/lib/collections';
import { getJobStatus } from './jobStatus';
import { formatJobNumber } from './jobText';

/** The list's sections, in order. */
export const JOB_GROUPS = ['underWay', 'notStarted', 'maintenance', 'closed'] as const;

type JobGroup = (typeof JOB_GROUPS)[number];

const GROUPS_BY_STATUS: Record<JobStatus, JobGroup> = {
  pre_construction: 'notStarted',
  construction: 'underWay',
  handover: 'underWay',
  maintenance: 'maintenance',
  closed: 'closed',
};

export function getJobGroup(job: Job, today: string): JobGroup {
  return GROUPS_BY_STATUS[getJobStatus(job, today)];
}

/** Late jobs first, and otherwise newest first. */
export function sortJobs(jobs: readonly Job[], lateJobIds: ReadonlySet<string>): Job[] {
  const newestJobs = sortBy(jobs, job => job.number, 'descending');
  return sortBy(newestJobs, job => (lateJobIds.has(job.id) ? 0 : 1));
}

/** Returns a search by address, customer and job number. */
export function createJobSearch(
  jobs: readonly Job[],
  leads: readonly Lead[],
): (query: string) => readonly Job[] {
  const namesByLeadId = new Map(leads.map(lead => [lead.id, lead.name]));
  const searchText = createTextSearch<Job>(job => [
    job.address,
    namesByLeadId.get(job.leadId),
    formatJobNumber(job.number),
  ]);
  return query => searchText(jobs, query);
}
