import type { EventRecord } from '../../../shared/domain/records';
import { usePermission, useRecord } from '../../../shared/sync';
import { formatEventTitle } from '../domain/formatEventTitle';
import { getActingOwnerName } from '../domain/getActingOwnerName';

export function useEventTitle(event: EventRecord): string {
  const job = useRecord('job', event.jobId);
  const quote = useRecord('quote', event.subjectId);
  const ownerName = getActingOwnerName(
    useRecord('member', event.actorId),
    useRecord('portalMember', event.actorId),
    job ?? quote,
  );
  return formatEventTitle(event, usePermission('actAsStaff'), ownerName);
}
