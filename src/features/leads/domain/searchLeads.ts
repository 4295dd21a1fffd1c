import type { Lead } from '../../../shared/domain/records';
import { createTextSearch } from '../../../shared/domain/text';

const PHONE_QUERY_PATTERN = /^[\d\s()+-]+$/;

const searchText = createTextSearch<Lead>(lead => [lead.name, lead.siteAddress, lead.email]);

export function searchLeads(leads: readonly Lead[], query: string): readonly Lead[] {
  const textMatches = searchText(leads, query);
  if (!PHONE_QUERY_PATTERN.test(query.trim())) {
    return textMatches;
  }
  // A stored number has a country code in place of the leading 0 that people type.
  const phoneDigits = query.replace(/\D/g, '').replace(/^0/, '');
  const textMatchSet = new Set(textMatches);
  return leads.filter(lead => lead.phone?.includes(phoneDigits) || textMatchSet.has(lead));
}
