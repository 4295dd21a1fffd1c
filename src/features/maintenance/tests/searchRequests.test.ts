import { buildJob, buildMaintenanceRequest, buildMember } from '../../../../dev/testing/recordBuilders';
import { createRequestSearch } from '../domain/searchRequests';

const CUSTOMER = buildMember({ role: 'customer', name: 'Anh Thư Phạm' });
const JOB = buildJob({ address: '63 Honeyeater Parade, Mickleham', customerMemberId: CUSTOMER.id });
const TILE_REQUEST = buildMaintenanceRequest({
  jobId: JOB.id,
  title: 'Cracked tile',
  description: 'Beside the mixer',
  area: 'Ensuite',
});
const TAP_REQUEST = buildMaintenanceRequest({ title: 'Tap drips' });

const searchRequests = createRequestSearch([TILE_REQUEST, TAP_REQUEST], [JOB], [CUSTOMER]);

test.each([
  ['title', 'CRACKED'],
  ['description', 'mixer'],
  ['area', 'ensuite'],
  ['address', 'honeyeater'],
  ['customer name without accents', 'pham'],
  ['words from different fields', 'tile mickleham'],
])('matches by %s', (_field, query) => {
  expect(searchRequests(query)).toEqual([TILE_REQUEST]);
});

test('returns every request for a blank query', () => {
  expect(searchRequests('  ')).toEqual([TILE_REQUEST, TAP_REQUEST]);
});
