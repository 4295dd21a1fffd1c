import {
  buildJob,
  buildLead,
  buildMaintenanceRequest,
  buildMember,
} from '../../../../dev/testing/recordBuilders';
import { countReassignableWork, listEligibleAssignees } from '../domain/reassignment';

test('counts no closed job or request', () => {
  const jobs = [null, '2027-03-01', '2027-02-28'].map(maintenanceEndsOn => buildJob({ maintenanceEndsOn }));
  const requests = (['scheduled', 'resolved', 'rejected'] as const).map(status =>
    buildMaintenanceRequest({ status }),
  );

  const counts = countReassignableWork({ leads: [buildLead()], jobs, requests }, '2027-03-01');

  expect(counts).toEqual({ leads: 1, jobs: 2, requests: 1, total: 4 });
});

test.each([
  ['leads', ['admin', 'sales']],
  ['jobs', ['admin', 'supervisor']],
  ['requests', ['admin', 'sales', 'supervisor']],
] as const)('offers %s to the active members with roles %j', (kind, expectedRoles) => {
  const members = (['admin', 'sales', 'supervisor', 'customer'] as const).flatMap(role => [
    buildMember({ role }),
    buildMember({ role, active: false }),
  ]);

  expect(listEligibleAssignees(members, kind).map(member => member.role)).toEqual(expectedRoles);
});
