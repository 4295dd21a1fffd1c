import type { EventRecord } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { formatRelativeTime } from '../../../shared/i18n/formatDates';
import { useMemberName, useMoneyFormatter, useRecord } from '../../../shared/sync';
import { getEventSource } from '../domain/getEventSource';

/** A job's history names who acted. A feed names the job or buyer for staff, and the note for a customer. */
export function useEventSubtitle(event: EventRecord, isInJobHistory: boolean): string {
  const actorName = useMemberName(event.actorId);
  const job = useRecord('job', event.jobId);
  const quote = useRecord('quote', event.subjectId);
  const sharedNote = useRecord('portalNote', event.subjectId);
  const formatMoney = useMoneyFormatter();
  return joinDetails(
    formatRelativeTime(event.occurredAt),
    event.details.amount && formatMoney(event.details.amount),
    isInJobHistory ? actorName : getEventSource(job, quote),
    event.details.reason ?? sharedNote?.text,
  );
}
