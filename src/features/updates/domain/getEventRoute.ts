import type { EventRecord } from '../../../shared/domain/records';
import type { RouteTarget } from '../../../shared/navigation';

/** The screen that shows what the event is about. */
export function getEventRoute(
  { kind, subjectType, subjectId, jobId }: EventRecord,
  isStaff: boolean,
): RouteTarget {
  if (subjectType === 'quote') {
    return { name: isStaff ? 'Quote' : 'CustomerQuote', params: { quoteId: subjectId } };
  }
  if (subjectType === 'maintenanceRequest') {
    return { name: 'RequestDetail', params: { requestId: subjectId } };
  }
  if (subjectType === 'variation') {
    return { name: 'Variation', params: { variationId: subjectId } };
  }
  if (subjectType === 'document') {
    return { name: 'Document', params: { documentId: subjectId } };
  }
  if (!jobId) {
    return { name: 'Updates', params: undefined };
  }
  if (subjectType === 'claim') {
    return { name: 'Claim', params: { jobId, claimId: subjectId } };
  }
  if (kind.startsWith('handover_')) {
    return { name: 'Handover', params: { jobId } };
  }
  if (kind.startsWith('colours_')) {
    return isStaff
      ? { name: 'JobSelections', params: { jobId } }
      : { name: 'Tabs', params: { screen: 'Colours' } };
  }
  if (!isStaff) {
    return { name: 'Tabs', params: { screen: 'Progress' } };
  }
  if (subjectType === 'delay') {
    return { name: 'BuildSchedule', params: { jobId } };
  }
  return subjectType === 'jobStage'
    ? { name: 'StageDetail', params: { stageId: subjectId } }
    : { name: 'JobDetail', params: { jobId } };
}
