import { t } from 'i18next';
import type { EventRecord } from '../../../shared/domain/records';
import { formatWeekdayDate } from '../../../shared/i18n/formatDates';
import strings from '../strings.en.json';

function isOwnerAction(kind: string): kind is keyof typeof strings.ownerActions {
  return kind in strings.ownerActions;
}

function isStaffKey(key: string): key is Extract<keyof typeof strings.events, `${string}_staff`> {
  return key in strings.events;
}

/** `actingOwnerName` is set if one of two owners acted. */
export function formatEventTitle(
  { kind, subjectName, details }: EventRecord,
  isStaff: boolean,
  actingOwnerName?: string,
): string {
  const values = {
    name: subjectName,
    assignee: details.assigneeName,
    owner: details.ownerName,
    date: details.dueDate && formatWeekdayDate(details.dueDate),
  };
  if (actingOwnerName && isOwnerAction(kind)) {
    return t(`updates:ownerActions.${kind}`, { ...values, actor: actingOwnerName });
  }
  if (kind === 'request_status_changed') {
    return t(`updates:requestStatus.${details.requestStatus ?? 'open'}`, values);
  }
  if (kind === 'delay_shared' && details.dueDate) {
    return t('updates:events.delay_shared_finish', values);
  }
  if (kind === 'note_shared') {
    return t('updates:events.note_shared', { count: details.photoCount ?? 0 });
  }
  if ((kind === 'claim_issued' || kind === 'payment_recorded') && details.amount?.startsWith('-')) {
    return t(`updates:creditEvents.${kind}`);
  }
  const staffKey = `${kind}_staff`;
  return t(`updates:events.${isStaff && isStaffKey(staffKey) ? staffKey : kind}`, values);
}
