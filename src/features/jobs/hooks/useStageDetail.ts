import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChecklistItemUpdate } from '../../../shared/domain/checklists';
import type { Job, JobStage } from '../../../shared/domain/records';
import { useAppNavigation } from '../../../shared/navigation';
import { useMutate, usePermission } from '../../../shared/sync';
import type { MenuAction } from '../../../shared/ui';
import { setStageChecklistItem } from '../application/stageMutations';
import { useStagePlanEditor } from './useStagePlanEditor';

interface StageDetailViewModel {
  editDates: (() => void) | undefined;
  planSheet: ReactNode;
  /** Whether the member can tick items and complete the stage. */
  canRecordWork: boolean;
  canReopen: boolean;
  menuActions: MenuAction[];
  updateItem(update: ChecklistItemUpdate): Promise<void>;
}

export function useStageDetail(
  job: Job,
  stage: JobStage,
  rejectionId: string | undefined,
): StageDetailViewModel {
  const { t } = useTranslation('jobs');
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const canEdit = usePermission('manageSite') && !job.handoverDate;
  const { actions: planActions, editDates, sheet: planSheet } = useStagePlanEditor(job, stage, rejectionId);

  const openJobAction = {
    label: t('stage.openJob'),
    icon: HardHat,
    onPress: () => navigation.popTo('JobDetail', { jobId: job.id }),
  };

  return {
    editDates,
    planSheet,
    canRecordWork: canEdit && stage.state !== 'complete',
    canReopen: canEdit && stage.state === 'complete',
    menuActions: [...planActions, openJobAction],
    updateItem: update => mutate(setStageChecklistItem, { id: stage.id, ...update }),
  };
}
