import type { ChecklistItemUpdate } from '../../../shared/domain/checklists';
import { addDays } from '../../../shared/domain/dates';
import { deriveJobStatus } from '../../../shared/domain/jobs';
import { sortByOrder } from '../../../shared/domain/ordering';
import type { Defect, Handover, PortalJob, PortalJobStage } from '../../../shared/domain/records';
import { sortBy } from '../../../shared/lib/collections';
import { useOpenRoute } from '../../../shared/navigation';
import {
  useCompany,
  useCurrentMember,
  useJob,
  useMutate,
  usePermission,
  useRecord,
  useRecordsBy,
  useToday,
} from '../../../shared/sync';
import { useCustomerJob } from '../../customerJob';
import { useOwnerNames, useOwners } from '../../owners';
import { setHandoverItem } from '../application/handoverMutations';

export interface HandoverViewModel {
  job: PortalJob;
  /** Derived from the local stages, so it includes completions that are still queued. */
  jobStatus: PortalJob['status'];
  handover: Handover;
  stages: PortalJobStage[];
  defects: Defect[];
  customerName: string | undefined;
  /** Who may sign on this phone: a customer themselves, or either owner on a staff phone. */
  ownerNames: string[];
  /** Until the handover is signed, the date that signing today would give. */
  maintenanceEndsOn: string;
  isCustomer: boolean;
  canEdit: boolean;
  canSign: boolean;
  updateItem(update: ChecklistItemUpdate): Promise<void>;
  openRequests(): void;
}

/** Returns null if the job is not on this phone. */
export function useHandover(jobId: string): HandoverViewModel | null {
  const mutate = useMutate();
  const openRoute = useOpenRoute();
  const { selectJob } = useCustomerJob();
  const today = useToday();
  const { maintenancePeriodDays } = useCompany();
  const member = useCurrentMember();
  const canManageSite = usePermission('manageSite');
  const isCustomer = member.role === 'customer';
  const staffJob = useRecord('job', jobId);
  const job = useJob(jobId);
  const stages = useRecordsBy(isCustomer ? 'portalJobStage' : 'jobStage', 'jobId', jobId);
  const [handover] = useRecordsBy('handover', 'jobId', jobId);
  const defects = useRecordsBy('defect', 'jobId', jobId);
  const customerName = useOwnerNames(staffJob);
  const owners = useOwners(staffJob).filter(owner => owner.email);
  if (!job || !handover) {
    return null;
  }

  function openRequests(): void {
    if (isCustomer) {
      selectJob(jobId);
      openRoute({ name: 'Tabs', params: { screen: 'Requests' } });
    } else {
      openRoute({ name: 'JobRequests', params: { jobId } });
    }
  }

  const stageStates = stages.map(stage => stage.state);
  const jobStatus = deriveJobStatus(stageStates, job.maintenanceEndsOn, today);
  return {
    job,
    jobStatus,
    handover,
    stages: sortByOrder(stages),
    defects: sortBy(defects, defect => defect.createdAt + defect.id),
    customerName,
    ownerNames: (isCustomer ? [member] : owners).map(owner => owner.name),
    maintenanceEndsOn: job.maintenanceEndsOn ?? addDays(today, maintenancePeriodDays),
    isCustomer,
    canEdit: canManageSite && !handover.signedAt,
    canSign: (canManageSite || isCustomer) && jobStatus === 'handover' && !handover.signedAt,
    updateItem: update => mutate(setHandoverItem, { handoverId: handover.id, ...update }),
    openRequests,
  };
}
