import type { Lead } from '../domain/records';
import { countBy, selectFirst } from '../lib/collections';

// More than a screenful.
const LEAD_COUNT = 20;

export interface LeadCounts {
  all: number;
  own: number;
  byStatus: Partial<Record<Lead['status'], number>>;
}

/** Enough to paint the top of the Leads tab at start-up. It is stored in the same write as the leads. */
export interface LeadPreview {
  leads: Lead[];
  counts: LeadCounts;
}

export function countLeads(leads: readonly Lead[], memberId: string): LeadCounts {
  return {
    all: leads.length,
    own: leads.filter(lead => lead.assigneeId === memberId).length,
    byStatus: countBy(leads, lead => lead.status),
  };
}

/** The earliest follow-ups, the member's own earliest, and the most recently updated leads. */
export function buildLeadPreview(leads: readonly Lead[], memberId: string): LeadPreview {
  const followUps = leads.filter(lead => lead.followUpOn !== null);
  const ownFollowUps = followUps.filter(lead => lead.assigneeId === memberId);
  const isMoreRecent = (first: Lead, second: Lead): boolean => first.updatedAt > second.updatedAt;
  const isDueEarlier = (first: Lead, second: Lead): boolean =>
    first.followUpOn === second.followUpOn
      ? isMoreRecent(first, second)
      : (first.followUpOn ?? '') < (second.followUpOn ?? '');
  const firstLeads = new Set([
    ...selectFirst(followUps, LEAD_COUNT, isDueEarlier),
    ...selectFirst(ownFollowUps, LEAD_COUNT, isDueEarlier),
    ...selectFirst(leads, LEAD_COUNT, isMoreRecent),
  ]);
  return { leads: [...firstLeads], counts: countLeads(leads, memberId) };
}

/** `oldLeads` need not be in `preview`. A created lead is only in `newLeads`, and a deleted one only in `oldLeads`. */
export function replacePreviewLeads(
  { leads, counts }: LeadPreview,
  oldLeads: readonly Lead[],
  newLeads: readonly Lead[],
  memberId: string,
): LeadPreview {
  const oldCounts = countLeads(oldLeads, memberId);
  const newCounts = countLeads(newLeads, memberId);
  const byStatus = { ...counts.byStatus };
  oldLeads.forEach(({ status }) => (byStatus[status] = (byStatus[status] ?? 0) - 1));
  newLeads.forEach(({ status }) => (byStatus[status] = (byStatus[status] ?? 0) + 1));
  return {
    leads: [...leads.filter(lead => !oldLeads.some(({ id }) => id === lead.id)), ...newLeads],
    counts: {
      all: counts.all - oldCounts.all + newCounts.all,
      own: counts.own - oldCounts.own + newCounts.own,
      byStatus,
    },
  };
}
