import clsx from 'clsx';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Job, JobStage } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { useAppNavigation } from '../../../shared/navigation';
import { ActionSheet, Icon, Text } from '../../../shared/ui';
import { describeActualDates, describePlannedDates, isPinned, useStagePlanEditor } from '../../jobs';
import { hasChartDates } from '../domain/timeScale';
import type { Viewport } from '../hooks/useTimeline';
import { StageBars } from './StageBars';

interface StageChartRowProps {
  job: Job;
  stage: JobStage;
  viewport: Viewport;
  isLast: boolean;
}

export function StageChartRow({ job, stage, viewport, isLast }: StageChartRowProps): ReactNode {
  const { t } = useTranslation(['schedule', 'jobs']);
  const { navigate } = useAppNavigation();
  const menu = useDisclosure();
  const { actions, sheet } = useStagePlanEditor(job, stage);
  const openAction = {
    label: t('job.openStage'),
    icon: ListChecks,
    onPress: () => navigate('StageDetail', { stageId: stage.id }),
  };
  const hasDates = hasChartDates(stage);
  const datesText = joinDetails(
    describePlannedDates(stage),
    stage.state !== 'not_started' && describeActualDates(stage),
    isPinned(stage) && t('jobs:stage.pinned'),
  );
  return (
    <>
      <Pressable
        role="button"
        onPress={actions.length > 0 ? menu.open : openAction.onPress}
        className={clsx('border-border active:opacity-60', !isLast && 'border-b')}
      >
        <View className={clsx('bg-card px-4', hasDates ? 'pb-1 pt-2' : 'py-3')}>
          <View className="flex-row items-center gap-1.5">
            <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
              {stage.name}
            </Text>
            {isPinned(stage) && <Icon icon={Pin} color="muted-foreground" size={14} />}
            <Text variant="secondary" isAmount>
              {t('job.dayCount', { count: stage.durationDays })}
            </Text>
          </View>
          {datesText ? <Text variant="caption">{datesText}</Text> : null}
        </View>
        {hasDates && (
          <StageBars viewport={viewport} stages={[stage]} dueFinish={isLast ? job.dueFinish : null} />
        )}
      </Pressable>
      {menu.isOpen && (
        <ActionSheet title={stage.name} actions={[...actions, openAction]} onClose={menu.close} />
      )}
      {sheet}
    </>
  );
}
