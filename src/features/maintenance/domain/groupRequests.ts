import type { MaintenanceRequest } from '../../../shared/domain/records';
import { isFinished, isUnassigned, isUrgent } from './requestStatus';

const TRIAGE_GROUPS = ['urgent', 'unassigned', 'assigned', 'finished'] as const;

type TriageGroup = (typeof TRIAGE_GROUPS)[number];

function getTriageGroup(request: MaintenanceRequest): TriageGroup {
  if (isFinished(request)) {
    return 'finished';
  }
  if (isUrgent(request)) {
    return 'urgent';
  }
  return isUnassigned(request) ? 'unassigned' : 'assigned';
}

/** Returns the groups in the order that they need attention. Each keeps the order of `requests`. */
export function groupRequests(
  requests: readonly MaintenanceRequest[],
): { key: TriageGroup; data: MaintenanceRequest[] }[] {
  return TRIAGE_GROUPS.map(key => ({
    key,
    data: requests.filter(request => getTriageGroup(request) === key),
  }));
}
