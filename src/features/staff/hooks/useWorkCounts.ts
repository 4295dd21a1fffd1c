import { useRecordsBy, useToday } from '../../../shared/sync';
import { countReassignableWork, type WorkCounts } from '../domain/reassignment';

export function useWorkCounts(memberId: string): WorkCounts {
  const leads = useRecordsBy('lead', 'assigneeId', memberId);
  const jobs = useRecordsBy('job', 'supervisorId', memberId);
  const requests = useRecordsBy('maintenanceRequest', 'assigneeId', memberId);
  return countReassignableWork({ leads, jobs, requests }, useToday());
}
