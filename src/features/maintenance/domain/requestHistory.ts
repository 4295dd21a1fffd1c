import type { Comment, EventRecord, MaintenanceRequest } from '../../../shared/domain/records';
import { sortBy } from '../../../shared/lib/collections';
import type { RequestStatus } from './requestStatus';

export type HistoryEntry = { id: string; actorId: string | null; occurredAt: string } & (
  | { kind: 'raised' }
  | { kind: 'assigned'; assigneeName: string }
  | { kind: 'statusChanged'; status: RequestStatus; scheduledDate: string | null }
  | { kind: 'comment'; text: string }
);

function toHistoryEntries({ id, actorId, occurredAt, kind, details }: EventRecord): HistoryEntry[] {
  const entry = { id, actorId, occurredAt };
  if (kind === 'request_assigned' && details.assigneeName) {
    return [{ ...entry, kind: 'assigned', assigneeName: details.assigneeName }];
  }
  if (kind === 'request_status_changed' && details.requestStatus) {
    return [
      { ...entry, kind: 'statusChanged', status: details.requestStatus, scheduledDate: details.dueDate },
    ];
  }
  return [];
}

/** Oldest first. The first entry comes from `request`, because a converted defect has no event for it. */
export function buildRequestHistory(
  request: MaintenanceRequest,
  events: readonly EventRecord[],
  comments: readonly Comment[],
): HistoryEntry[] {
  // One edit gives its events and its comment the same timestamp. The stable sort keeps this order for them.
  const entries: HistoryEntry[] = [
    ...sortBy(events, event => event.kind).flatMap(toHistoryEntries),
    ...comments.map(({ id, authorId, createdAt, text }) => ({
      id,
      actorId: authorId,
      occurredAt: createdAt,
      kind: 'comment' as const,
      text,
    })),
  ];
  return [
    { id: request.id, actorId: request.raisedBy, occurredAt: request.createdAt, kind: 'raised' },
    ...sortBy(entries, entry => entry.occurredAt),
  ];
}
