import { hasMaintenanceEnded } from '../../../shared/domain/jobs';

export interface MaintenanceCover {
  /** The last day on which a request can be raised. */
  endsOn: string;
  hasEnded: boolean;
}

/** Returns null until the handover is signed. */
export function getMaintenanceCover(
  maintenanceEndsOn: string | null | undefined,
  today: string,
): MaintenanceCover | null {
  return maintenanceEndsOn
    ? { endsOn: maintenanceEndsOn, hasEnded: hasMaintenanceEnded(maintenanceEndsOn, today) }
    : null;
}
