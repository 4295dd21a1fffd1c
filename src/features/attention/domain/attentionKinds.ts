import type { Job, Role } from '../../../shared/domain/records';
import type { RouteTarget } from '../../../shared/navigation';

export type AttentionKind =
  | 'urgentRequests'
  | 'lateStages'
  | 'overdueClaims'
  | 'overdueColours'
  | 'draftClaims'
  | 'waitingVariations'
  | 'unassignedRequests';

/** What each role follows up, most pressing first. */
export const KINDS_BY_ROLE: Record<Role, AttentionKind[]> = {
  admin: [
    'urgentRequests',
    'lateStages',
    'overdueClaims',
    'overdueColours',
    'draftClaims',
    'waitingVariations',
    'unassignedRequests',
  ],
  supervisor: ['urgentRequests', 'lateStages', 'overdueColours', 'waitingVariations', 'unassignedRequests'],
  sales: ['overdueColours', 'waitingVariations'],
  customer: [],
};

/** One record that needs attention. */
export interface AttentionItem {
  id: string;
  job: Job;
  /** A function, because the Jobs tab only counts the items, and formatting hundreds would delay it. */
  formatText(): { description: string; status: string };
  /** The date or timestamp from which the record has waited. The oldest is listed first. */
  waitingSince: string;
  route: RouteTarget;
}

export interface AttentionGroup {
  kind: AttentionKind;
  items: AttentionItem[];
}
