import { useRecord, useToday } from '../../../shared/sync';
import { getMaintenanceCover, type MaintenanceCover } from '../domain/maintenanceCover';

export function useMaintenanceCover(jobId: string): MaintenanceCover | null {
  const staffView = useRecord('job', jobId);
  const customerView = useRecord('portalJob', jobId);
  return getMaintenanceCover((staffView ?? customerView)?.maintenanceEndsOn, useToday());
}
