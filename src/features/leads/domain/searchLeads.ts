import type { Lead } from '../../../shared/domain/records';
import { createSearchMatcher, normalizeForSearch } from '../../../shared/domain/text';

const PHONE_QUERY_PATTERN = /^[\d\s()+-]+$/;

// Records are immutable, so the text is normalized once per lead instead of once per keystroke.
const searchTextCache = new WeakMap<Lead, string>();

function getSearchText(lead: Lead): string {
  const searchText =
    searchTextCache.get(lead) ?? normalizeForSearch([lead.name, lead.siteAddress, lead.email].join(' '));
  searchTextCache.set(lead, searchText);
  return searchText;
}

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
