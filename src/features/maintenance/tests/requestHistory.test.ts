import { buildComment, buildEvent, buildMaintenanceRequest } from '../../../../dev/testing/recordBuilders';
import type { EventRecord } from '../../../shared/domain/records';
import { buildRequestHistory } from '../domain/requestHistory';

const MONDAY = '2027-03-01T00:00:00.000000Z';
const TUESDAY = '2027-03-02T00:00:00.000000Z';
const WEDNESDAY = '2027-03-03T00:00:00.000000Z';

function buildRequestEvent(kind: EventRecord['kind'], occurredAt: string) {
  return buildEvent({
    kind,
    occurredAt,
    details: { ...buildEvent().details, assigneeName: 'Craig', requestStatus: 'resolved' },
  });
}

function listEntryKinds(events: EventRecord[], commentTimestamps: string[]) {
  const comments = commentTimestamps.map(createdAt => buildComment({ createdAt }));
  return buildRequestHistory(buildMaintenanceRequest(), events, comments).map(entry => entry.kind);
}

test('starts with the raising of a request that has no events', () => {
  expect(listEntryKinds([], [])).toEqual(['raised']);
});

test('interleaves comments and events by time', () => {
  const events = [buildRequestEvent('request_status_changed', TUESDAY)];

  expect(listEntryKinds(events, [WEDNESDAY, MONDAY])).toEqual([
    'raised',
    'comment',
    'statusChanged',
    'comment',
  ]);
});

test('orders one edit as assignment, status, comment', () => {
  const events = [
    buildRequestEvent('request_status_changed', MONDAY),
    buildRequestEvent('request_assigned', MONDAY),
  ];

  expect(listEntryKinds(events, [MONDAY])).toEqual(['raised', 'assigned', 'statusChanged', 'comment']);
});

test('omits the events that repeat the request or a comment', () => {
  const events = [
    buildRequestEvent('request_raised', MONDAY),
    buildRequestEvent('request_commented', TUESDAY),
  ];

  expect(listEntryKinds(events, [TUESDAY])).toEqual(['raised', 'comment']);
});
