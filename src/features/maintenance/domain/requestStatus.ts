import type { Schemas } from '../../../shared/api';
import type { MaintenanceRequest } from '../../../shared/domain/records';

export type RequestStatus = Schemas['RequestStatus'];
export type RequestPriority = Schemas['RequestPriority'];

export const REQUEST_STATUSES = ['open', 'scheduled', 'in_progress', 'resolved', 'rejected'] as const;
export const REQUEST_PRIORITIES = ['low', 'normal', 'urgent'] as const;

/** The usual next status comes first. `scheduled` to `scheduled` changes the date. */
export const STATUS_TRANSITIONS: Record<RequestStatus, [RequestStatus, ...RequestStatus[]]> = {
  open: ['scheduled', 'in_progress', 'resolved', 'rejected'],
  scheduled: ['in_progress', 'resolved', 'scheduled', 'open', 'rejected'],
  in_progress: ['resolved', 'scheduled', 'open', 'rejected'],
  resolved: ['open'],
  rejected: ['open'],
};

export function isFinished({ status }: MaintenanceRequest): boolean {
  return status === 'resolved' || status === 'rejected';
}

/** A request keeps `scheduledDate` after its visit, so the date applies only while it is scheduled. */
export function getVisitDate({ status, scheduledDate }: MaintenanceRequest): string | null {
  return status === 'scheduled' ? scheduledDate : null;
}

export function isUrgent(request: MaintenanceRequest): boolean {
  return request.priority === 'urgent' && !isFinished(request);
}

export function isUnassigned(request: MaintenanceRequest): boolean {
  return !request.assigneeId && !isFinished(request);
}
