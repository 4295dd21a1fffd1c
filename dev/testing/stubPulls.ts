import type { Schemas } from '../../src/shared/api';
import type { RecordSet, Role } from '../../src/shared/domain/records';
import { API_RESPONSE_HEADERS, type FakeNetwork } from '../fakes/FakeNetwork';

let latestCursor = 0;

/** For staff, `records` and `deleted` are the next sync page. For a customer, `records` is the whole view. */
export function stubPulls(
  network: FakeNetwork,
  role: Role,
  records: RecordSet,
  deleted: Schemas['DeletedRecord'][] = [],
): void {
  latestCursor += 1;
  const page = { epoch: 'epoch-1', role, cursor: latestCursor, latestCursor, records, deleted };
  network.stubResponse('GET /sync', { body: page });
  network.stubResponse('GET /portal', {
    body: records,
    headers: { ...API_RESPONSE_HEADERS, etag: `"${latestCursor}"` },
  });
}
