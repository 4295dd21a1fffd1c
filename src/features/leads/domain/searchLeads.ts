import type { Lead } from '../../../shared/domain/records';
import { createSearchMatcher, createSearchTextCache } from '../../../shared/domain/text';

const PHONE_QUERY_PATTERN = /^[\d\s()+-]+$/;

const getSearchText = createSearchTextCache<Lead>(lead => [lead.name, lead.siteAddress, lead.email]);

export function searchLeads(leads: readonly Lead[], query: string): readonly Lead[] {
  if (!query.trim()) {
    return leads;
  }
  const matchesQuery = createSearchMatcher(query);
  // A stored number has a country code in place of the leading 0 that people type.
  const phoneDigits = PHONE_QUERY_PATTERN.test(query) ? query.replace(/\D/g, '').replace(/^0/, '') : null;
  return leads.filter(
    lead => matchesQuery(getSearchText(lead)) || (phoneDigits !== null && lead.phone?.includes(phoneDigits)),
  );
}
