import Clock from 'lucide-react-native/icons/clock';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { calculateJobProgress, type JobProgress } from '../../../shared/domain/jobs';
import type { Job, JobStage } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { translateError } from '../../../shared/i18n/translateError';
import { useAppNavigation } from '../../../shared/navigation';
import { useClosedJobRecords, usePermission, useRecord, useRecordsBy } from '../../../shared/sync';
import { type Action, type MenuAction, type Shortcut, useContactActions } from '../../../shared/ui';
import { formatJobNumber } from '../domain/jobText';
import { useJobShortcuts } from './useJobShortcuts';

interface JobDetailViewModel {
  title: string;
  subtitle: string;
  progress: JobProgress<JobStage>;
  /** Why a closed job's records did not load. */
  loadFailure: string | null;
  callAction: Action | undefined;
  shortcuts: Shortcut[];
  menuActions: MenuAction[];
  openSchedule(): void;
  retryLoad(): void;
}

export function useJobDetail(job: Job): JobDetailViewModel {
  const { t } = useTranslation('jobs');
  const { navigate } = useAppNavigation();
  const jobId = job.id;
  const canEdit = usePermission('manageSite');
  const lead = useRecord('lead', job.leadId);
  const customer = useRecord('member', job.customerMemberId);
  const stages = useRecordsBy('jobStage', 'jobId', jobId);
  const closedJobRecords = useClosedJobRecords(job.id);
  const shortcuts = useJobShortcuts(job);
  const phone = lead?.phone ?? customer?.phone;
  const [callAction] = useContactActions({ phone });
  const contactActions = useContactActions({ phone, email: lead?.email, address: job.address });
  const progress = calculateJobProgress(stages);
  const openSchedule = (): void => navigate('BuildSchedule', { jobId });
  const delayAction = {
    label: t('detail.logDelay'),
    icon: CloudRain,
    onPress: () => navigate('DelayForm', { jobId }),
  };
  const editAction = { label: t('detail.edit'), icon: Pencil, onPress: () => navigate('EditJob', { jobId }) };

  return {
    title: t('detail.numberedTitle', { number: formatJobNumber(job.number) }),
    subtitle: joinDetails(
      lead?.name,
      stages.length > 0 && t('summary.percentComplete', { percent: progress.percentComplete }),
    ),
    progress,
    loadFailure: closedJobRecords.error && translateError(closedJobRecords.error),
    callAction,
    shortcuts,
    menuActions: [
      ...(canEdit && progress.currentStage ? [delayAction] : []),
      ...(canEdit ? [editAction] : []),
      { label: t('detail.owners'), icon: Users, onPress: () => navigate('Owners', { leadId: job.leadId }) },
      { label: t('detail.history'), icon: Clock, onPress: () => navigate('JobHistory', { jobId }) },
      ...contactActions,
    ],
    openSchedule,
    retryLoad: closedJobRecords.refetch,
  };
}
