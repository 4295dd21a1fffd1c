import type { RecordSet, Role } from '../../src/shared/domain/records';
import type { FakeNetwork } from '../fakes/FakeNetwork';
import { buildCompany, buildMember, CURRENT_MEMBER_ID } from './recordBuilders';

/** The next pull rebuilds the replica from `records`, and then stalls until `stubPulls` is called. */
export function pauseFirstSync(network: FakeNetwork, role: Role, records: RecordSet = {}): void {
  const page = {
    epoch: 'epoch-1',
    role,
    // Behind the phone's cursor, which makes it rebuild.
    cursor: 0,
    latestCursor: 0,
    snapshot: { position: 'next', percent: 40 },
    records: {
      ...records,
      company: [buildCompany()],
      member: [buildMember({ id: CURRENT_MEMBER_ID, role })],
    },
    deleted: [],
  };
  network.stubResponse('GET /sync', ({ query }) =>
    query.get('snapshot') === 'next' ? { status: 503 } : { body: page },
  );
}
