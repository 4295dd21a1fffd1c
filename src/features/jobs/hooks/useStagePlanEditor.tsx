import Calendar from 'lucide-react-native/icons/calendar';
import PinOff from 'lucide-react-native/icons/pin-off';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job, JobStage } from '../../../shared/domain/records';
import { useMutate, usePermission, useRejectedPayload } from '../../../shared/sync';
import { type MenuAction, useAction, useToast } from '../../../shared/ui';
import { updatePlannedDates, updateStageDuration } from '../application/stagePlanMutations';
import { PlannedDatesSheet } from '../components/PlannedDatesSheet';
import { StageDurationSheet } from '../components/StageDurationSheet';
import { isPinned } from '../domain/stageText';

interface StagePlanEditor {
  /** Empty for a member who cannot change the plan. */
  actions: MenuAction[];
  editDates: (() => void) | undefined;
  /** The open sheet, to be rendered by the caller. */
  sheet: ReactNode;
}

/** Changes a stage's dates and duration. `rejectionId` reopens the sheet of a refused change. */
export function useStagePlanEditor(job: Job, stage: JobStage, rejectionId?: string): StagePlanEditor {
  const { t } = useTranslation('jobs');
  const mutate = useMutate();
  const showToast = useToast();
  const canEdit = usePermission('manageSite') && !job.handoverDate;
  const rejectedSheet = useRejectedPayload(updateStageDuration, rejectionId) ? 'duration' : 'dates';
  const [openSheet, setOpenSheet] = useState<'dates' | 'duration' | null>(rejectionId ? rejectedSheet : null);

  const unpinning = useAction(async () => {
    const { id, plannedStart, plannedEnd } = stage;
    const changes = { plannedStart: null, plannedEnd: null };
    await mutate(updatePlannedDates, {
      id,
      patch: { changes, expectedValues: { plannedStart, plannedEnd } },
    });
    showToast(t('stage.unpinned', { name: stage.name }));
  });

  const datesAction = { label: t('stage.editDates'), icon: Calendar, onPress: () => setOpenSheet('dates') };
  // A duration replaces the pinned end, and a job with no start date cannot derive another.
  const canEditDuration = job.startDate !== null || stage.pinnedEnd === null;
  const actions = [
    datesAction,
    ...(canEditDuration
      ? [{ label: t('stage.editDuration'), icon: Timer, onPress: () => setOpenSheet('duration') }]
      : []),
    ...(job.startDate && isPinned(stage)
      ? [{ label: t('stage.unpin'), icon: PinOff, onPress: unpinning.run }]
      : []),
  ];
  const Sheet = openSheet === 'dates' ? PlannedDatesSheet : StageDurationSheet;
  const sheetRejectionId = openSheet === rejectedSheet ? rejectionId : undefined;
  return {
    actions: canEdit ? actions : [],
    editDates: canEdit ? datesAction.onPress : undefined,
    sheet: openSheet && (
      <Sheet stage={stage} rejectionId={sheetRejectionId} onClose={() => setOpenSheet(null)} />
    ),
  };
}
