export { buildPatch, type Patch, toPatchBody } from './buildPatch';
export { getJobStreet } from './getJobStreet';
export {
  useCompany,
  useCurrentMember,
  useMemberName,
  useMoneyFormatter,
  useOtherMemberName,
  usePermission,
  useToday,
} from './hooks/companyHooks';
export { useIsPending, useMutate, useQueueEntries, useRejectedPayload } from './hooks/queueHooks';
export { useClosedJobRecords, useOnDemandRecords } from './hooks/useOnDemandRecords';
export { useIsFirstSyncRunning, useIsReplicaLoaded, usePulledPercent } from './hooks/progressHooks';
export { useLeadsOrPreview, useRecord, useRecords, useRecordsBy } from './hooks/recordHooks';
export { useJob } from './hooks/useJob';
export { useWorkingDays } from './hooks/useWorkingDays';
export { useWorkspace, WorkspaceContext } from './hooks/useWorkspace';
export { countLeads } from './leadPreview';
export type { RecordEditor, RecordReader } from './RecordTables';
export type { MutationContext, MutationDefinition } from './MutationDefinition';
export type { QueueEntry } from './MutationQueue';
export { queryKeys } from './queryKeys';
export { updateStageLocally } from './updateStageLocally';
export { replanActiveJobsLocally, replanJobLocally, resetOriginalFinishLocally } from './replanLocally';
export { Workspace } from './Workspace';
