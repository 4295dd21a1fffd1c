import type { Lead, Quote } from '../../../shared/domain/records';
import { createTextSearch } from '../../../shared/domain/text';
import { sortBy } from '../../../shared/lib/collections';
import { type DisplayStatus, findCurrentVersion, formatReference, getDisplayStatus } from './quoteVersions';

/** A lead's current quote. `id` is the lead's. */
export interface QuoteSummary {
  id: string;
  leadName: string;
  quote: Quote;
  status: DisplayStatus;
  siteAddress: string | null;
}

export function getLastActivityAt(quote: Quote): string {
  return quote.respondedAt ?? quote.sentAt ?? quote.createdAt;
}

/** One summary for each lead that has a quote, most recently active first. */
export function listQuoteSummaries(leads: readonly Lead[], quotes: readonly Quote[]): QuoteSummary[] {
  const versionsByLeadId = new Map<string, Quote[]>();
  for (const quote of quotes) {
    versionsByLeadId.set(quote.leadId, [...(versionsByLeadId.get(quote.leadId) ?? []), quote]);
  }

  const summaries = leads.flatMap(({ id, name, siteAddress }) => {
    const versions = versionsByLeadId.get(id);
    const quote = versions && findCurrentVersion(versions);
    return quote ? { id, leadName: name, siteAddress, quote, status: getDisplayStatus(quote) } : [];
  });
  return sortBy(summaries, ({ quote }) => getLastActivityAt(quote), 'descending');
}

export const searchQuoteSummaries = createTextSearch<QuoteSummary>(({ leadName, siteAddress, quote }) => [
  leadName,
  siteAddress,
  formatReference(quote.number),
]);
