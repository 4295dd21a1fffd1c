// The server leaves the detail of closed jobs and old quotes out of a first sync. These rules keep it
// out afterwards, unless the member has loaded it on demand: then it is kept, and kept up to date.
import type { Job, Quote, RecordSet, RecordType } from '../domain/records';
import type { RecordStore, ReplicaChanges } from './RecordStore';

export const JOB_DETAIL_TYPES = [
  'jobStage',
  'delay',
  'note',
  'selection',
  'handover',
  'event',
] as const satisfies RecordType[];

function isCached(store: RecordStore, id: string): boolean {
  return store.cachedDetailIds.getValue().includes(id);
}

function isSummaryOnly(store: RecordStore, job: Job | undefined): boolean {
  return job?.status === 'closed' && !isCached(store, job.id);
}

function selectJobDetail(store: RecordStore, records: RecordSet): RecordSet {
  const pulledJobs = new Map(records.job?.map(job => [job.id, job]));
  function isKept({ jobId }: { jobId: string | null }): boolean {
    return !jobId || !isSummaryOnly(store, pulledJobs.get(jobId) ?? store.getRecord('job', jobId));
  }
  return Object.fromEntries(JOB_DETAIL_TYPES.map(type => [type, records[type]?.filter(isKept)]));
}

function isSupersededOrDeclined(quote: Quote): boolean {
  return quote.status === 'superseded' || quote.status === 'declined';
}

/** A quote arrives without its items only if they have not changed, so the stored ones are current. */
function restoreItems(store: RecordStore, quote: Quote): Quote {
  return quote.items === null && (!isSupersededOrDeclined(quote) || isCached(store, quote.id))
    ? { ...quote, items: store.getRecord('quote', quote.id)?.items ?? null }
    : quote;
}

/** Whether a quote's unchanged items are absent from `store`, as when an expired quote is extended. */
export function hasMissingItems(store: RecordStore, records: RecordSet): boolean {
  return (
    records.quote?.some(
      quote => !isSupersededOrDeclined(quote) && restoreItems(store, quote).items === null,
    ) ?? false
  );
}

function listQuoteSummaries(store: RecordStore, jobs: readonly Job[]): Quote[] {
  return jobs.flatMap(({ quoteId }) => {
    const quote = store.getRecord('quote', quoteId);
    return quote?.items && !isCached(store, quoteId) ? { ...quote, items: null } : [];
  });
}

export function applyWorkingSetRules(
  store: RecordStore,
  { records, deleted = [], checkpoint }: ReplicaChanges,
): ReplicaChanges {
  const closedJobs = records.job?.filter(job => isSummaryOnly(store, job)) ?? [];
  const pulledQuotes = records.quote?.map(quote => restoreItems(store, quote)) ?? [];
  return {
    records: {
      ...records,
      ...selectJobDetail(store, records),
      quote: [...listQuoteSummaries(store, closedJobs), ...pulledQuotes],
    },
    deleted: [...deleted, ...closedJobs.flatMap(job => store.listKeys(JOB_DETAIL_TYPES, job.id))],
    checkpoint,
  };
}
