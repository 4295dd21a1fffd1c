import type { Lead, Quote } from '../../../shared/domain/records';
import { createSearchMatcher, normalizeForSearch } from '../../../shared/domain/text';
import { sortBy } from '../../../shared/lib/collections';
import { type DisplayStatus, findCurrentVersion, formatReference, getDisplayStatus } from './quoteVersions';

/** A lead's current quote. `id` is the lead's. */
export interface QuoteSummary {
  id: string;
  leadName: string;
  quote: Quote;
  status: DisplayStatus;
  searchText: string;
}

export function getLastActivityAt(quote: Quote): string {
  return quote.respondedAt ?? quote.sentAt ?? quote.createdAt;
}

/** One summary for each lead that has a quote, most recently active first. */
export function listQuoteSummaries(leads: readonly Lead[], quotes: readonly Quote[]): QuoteSummary[] {
  const versionsByLeadId = new Map<string, Quote[]>(leads.map(lead => [lead.id, []]));
  quotes.forEach(quote => versionsByLeadId.get(quote.leadId)?.push(quote));

  const summaries = leads.flatMap(lead => {
    const quote = findCurrentVersion(versionsByLeadId.get(lead.id) ?? []);
    if (!quote) {
      return [];
    }
    const searchText = normalizeForSearch(
      [lead.name, lead.siteAddress, formatReference(quote.number)].join(' '),
    );
    return { id: lead.id, leadName: lead.name, quote, status: getDisplayStatus(quote), searchText };
  });
  return sortBy(summaries, ({ quote }) => getLastActivityAt(quote), 'descending');
}

export function searchQuoteSummaries(summaries: readonly QuoteSummary[], query: string): QuoteSummary[] {
  const matchesQuery = createSearchMatcher(query);
  return summaries.filter(({ searchText }) => matchesQuery(searchText));
}
