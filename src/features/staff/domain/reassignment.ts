import { hasMaintenanceEnded } from '../../../shared/domain/jobs';
import { hasPermission, type Permission } from '../../../shared/domain/permissions';
import type { Job, Lead, MaintenanceRequest, Member } from '../../../shared/domain/records';
import { listStaffMembers } from './staffRules';

export const WORK_KINDS = ['leads', 'jobs', 'requests'] as const;

export type WorkKind = (typeof WORK_KINDS)[number];
export type WorkCounts = Record<WorkKind | 'total', number>;

interface AssignedRecords {
  leads: readonly Lead[];
  jobs: readonly Job[];
  requests: readonly MaintenanceRequest[];
}

const REQUIRED_PERMISSIONS: Record<WorkKind, Permission> = {
  leads: 'manageSales',
  jobs: 'manageSite',
  requests: 'actAsStaff',
};

/** Closed jobs and requests keep who did them, so they are not counted. */
export function countReassignableWork({ leads, jobs, requests }: AssignedRecords, today: string): WorkCounts {
  const counts = {
    leads: leads.length,
    jobs: jobs.filter(job => !hasMaintenanceEnded(job.maintenanceEndsOn, today)).length,
    requests: requests.filter(({ status }) => status !== 'resolved' && status !== 'rejected').length,
  };
  return { ...counts, total: counts.leads + counts.jobs + counts.requests };
}

export function listEligibleAssignees(members: readonly Member[], kind: WorkKind): Member[] {
  return listStaffMembers(members).filter(
    ({ active, role }) => active && hasPermission(role, REQUIRED_PERMISSIONS[kind]),
  );
}
