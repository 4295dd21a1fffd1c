import { addDays } from '../../../shared/domain/dates';
import type { Lead, Member } from '../../../shared/domain/records';
import { isClosedStatus } from './leadStatus';

export const FOLLOW_UP_CHOICES = [
  { key: 'today', dayCount: 0 },
  { key: 'tomorrow', dayCount: 1 },
  { key: 'threeDays', dayCount: 3 },
  { key: 'nextWeek', dayCount: 7 },
] as const;

const DEFAULT_FOLLOW_UP_DAYS = 3;

/** A consultant follows up their own leads. Other staff see everyone's. */
export function isFollowUpDueFor(member: Member, lead: Lead, today: string): boolean {
  const isDue = lead.followUpOn !== null && lead.followUpOn <= today;
  return isDue && (member.role !== 'sales' || lead.assigneeId === member.id);
}

/** The date that logging a call proposes. A date that is still ahead is kept. */
export function suggestNextFollowUp({ followUpOn, status }: Lead, today: string): string | null {
  if (followUpOn && followUpOn > today) {
    return followUpOn;
  }
  return isClosedStatus(status) ? null : addDays(today, DEFAULT_FOLLOW_UP_DAYS);
}
