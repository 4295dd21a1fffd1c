import { useJob, useToday } from '../../../shared/sync';
import { getMaintenanceCover, type MaintenanceCover } from '../domain/maintenanceCover';

export function useMaintenanceCover(jobId: string): MaintenanceCover | null {
  return getMaintenanceCover(useJob(jobId)?.maintenanceEndsOn, useToday());
}
