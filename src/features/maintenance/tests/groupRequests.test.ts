import { buildMaintenanceRequest } from '../../../../dev/testing/recordBuilders';
import { groupRequests } from '../domain/groupRequests';

test.each([
  [{ priority: 'urgent', assigneeId: null }, 'urgent'],
  [{ priority: 'urgent', assigneeId: 'craig', status: 'in_progress' }, 'urgent'],
  [{ priority: 'normal', assigneeId: null, status: 'scheduled' }, 'unassigned'],
  [{ priority: 'low', assigneeId: 'craig' }, 'assigned'],
  [{ priority: 'urgent', status: 'resolved' }, 'finished'],
  [{ assigneeId: null, status: 'rejected' }, 'finished'],
] as const)('puts %j in the %s group only', (fields, expectedGroup) => {
  const groups = groupRequests([buildMaintenanceRequest(fields)]);

  expect(groups.filter(group => group.data.length > 0).map(group => group.key)).toEqual([expectedGroup]);
});
