import Calendar from 'lucide-react-native/icons/calendar';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChecklistItemUpdate } from '../../../shared/domain/checklists';
import type { Job, JobStage } from '../../../shared/domain/records';
import { useAppNavigation } from '../../../shared/navigation';
import { useMutate, usePermission } from '../../../shared/sync';
import type { MenuAction } from '../../../shared/ui';
import { setStageChecklistItem } from '../application/stageMutations';

type StageSheet = 'plannedDates' | 'reopen';

interface StageDetailViewModel {
  canEditDates: boolean;
  /** Whether the member can tick items and complete the stage. */
  canRecordWork: boolean;
  canReopen: boolean;
  menuActions: MenuAction[];
  openSheet: StageSheet | null;
  setOpenSheet(sheet: StageSheet | null): void;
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
  const [openSheet, setOpenSheet] = useState<StageSheet | null>(rejectionId ? 'plannedDates' : null);

  const editDatesAction = {
    label: t('stage.editDates'),
    icon: Calendar,
    onPress: () => setOpenSheet('plannedDates'),
  };
  const openJobAction = {
    label: t('stage.openJob'),
    icon: HardHat,
    onPress: () => navigation.popTo('JobDetail', { jobId: job.id }),
  };

  return {
    canEditDates: canEdit,
    canRecordWork: canEdit && stage.state !== 'complete',
    canReopen: canEdit && stage.state === 'complete',
    menuActions: canEdit ? [editDatesAction, openJobAction] : [openJobAction],
    openSheet,
    setOpenSheet,
    updateItem: update => mutate(setStageChecklistItem, { id: stage.id, ...update }),
  };
}
