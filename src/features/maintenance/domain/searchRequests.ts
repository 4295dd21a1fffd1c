import type { Job, MaintenanceRequest, Member } from '../../../shared/domain/records';
import { createSearchMatcher, normalizeForSearch } from '../../../shared/domain/text';

type RequestSearch = (query: string) => readonly MaintenanceRequest[];

/** The returned function normalizes each request's text once, on the first search. */
export function createRequestSearch(
  requests: readonly MaintenanceRequest[],
  jobs: readonly Job[],
  members: readonly Member[],
): RequestSearch {
  let searchIndex: { request: MaintenanceRequest; text: string }[] | undefined;

  function buildSearchIndex(): NonNullable<typeof searchIndex> {
    const memberNames = new Map(members.map(member => [member.id, member.name]));
    const jobTexts = new Map(
      jobs.map(job => [
        job.id,
        [job.address, memberNames.get(job.customerMemberId), memberNames.get(job.jointOwnerId ?? '')].join(
          ' ',
        ),
      ]),
    );
    return requests.map(request => ({
      request,
      text: normalizeForSearch(
        [request.title, request.description, request.area, jobTexts.get(request.jobId)].join(' '),
      ),
    }));
  }

  return query => {
    if (!query.trim()) {
      return requests;
    }
    searchIndex ??= buildSearchIndex();
    const matchesQuery = createSearchMatcher(query);
    return searchIndex.filter(({ text }) => matchesQuery(text)).map(({ request }) => request);
  };
}
