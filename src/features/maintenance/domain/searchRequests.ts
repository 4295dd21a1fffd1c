import type { Job, MaintenanceRequest, Member } from '../../../shared/domain/records';
import { createTextSearch } from '../../../shared/domain/text';

/** Returns a search by the request's text, the job's address and its owners' names. */
export function createRequestSearch(
  requests: readonly MaintenanceRequest[],
  jobs: readonly Job[],
  members: readonly Member[],
): (query: string) => readonly MaintenanceRequest[] {
  const jobsById = new Map(jobs.map(job => [job.id, job]));
  const namesByMemberId = new Map(members.map(member => [member.id, member.name]));
  const searchText = createTextSearch<MaintenanceRequest>(({ title, description, area, jobId }) => {
    const job = jobsById.get(jobId);
    const ownerNames = [job?.customerMemberId, job?.jointOwnerId].map(id => id && namesByMemberId.get(id));
    return [title, description, area, job?.address, ...ownerNames];
  });
  return query => searchText(requests, query);
}
