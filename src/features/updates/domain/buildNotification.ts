import { hasPermission } from '../../../shared/domain/permissions';
import type { EventRecord } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import type { LocalNotification } from '../../../shared/ports';
import type { Membership } from '../../../shared/session';
import type { RecordReader } from '../../../shared/sync';
import { formatEventTitle } from './formatEventTitle';
import { getActingOwnerName } from './getActingOwnerName';
import { getEventSource } from './getEventSource';

/** The notification has the event's id, and the words of its row in the feed. */
export function buildNotification(
  event: EventRecord,
  records: RecordReader,
  { role, companyName }: Membership,
): LocalNotification {
  const job = event.jobId ? records.getRecord('job', event.jobId) : undefined;
  const quote = records.getRecord('quote', event.subjectId);
  const actorId = event.actorId ?? '';
  const ownerName = getActingOwnerName(
    records.getRecord('member', actorId),
    records.getRecord('portalMember', actorId),
    job ?? quote,
  );
  const details = joinDetails(
    getEventSource(job, quote),
    event.details.reason ?? records.getRecord('portalNote', event.subjectId)?.text,
  );
  return {
    id: event.id,
    title: formatEventTitle(event, hasPermission(role, 'actAsStaff'), ownerName),
    body: details || companyName,
  };
}
